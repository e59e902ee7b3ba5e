import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  title: 'Documents',
  year: 'Année',
  type: {
    statement: 'Décompte',
    invoice: 'Facture',
    credit_note: 'Note de crédit',
  },
  issued: 'Date : {{day}}',
  open: 'Ouvrir',
  share: 'Partager',
  shareNamed: 'Partager : {{title}}',
  downloadNamed: 'Télécharger : {{title}}',
  downloading: 'Téléchargement en cours',
  downloaded: 'PDF téléchargé',
  empty: {
    title: 'Pas encore de document',
    message: 'Les décomptes, factures et notes de crédit de votre place de marché apparaissent ici.',
  },
  problem: {
    offline: 'Ce document n’est pas encore sur votre téléphone. Il faut une connexion pour le télécharger.',
    download: 'Le téléchargement n’a pas abouti. Veuillez réessayer.',
    open: 'Le PDF n’a pas pu être ouvert. Partagez-le pour le lire dans une autre app.',
    share: 'Le PDF n’a pas pu être partagé. Veuillez réessayer.',
  },
};
