import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Synchronisierung',
  tryNow: 'Jetzt versuchen',
  notStored:
    'Nicht gespeichert: Der Speicher dieses Handys ist nicht verfügbar. Geben Sie Platz frei und versuchen Sie es erneut.',
  storageFailed:
    'Gerla kann den Speicher dieses Handys gerade nicht nutzen. Was wartet, wurde nicht gelöscht.',
  banner: {
    asOf: 'Stand {{time}}',
    toSync: '{{count}} zu synchronisieren',
    notices_one: '{{count}} Hinweis',
    notices_other: '{{count}} Hinweise',
  },
  state: { offline: 'Offline', sending: 'Wird gesendet', current: 'Alles ist gesendet' },
  explanation: {
    offline:
      'Arbeiten Sie einfach weiter. Alles bleibt auf diesem Handy und wird gesendet, sobald Sie Empfang haben.',
    sending: 'Ihre Aktionen werden der Reihe nach gesendet.',
    current: 'Auf diesem Handy wartet nichts.',
  },
  lastContact: 'Stand: {{moment}}',
  stillOffline: 'Noch keine Verbindung. Gerla versucht es weiter.',
  waiting: 'Noch zu senden',
  settings: 'Einstellungen',
  slot: 'Abholfenster: {{start}}',
  step: {
    confirmed: 'Bestätigt',
    ready: 'Bereitgestellt',
    collected: 'Übergeben',
    cancelled: 'Storniert',
    no_show: 'Als nicht abgeholt markiert',
    open: 'Geöffnet',
    closed: 'Geschlossen',
    active: 'Aktiviert',
    paused: 'Pausiert',
    settings: 'Geändert',
  },
  notices: {
    dismiss: 'Verstanden',
    showMore: 'Weitere anzeigen ({{count}})',
    kind: { goodsOut: 'Ware schon übergeben', overruled: 'Nicht übernommen', repeat: 'Bereits erledigt' },
    did: {
      confirmed_one: 'Sie haben diese Reservation bestätigt.',
      confirmed_other: 'Sie haben {{count}} Reservationen bestätigt.',
      ready_one: 'Sie haben diese Reservation bereitgestellt.',
      ready_other: 'Sie haben {{count}} Reservationen bereitgestellt.',
      collected_one: 'Sie haben diese Reservation übergeben.',
      collected_other: 'Sie haben {{count}} Reservationen übergeben.',
      cancelled_one: 'Sie haben diese Reservation storniert.',
      cancelled_other: 'Sie haben {{count}} Reservationen storniert.',
      no_show_one: 'Sie haben diese Reservation als nicht abgeholt markiert.',
      no_show_other: 'Sie haben {{count}} Reservationen als nicht abgeholt markiert.',
      open_one: 'Sie haben dieses Abholfenster geöffnet.',
      open_other: 'Sie haben {{count}} Abholfenster geöffnet.',
      closed_one: 'Sie haben dieses Abholfenster geschlossen.',
      closed_other: 'Sie haben {{count}} Abholfenster geschlossen.',
      active_one: 'Sie haben dieses Angebot aktiviert.',
      active_other: 'Sie haben {{count}} Angebote aktiviert.',
      paused_one: 'Sie haben dieses Angebot pausiert.',
      paused_other: 'Sie haben {{count}} Angebote pausiert.',
      settings: 'Sie haben Ihre Einstellungen geändert.',
    },
    cause: {
      repeat_one: 'Diese Reservation wurde schon von jemand anderem bearbeitet. Sie müssen nichts tun.',
      repeat_other:
        'Diese {{count}} Reservationen wurden schon von jemand anderem bearbeitet. Sie müssen nichts tun.',
      customerCancelled_one: 'Die Kundschaft hatte sie schon storniert, und dabei bleibt es.',
      customerCancelled_other: 'Die Kundschaft hatte sie schon storniert, und dabei bleibt es.',
      cancelled_one: 'Auf einem anderen Handy war sie schon storniert, und dabei bleibt es.',
      cancelled_other: 'Auf einem anderen Handy waren sie schon storniert, und dabei bleibt es.',
      collected_one: 'Auf einem anderen Handy war die Übergabe schon bestätigt.',
      collected_other: 'Auf einem anderen Handy waren die Übergaben schon bestätigt.',
      no_show_one: 'Auf einem anderen Handy war sie als nicht abgeholt markiert worden, und dabei bleibt es.',
      no_show_other:
        'Auf einem anderen Handy waren sie als nicht abgeholt markiert worden, und dabei bleibt es.',
      ready_one: 'Auf einem anderen Handy war sie schon abholbereit und liess sich nicht mehr stornieren.',
      ready_other:
        'Auf einem anderen Handy waren sie schon abholbereit und liessen sich nicht mehr stornieren.',
      tooEarly: 'Die Abholzeit war noch nicht vorbei, deshalb hat sich nichts geändert.',
      slotEnded: 'Die Abholzeit war schon vorbei, deshalb kann niemand mehr reservieren.',
      gone_one: 'Dieser Eintrag existiert nicht mehr.',
      gone_other: 'Diese Einträge existieren nicht mehr.',
      declined: 'Ihr Marktplatz hat das nicht angenommen, deshalb hat sich nichts geändert.',
    },
  },
  unreadable: {
    title: 'Gespeicherte Daten waren nicht lesbar',
    actions_one:
      '{{count}} Aktion auf diesem Handy ist beschädigt und wurde vielleicht nicht gesendet. Bitte prüfen Sie Ihre letzten Übergaben und Änderungen.',
    actions_other:
      '{{count}} Aktionen auf diesem Handy sind beschädigt und wurden vielleicht nicht gesendet. Bitte prüfen Sie Ihre letzten Übergaben und Änderungen.',
    other: 'Übergaben sind nicht betroffen, aber bitte prüfen Sie Ihre letzten Fotos und Entwürfe.',
  },
  signOut: {
    label: 'Abmelden',
    title_one: '{{count}} Aktion ist noch nicht gesendet',
    title_other: '{{count}} Aktionen sind noch nicht gesendet',
    message: 'Nichts geht verloren. Gesendet wird aber erst, wenn Sie sich auf diesem Handy wieder anmelden.',
    offlineTitle: 'Offline abmelden?',
    offlineMessage:
      'Ihre Reservationen werden von diesem Handy entfernt, und zum erneuten Anmelden brauchen Sie eine Verbindung.',
    confirm: 'Trotzdem abmelden',
    stay: 'Angemeldet bleiben',
  },
  paused: 'Pausiert',
  otherTab: {
    title: 'Gerla ist in einem anderen Tab geöffnet',
    message: 'Die App läuft immer nur in einem Tab, damit nichts verloren geht oder doppelt geschieht.',
    useHere: 'Hier verwenden',
  },
  insecure: {
    title: 'Gerla braucht eine sichere Adresse',
    message:
      'Auf dieser Seite erlaubt der Browser weder die Kamera noch sicheres Arbeiten ohne Netz. Öffnen Sie Gerla über die https-Adresse in einem aktuellen Browser.',
  },
};
