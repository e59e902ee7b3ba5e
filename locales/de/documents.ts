import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  title: 'Dokumente',
  year: 'Jahr',
  type: {
    statement: 'Abrechnung',
    invoice: 'Rechnung',
    credit_note: 'Gutschrift',
  },
  issued: 'Ausgestellt am {{day}}',
  open: 'Öffnen',
  share: 'Teilen',
  shareNamed: 'Teilen: {{title}}',
  downloadNamed: 'Herunterladen: {{title}}',
  downloading: 'Wird heruntergeladen',
  downloaded: 'PDF heruntergeladen',
  empty: {
    title: 'Noch keine Dokumente',
    message: 'Hier erscheinen die Abrechnungen, Rechnungen und Gutschriften Ihres Marktplatzes.',
  },
  problem: {
    offline: 'Dieses Dokument ist noch nicht auf Ihrem Handy. Zum Herunterladen braucht es eine Verbindung.',
    download: 'Der Download wurde nicht abgeschlossen. Bitte versuchen Sie es erneut.',
    open: 'Das PDF liess sich nicht öffnen. Teilen Sie es, um es in einer anderen App zu lesen.',
    share: 'Das PDF liess sich nicht teilen. Bitte versuchen Sie es erneut.',
  },
};
