import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Impostazioni',
  canton: 'Cantone {{canton}}',
  language: 'Lingua',
  notifications: 'Notifiche',
  app: 'App',
  version: 'Versione',
  location: {
    title: 'Luogo di ritiro abituale',
    none: 'Non indicato',
    label: 'Luogo',
    hint: 'Proposto per ogni nuova fascia di ritiro.',
    tooLong: 'Usi al massimo {{max}} caratteri.',
    unreadable: 'Questo testo contiene un carattere che non può essere salvato. Lo digiti di nuovo.',
    saved: 'Luogo salvato',
  },
  toggle: {
    notifyNewReservation: 'Nuova prenotazione',
    notifyCancelledReservation: 'Prenotazione annullata',
    notifySlotReminder: '30 min prima di una fascia',
  },
  reach: {
    noChannel:
      'Questa versione di Gerla non invia notifiche né promemoria. Le prenotazioni nuove e annullate compaiono finché l’app è aperta.',
    inAppOnly: 'Su questo dispositivo compaiono solo finché Gerla è aperta.',
    remindersOnly:
      'I promemoria arrivano in ogni momento. Le prenotazioni nuove e annullate compaiono solo finché Gerla è aperta.',
    undecided: 'Gerla ha bisogno del Suo permesso per avvisarLa quando l’app è chiusa.',
    allow: 'Consenti le notifiche',
    denied:
      'Le notifiche di Gerla sono disattivate su questo telefono. Non riceve promemoria e vede le prenotazioni solo finché l’app è aperta.',
    openSettings: 'Impostazioni del telefono',
  },
  reminder: {
    title: 'Il ritiro inizia alle {{time}}',
    channel: 'Promemoria di ritiro',
    offer: 'Un promemoria 30 minuti prima di ogni fascia?',
    accept: 'Attiva',
  },
  news: {
    placedBy: 'Nuova prenotazione di {{name}}',
    cancelledBy: '{{name}} ha annullato una prenotazione',
    placed_one: '{{count}} nuova prenotazione',
    placed_other: '{{count}} nuove prenotazioni',
    cancelled_one: '{{count}} annullamento',
    cancelled_other: '{{count}} annullamenti',
  },
};
