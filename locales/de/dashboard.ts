import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  documents: 'Dokumente',
  settings: 'Einstellungen',
  nextPickUp: 'Nächste Abholung',
  currentPickUp: 'Aktuelle Abholung',
  scan: 'QR scannen',
  countToday: '{{count}} {{status}} heute',
  noSlot: {
    title: 'Keine Abholung geplant',
    message: 'Sobald Sie ein Abholfenster öffnen, kann Ihre Kundschaft reservieren.',
  },
  noOffer: { title: 'Erstes Angebot erstellen', message: 'Name und Preis genügen' },
  toPack: 'Noch {{count}} zu packen',
  allPacked: 'Alles ist gepackt',
  toTake: '{{amount}} vor Ort zu kassieren',
  pendingLater: '{{count}} ausstehend für spätere Tage',
  awaitConfirmation: 'Ihre Bestätigung fehlt noch',
  taken: '{{amount}} vor Ort kassiert',
  leftOver_one: '{{count}} Reservation noch offen',
  leftOver_other: '{{count}} Reservationen noch offen',
};
