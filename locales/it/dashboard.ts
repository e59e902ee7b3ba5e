import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  documents: 'Documenti',
  settings: 'Impostazioni',
  nextPickUp: 'Prossimo ritiro',
  currentPickUp: 'Ritiro di oggi',
  scan: 'Scansiona QR',
  countToday: '{{status}}: {{count}} oggi',
  noSlot: {
    title: 'Nessun ritiro previsto',
    message: 'I clienti possono prenotare non appena apre una fascia di ritiro.',
  },
  noOffer: { title: 'Crei la Sua prima offerta', message: 'Bastano un nome e un prezzo' },
  toPack: 'Ancora {{count}} da preparare',
  allPacked: 'È tutto pronto',
  toTake: '{{amount}} da incassare al ritiro',
  pendingLater: '{{count}} in attesa per i prossimi giorni',
  awaitConfirmation: 'Manca la Sua conferma',
  taken: '{{amount}} incassati al ritiro',
  leftOver_one: '{{count}} prenotazione in sospeso',
  leftOver_other: '{{count}} prenotazioni in sospeso',
};
