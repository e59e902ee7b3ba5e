import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Gerla',
  pageTitle: '{{title}} · Gerla',
  back: 'Indietro',
  close: 'Chiudi',
  notNow: 'Non ora',
  save: 'Salva',
  delete: 'Elimina',
  all: 'Tutte',
  retry: 'Riprova',
  loading: 'Caricamento',
  refreshing: 'Aggiornamento',
  clearSearch: 'Cancella la ricerca',
  increase: 'Aumenta: {{label}}',
  decrease: 'Riduci: {{label}}',
  tabs: {
    dashboard: 'Riepilogo',
    reservations: 'Prenotazioni',
    scan: 'Scan',
    slots: 'Fasce',
    offers: 'Offerte',
  },
  calendar: {
    previousMonth: 'Mese precedente',
    nextMonth: 'Mese successivo',
    day: '{{weekday}} {{day}} {{month}}',
    selected: 'selezionato',
  },
  loadFailed: {
    title: 'Caricamento non riuscito',
    message: 'Controlli la connessione e riprovi.',
  },
  leave: {
    title: 'Scartare le modifiche?',
    message: 'Le Sue modifiche non sono ancora state salvate.',
    discard: 'Scarta le modifiche',
    stay: 'Continua a modificare',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'Non è stato possibile mostrare questa schermata. Ciò che ha salvato o consegnato è al sicuro.',
  },
  notFound: {
    title: 'Pagina non trovata',
    message: 'Questo link è scaduto o incompleto.',
    home: 'Vai al riepilogo',
  },
  permissions: {
    camera:
      'Gerla usa la fotocamera per scansionare i codici QR dei Suoi clienti e fotografare le Sue offerte.',
    photos: 'Gerla aggiunge alle Sue offerte le foto che sceglie.',
  },
};
