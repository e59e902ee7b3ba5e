import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  documents: 'Documents',
  settings: 'Réglages',
  nextPickUp: 'Prochain retrait',
  currentPickUp: 'Retrait du jour',
  scan: 'Scanner le QR',
  countToday: '{{status}} : {{count}} aujourd’hui',
  noSlot: {
    title: 'Aucun retrait prévu',
    message: 'Vos clients peuvent réserver dès que vous ouvrez un créneau de retrait.',
  },
  noOffer: { title: 'Créez votre première offre', message: 'Un nom et un prix suffisent' },
  toPack: 'Encore {{count}} à préparer',
  allPacked: 'Tout est prêt',
  toTake: '{{amount}} à encaisser au retrait',
  pendingLater: '{{count}} en attente pour les jours suivants',
  awaitConfirmation: 'À vous de confirmer',
  taken: '{{amount}} encaissés au retrait',
  leftOver_one: '{{count}} réservation en suspens',
  leftOver_other: '{{count}} réservations en suspens',
};
