import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Gerla',
  pageTitle: '{{title}} · Gerla',
  back: 'Retour',
  close: 'Fermer',
  notNow: 'Pas maintenant',
  save: 'Enregistrer',
  delete: 'Supprimer',
  all: 'Tout',
  retry: 'Réessayer',
  loading: 'Chargement',
  refreshing: 'Actualisation',
  clearSearch: 'Effacer la recherche',
  increase: 'Augmenter : {{label}}',
  decrease: 'Diminuer : {{label}}',
  tabs: {
    dashboard: 'Accueil',
    reservations: 'Réservations',
    scan: 'Scan',
    slots: 'Créneaux',
    offers: 'Offres',
  },
  calendar: {
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    day: '{{weekday}} {{day}} {{month}}',
    selected: 'sélectionné',
  },
  loadFailed: {
    title: 'Chargement impossible',
    message: 'Vérifiez votre connexion et réessayez.',
  },
  leave: {
    title: 'Abandonner les modifications ?',
    message: 'Vos modifications ne sont pas encore enregistrées.',
    discard: 'Abandonner les modifications',
    stay: 'Continuer à modifier',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Cet écran n’a pas pu s’afficher. Tout ce que vous avez enregistré ou remis est conservé.',
  },
  notFound: {
    title: 'Page introuvable',
    message: 'Ce lien est périmé ou incomplet.',
    home: 'Aller à l’accueil',
  },
  permissions: {
    camera:
      'Gerla utilise l’appareil photo pour scanner les codes QR de votre clientèle et photographier vos offres.',
    photos: 'Gerla ajoute à vos offres les photos que vous choisissez.',
  },
};
