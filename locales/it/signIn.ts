import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  title: 'Accesso',
  tagline: 'La Sua vendita diretta, ovunque si trovi.',
  email: 'E-mail',
  emailExample: 'nome@example.ch',
  emailMissing: 'Inserisca il Suo indirizzo e-mail.',
  password: 'Password',
  passwordMissing: 'Inserisca la Sua password.',
  showPassword: 'Mostra il testo inserito',
  hidePassword: 'Nascondi il testo inserito',
  submit: 'Accedi',
  noSignUp: 'L’account Le viene fornito dal marketplace.',
  language: 'Lingua',
  expired: 'La sessione è scaduta',
  again: 'Acceda di nuovo per continuare.',
  waiting_one: '{{count}} azione è in attesa su questo telefono. Partirà non appena {{email}} accederà.',
  waiting_other:
    '{{count}} azioni sono in attesa su questo telefono. Partiranno non appena {{email}} accederà.',
  problem: {
    wrongPassword: 'E-mail o password errata.',
    locked: 'Questo account è bloccato. Contatti il Suo marketplace.',
    noNetwork: 'Nessuna connessione. Controlli la rete e riprovi.',
    tooManyAttempts: 'Troppi tentativi. Attenda qualche minuto e riprovi.',
    serverTrouble: 'Il Suo marketplace non è disponibile al momento. Riprovi tra poco.',
    storage: 'Questo telefono non ha potuto salvare l’accesso. Liberi spazio e riprovi.',
  },
};
