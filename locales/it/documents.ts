import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  title: 'Documenti',
  year: 'Anno',
  type: {
    statement: 'Conteggio',
    invoice: 'Fattura',
    credit_note: 'Nota di credito',
  },
  issued: 'Data: {{day}}',
  open: 'Apri',
  share: 'Condividi',
  shareNamed: 'Condividi: {{title}}',
  downloadNamed: 'Scarica: {{title}}',
  downloading: 'Download in corso',
  downloaded: 'PDF scaricato',
  empty: {
    title: 'Ancora nessun documento',
    message: 'Qui compaiono conteggi, fatture e note di credito del Suo marketplace.',
  },
  problem: {
    offline: 'Questo documento non è ancora sul Suo telefono. Per scaricarlo serve una connessione.',
    download: 'Il download non è stato completato. Riprovi.',
    open: 'Impossibile aprire il PDF. Lo condivida per leggerlo in un’altra app.',
    share: 'Impossibile condividere il PDF. Riprovi.',
  },
};
