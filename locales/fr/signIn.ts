import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  title: 'Connexion',
  tagline: 'Votre vente directe, où que vous soyez.',
  email: 'E-mail',
  emailExample: 'nom@example.ch',
  emailMissing: 'Saisissez votre adresse e-mail.',
  password: 'Mot de passe',
  passwordMissing: 'Saisissez votre mot de passe.',
  showPassword: 'Afficher la saisie',
  hidePassword: 'Masquer la saisie',
  submit: 'Se connecter',
  noSignUp: 'Votre compte vous est fourni par la place de marché.',
  language: 'Langue',
  expired: 'Votre session a expiré',
  again: 'Reconnectez-vous pour continuer.',
  waiting_one: '{{count}} action attend sur ce téléphone. Elle partira dès que {{email}} se connectera.',
  waiting_other:
    '{{count}} actions attendent sur ce téléphone. Elles partiront dès que {{email}} se connectera.',
  problem: {
    wrongPassword: 'E-mail ou mot de passe incorrect.',
    locked: 'Ce compte est bloqué. Veuillez contacter votre place de marché.',
    noNetwork: 'Pas de connexion. Vérifiez votre réseau et réessayez.',
    tooManyAttempts: 'Trop de tentatives. Attendez quelques minutes et réessayez.',
    serverTrouble: 'Votre place de marché est indisponible pour le moment. Réessayez dans un instant.',
    storage: 'Ce téléphone n’a pas pu enregistrer votre connexion. Libérez de l’espace et réessayez.',
  },
};
