export const documents = {
  title: 'Documents',
  year: 'Year',
  type: {
    statement: 'Statement',
    invoice: 'Invoice',
    credit_note: 'Credit note',
  },
  issued: 'Issued {{day}}',
  open: 'Open',
  share: 'Share',
  shareNamed: 'Share: {{title}}',
  downloadNamed: 'Download: {{title}}',
  downloading: 'Downloading',
  downloaded: 'PDF downloaded',
  empty: {
    title: 'No documents yet',
    message: 'Statements, invoices and credit notes from your marketplace appear here.',
  },
  problem: {
    offline: 'This document is not on your phone yet. Downloading it needs a connection.',
    download: 'The download did not finish. Please try again.',
    open: 'The PDF could not be opened. Share it to read it in another app.',
    share: 'The PDF could not be shared. Please try again.',
  },
};
