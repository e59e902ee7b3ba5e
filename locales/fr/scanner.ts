import type { scanner as english } from '../en/scanner';

export const scanner: typeof english = {
  title: 'Scanner QR',
  close: 'Fermer le scanner',
  enterCode: 'Saisir le code',
  backToCamera: 'Revenir à la caméra',
  torch: 'Lampe de poche',
  aim: 'Visez le code QR du client',
  progress_one: '{{count}} retirée sur {{expected}}',
  progress_other: '{{count}} retirées sur {{expected}}',
  result: 'Résultat',
  verdict: {
    valid: 'Valable',
    not_confirmed: 'Pas encore confirmée',
    already_collected: 'Déjà retirée',
    cancelled: 'Annulée',
    no_show: 'Non retirée',
    wrong_seller: 'Autre vendeur',
    unknown_code: 'Code inconnu',
    checking: 'Vérification…',
    uncheckable: 'Vérification impossible hors ligne',
  },
  advice: {
    wrong_seller:
      'Cette réservation concerne une autre boutique. La confirmation du client indique laquelle.',
    unknown_code:
      'Ce code ne correspond à aucune réservation. Demandez la confirmation ou cherchez le client par son nom.',
    uncheckable: 'La réservation est peut-être récente. Gerla la vérifiera dès le retour du réseau.',
  },
  check: {
    asking: 'Vérification en ligne…',
    answered: 'Vérifiée en ligne',
    unanswered: 'Non vérifiée en ligne',
  },
  items_one: '{{count}} article',
  items_other: '{{count}} articles',
  scanNext: 'Scanner le suivant',
  next: 'Ensuite',
  anotherCode: 'un autre code',
  handedOver: 'Remise à {{name}}',
  didNotHold: 'La remise à {{name}} a été refusée',
  toTake: '{{amount}} à encaisser',
  entry: {
    title: 'Trouver une réservation',
    hint: 'Le nom suffit pour les clients du jour.',
    submit: 'Vérifier le code',
    several: 'Plusieurs clients correspondent. Choisissez ci-dessous.',
    noCode: 'Aucun client du jour ne correspond, et un code compte 8 caractères.',
    more: '{{more}} de plus : continuez à écrire',
  },
  camera: {
    denied: 'Pas d’accès à la caméra',
    failed: 'La caméra n’a pas démarré',
    allowInSettings: 'Elle sert à lire les codes QR. Autorisez-la dans les réglages ou saisissez le code.',
    allowInBrowser:
      'Elle sert à lire les codes QR. Autorisez-la à côté de la barre d’adresse ou saisissez le code.',
    maybeInUse: 'Une autre application l’utilise peut-être. Réessayez ou saisissez le code.',
    openSettings: 'Ouvrir les réglages',
  },
};
