import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Gerla',
  pageTitle: '{{title}} · Gerla',
  back: 'Zurück',
  close: 'Schliessen',
  notNow: 'Jetzt nicht',
  save: 'Speichern',
  delete: 'Löschen',
  all: 'Alle',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  refreshing: 'Wird aktualisiert',
  clearSearch: 'Suche löschen',
  increase: '{{label}} erhöhen',
  decrease: '{{label}} verringern',
  tabs: {
    dashboard: 'Übersicht',
    reservations: 'Reservationen',
    scan: 'Scan',
    slots: 'Abholfenster',
    offers: 'Angebote',
  },
  calendar: {
    previousMonth: 'Vorheriger Monat',
    nextMonth: 'Nächster Monat',
    day: '{{weekday}}, {{day}}. {{month}}',
    selected: 'ausgewählt',
  },
  loadFailed: {
    title: 'Laden nicht möglich',
    message: 'Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
  leave: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Änderungen sind noch nicht gespeichert.',
    discard: 'Änderungen verwerfen',
    stay: 'Weiter bearbeiten',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Seite konnte nicht angezeigt werden. Was Sie gespeichert oder übergeben haben, bleibt erhalten.',
  },
  notFound: {
    title: 'Seite nicht gefunden',
    message: 'Dieser Link ist veraltet oder unvollständig.',
    home: 'Zur Übersicht',
  },
  permissions: {
    camera:
      'Gerla braucht die Kamera, um die QR-Codes Ihrer Kundschaft zu scannen und Ihre Angebote zu fotografieren.',
    photos: 'Gerla fügt die Fotos, die Sie auswählen, Ihren Angeboten hinzu.',
  },
};
