import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  title: 'Anmelden',
  tagline: 'Ihr Direktverkauf, wo immer Sie sind.',
  email: 'E-Mail',
  emailExample: 'name@example.ch',
  emailMissing: 'Geben Sie Ihre E-Mail-Adresse ein.',
  password: 'Passwort',
  passwordMissing: 'Geben Sie Ihr Passwort ein.',
  showPassword: 'Eingabe anzeigen',
  hidePassword: 'Eingabe verbergen',
  submit: 'Anmelden',
  noSignUp: 'Ihr Konto erhalten Sie vom Marktplatz.',
  language: 'Sprache',
  expired: 'Ihre Anmeldung ist abgelaufen',
  again: 'Melden Sie sich erneut an, um weiterzumachen.',
  waiting_one: '{{count}} Aktion wartet auf diesem Handy. Sie wird gesendet, sobald sich {{email}} anmeldet.',
  waiting_other:
    '{{count}} Aktionen warten auf diesem Handy. Sie werden gesendet, sobald sich {{email}} anmeldet.',
  problem: {
    wrongPassword: 'E-Mail oder Passwort ist falsch.',
    locked: 'Dieses Konto ist gesperrt. Bitte wenden Sie sich an Ihren Marktplatz.',
    noNetwork: 'Keine Verbindung. Prüfen Sie Ihr Netz und versuchen Sie es erneut.',
    tooManyAttempts: 'Zu viele Versuche. Warten Sie ein paar Minuten und versuchen Sie es erneut.',
    serverTrouble: 'Ihr Marktplatz ist gerade nicht verfügbar. Versuchen Sie es gleich erneut.',
    storage:
      'Dieses Handy konnte Ihre Anmeldung nicht speichern. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  },
};
