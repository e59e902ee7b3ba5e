import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  canton: 'Kanton {{canton}}',
  language: 'Sprache',
  notifications: 'Mitteilungen',
  app: 'App',
  version: 'Version',
  location: {
    title: 'Üblicher Abholort',
    none: 'Nicht festgelegt',
    label: 'Ort',
    hint: 'Wird bei neuen Abholfenstern vorgeschlagen.',
    tooLong: 'Verwenden Sie höchstens {{max}} Zeichen.',
    unreadable: 'Dieser Text enthält ein Zeichen, das sich nicht speichern lässt. Bitte tippen Sie ihn neu.',
    saved: 'Ort gespeichert',
  },
  toggle: {
    notifyNewReservation: 'Neue Reservation',
    notifyCancelledReservation: 'Stornierte Reservation',
    notifySlotReminder: '30 Min. vor einem Abholfenster',
  },
  reach: {
    noChannel:
      'Diese Version von Gerla sendet keine Mitteilungen oder Erinnerungen. Neue und stornierte Reservationen sehen Sie, solange die App offen ist.',
    inAppOnly: 'Auf diesem Gerät sehen Sie Mitteilungen nur, solange Gerla offen ist.',
    remindersOnly:
      'Erinnerungen kommen jederzeit an. Neue und stornierte Reservationen sehen Sie nur, solange Gerla offen ist.',
    undecided: 'Gerla braucht Ihre Erlaubnis, um Sie auch bei geschlossener App zu benachrichtigen.',
    allow: 'Mitteilungen erlauben',
    denied:
      'Mitteilungen von Gerla sind auf diesem Handy ausgeschaltet. Sie erhalten keine Erinnerungen und sehen Reservationen nur, solange die App offen ist.',
    openSettings: 'Handy-Einstellungen öffnen',
  },
  reminder: {
    title: 'Abholung beginnt um {{time}}',
    channel: 'Erinnerungen an Abholfenster',
    offer: 'Erinnerung 30 Minuten vor jedem Abholfenster?',
    accept: 'Einschalten',
  },
  news: {
    placedBy: 'Neue Reservation von {{name}}',
    cancelledBy: '{{name}} hat eine Reservation storniert',
    placed_one: '{{count}} neue Reservation',
    placed_other: '{{count}} neue Reservationen',
    cancelled_one: '{{count}} Stornierung',
    cancelled_other: '{{count}} Stornierungen',
  },
};
