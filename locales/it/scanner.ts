import type { scanner as english } from '../en/scanner';

export const scanner: typeof english = {
  title: 'Scansiona QR',
  close: 'Chiudi lo scanner',
  enterCode: 'Inserisci il codice',
  backToCamera: 'Torna alla fotocamera',
  torch: 'Torcia',
  aim: 'Inquadri il codice QR del cliente',
  progress_one: '{{count}} su {{expected}} ritirata',
  progress_other: '{{count}} su {{expected}} ritirate',
  result: 'Risultato',
  verdict: {
    valid: 'Valida',
    not_confirmed: 'Non ancora confermata',
    already_collected: 'Già ritirata',
    cancelled: 'Annullata',
    no_show: 'Non ritirata',
    wrong_seller: 'Altro venditore',
    unknown_code: 'Codice sconosciuto',
    checking: 'Verifica in corso…',
    uncheckable: 'Non verificabile offline',
  },
  advice: {
    wrong_seller: 'Questa prenotazione è di un altro negozio. La conferma del cliente indica quale.',
    unknown_code:
      'Questo codice non corrisponde a nessuna prenotazione. Chieda la conferma o cerchi il cliente per nome.',
    uncheckable:
      'Questo codice non è su questo telefono. Forse la prenotazione è recente. Sarà verificato appena torna la connessione.',
  },
  check: {
    asking: 'Verifica online…',
    answered: 'Verificata online',
    unanswered: 'Non verificata online',
  },
  items_one: '{{count}} articolo',
  items_other: '{{count}} articoli',
  scanNext: 'Scansiona il prossimo',
  next: 'A seguire',
  anotherCode: 'un altro codice',
  handedOver: 'Consegnata a {{name}}',
  didNotHold: 'La consegna a {{name}} è stata rifiutata',
  toTake: '{{amount}} da incassare',
  entry: {
    title: 'Trova una prenotazione',
    hint: 'Il codice di 8 caratteri o il nome di un cliente di oggi.',
    submit: 'Verifica il codice',
    several: 'Più clienti corrispondono. Ne scelga uno qui sotto.',
    noCode: 'Nessun cliente di oggi corrisponde, e un codice ha 8 caratteri.',
    more: '{{more}} in più: continui a scrivere',
  },
  camera: {
    denied: 'Gerla non può usare la fotocamera',
    failed: 'La fotocamera non si è avviata',
    allowInSettings:
      'Serve a leggere i codici QR dei clienti. La autorizzi nelle impostazioni o digiti il codice.',
    allowInBrowser:
      'Serve a leggere i codici QR dei clienti. La autorizzi nelle impostazioni del sito, accanto alla barra degli indirizzi, o digiti il codice.',
    maybeInUse: 'Forse la sta usando un’altra app. Riprovi o digiti il codice.',
    openSettings: 'Apri le impostazioni',
  },
};
