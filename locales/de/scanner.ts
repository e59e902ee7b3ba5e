import type { scanner as english } from '../en/scanner';

export const scanner: typeof english = {
  title: 'QR scannen',
  close: 'Scanner schliessen',
  enterCode: 'Code eingeben',
  backToCamera: 'Zurück zur Kamera',
  torch: 'Taschenlampe',
  aim: 'Auf den QR-Code der Kundschaft richten',
  progress_one: '{{count}} von {{expected}} abgeholt',
  progress_other: '{{count}} von {{expected}} abgeholt',
  result: 'Ergebnis',
  verdict: {
    valid: 'Gültig',
    not_confirmed: 'Noch nicht bestätigt',
    already_collected: 'Bereits abgeholt',
    cancelled: 'Storniert',
    no_show: 'Nicht abgeholt',
    wrong_seller: 'Anderer Betrieb',
    unknown_code: 'Unbekannter Code',
    checking: 'Wird geprüft …',
    uncheckable: 'Offline nicht prüfbar',
  },
  advice: {
    wrong_seller: 'Diese Reservation gehört zu einem anderen Betrieb. Zu welchem, steht in der Bestätigung.',
    unknown_code:
      'Dieser Code gehört zu keiner Reservation. Fragen Sie nach der Bestätigung oder suchen Sie nach dem Namen.',
    uncheckable: 'Vielleicht ist die Reservation neu. Gerla prüft sie, sobald Sie Empfang haben.',
  },
  check: {
    asking: 'Wird online geprüft …',
    answered: 'Online geprüft',
    unanswered: 'Nicht online geprüft',
  },
  items_one: '{{count}} Artikel',
  items_other: '{{count}} Artikel',
  scanNext: 'Weiter scannen',
  next: 'Als Nächstes',
  anotherCode: 'ein weiterer Code',
  handedOver: 'An {{name}} übergeben',
  didNotHold: 'Die Übergabe an {{name}} wurde abgelehnt',
  toTake: '{{amount}} zu kassieren',
  entry: {
    title: 'Reservation finden',
    hint: 'Namen nur für heutige Abholungen.',
    submit: 'Code prüfen',
    several: 'Es gibt mehrere Treffer. Wählen Sie unten einen aus.',
    noCode: 'Diesen Namen gibt es heute nicht, und ein Code hat 8 Zeichen.',
    more: '{{more}} weitere: Tippen Sie weiter',
  },
  camera: {
    denied: 'Kein Zugriff auf die Kamera',
    failed: 'Die Kamera startet nicht',
    allowInSettings:
      'Gerla liest damit QR-Codes. Erlauben Sie den Zugriff in den Einstellungen oder tippen Sie den Code ein.',
    allowInBrowser:
      'Gerla liest damit QR-Codes. Erlauben Sie den Zugriff neben der Adresszeile oder tippen Sie den Code ein.',
    maybeInUse:
      'Vielleicht ist sie von einer anderen App belegt. Versuchen Sie es erneut oder tippen Sie den Code ein.',
    openSettings: 'Einstellungen öffnen',
  },
};
