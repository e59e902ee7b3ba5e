import type { NewSeller } from '@domain/schemas/seller';

const password = 'gerla-demo';

export const demoSellers = {
  busy: {
    email: 'sonnhalde@example.ch',
    password,
    shopName: 'Hof Sonnhalde',
    canton: 'BE',
    defaultLocation: 'Bundesplatz, Bern',
    language: 'de',
  },
  empty: {
    email: 'new@example.ch',
    password,
    shopName: 'Bottega del Castagno',
    canton: 'TI',
    defaultLocation: 'Piazza Nosetto, Bellinzona',
    language: 'it',
  },
  locked: {
    email: 'locked@example.ch',
    password,
    shopName: 'Imkerei Rigiblick',
    canton: 'LU',
    defaultLocation: 'Helvetiaplatz, Luzern',
    language: 'de',
  },
  /** Its customers' codes scan as "wrong seller" at Hof Sonnhalde. */
  neighbour: {
    email: 'fromagerie@example.ch',
    password,
    shopName: 'Fromagerie des Trois Sapins',
    canton: 'FR',
    defaultLocation: 'Bärenplatz, Bern',
    language: 'fr',
  },
} satisfies Record<string, NewSeller>;

const describe = ({ email }: NewSeller, what: string) => `  ${email.padEnd(22)} ${password}   ${what}`;

export const describeLogins = () =>
  [
    'Demo logins (e-mail, password)',
    describe(demoSellers.busy, 'a busy shop'),
    describe(demoSellers.empty, 'a new seller with nothing yet'),
    describe(demoSellers.locked, 'a locked account'),
  ].join('\n');
