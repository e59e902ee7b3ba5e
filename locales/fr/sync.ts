import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  notStored: 'Ce téléphone n’a pas pu l’enregistrer. Libérez de l’espace et réessayez.',
  storageFailed:
    'Gerla ne peut pas utiliser la mémoire de ce téléphone pour le moment. Rien de ce qui attendait n’a été supprimé.',
};
