import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  notStored:
    'Nicht gespeichert: Der Speicher dieses Handys ist nicht verfügbar. Geben Sie Platz frei und versuchen Sie es erneut.',
  storageFailed:
    'Gerla kann den Speicher dieses Handys gerade nicht nutzen. Was wartet, wurde nicht gelöscht.',
};
