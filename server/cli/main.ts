import { Command } from 'commander';

import { LANGUAGES } from '@domain/languages';

import { describeFailure } from './failures';
import { version } from '../../package.json';
import { DATABASE_URL_FORMS } from '../db/databaseUrl';

// Loaded on use, so that help and usage errors come at once.
const sellers = () => import('./sellerActions');
const database = () => import('./databaseActions');

const SELLER = ['<seller>', 'an e-mail address or id'] as const;
const PASSWORD_HELP = '\nThe password is asked for, or read from the first line of a pipe.';
const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST          where to listen (8080, 127.0.0.1)
  DATABASE_URL        ${DATABASE_URL_FORMS} (file:gerla.db)
  GERLA_OPERATOR_KEY  the key to the operator routes, which answer 401 without it
  GERLA_PUSH_SENDER   a module that exports send(message)
  GERLA_PROXY_HOPS    how many proxies stand in front (0)
  GERLA_LOG_LEVEL     debug, info, warn, error or silent (info)`;

const gerla = new Command('gerla')
  .description('Runs Gerla, the app for pick-up sales, and manages its accounts and data.')
  .version(version)
  .showHelpAfterError('(add --help to see how it is used)')
  .addHelpText('after', SETTINGS_HELP);

gerla
  .command('serve')
  .description('run the backend and the web app')
  .addHelpText('after', SETTINGS_HELP)
  .action(async () => (await import('./serve')).serve());

const seller = gerla.command('seller').description('issue and manage seller accounts');

seller
  .command('add')
  .description('issue an account')
  .requiredOption('--email <address>', 'the address that the seller signs in with')
  .requiredOption('--shop-name <name>', 'the name of the shop')
  .requiredOption('--canton <code>', 'two letters, such as BE')
  .option('--default-location <text>', 'where new slots take place', '')
  .option('--language <code>', `the language of push notices: ${LANGUAGES.join(', ')}`, 'de')
  .addHelpText('after', PASSWORD_HELP)
  .action(async (options: object) => (await sellers()).add(options));

seller
  .command('list')
  .description('list the accounts: id, state, canton, e-mail and shop, separated by tabs')
  .action(async () => (await sellers()).list());

seller
  .command('lock')
  .description('lock an account and end its sign-ins')
  .argument(...SELLER)
  .action(async (emailOrId: string) => (await sellers()).lock(emailOrId));

seller
  .command('unlock')
  .description('unlock an account')
  .argument(...SELLER)
  .action(async (emailOrId: string) => (await sellers()).unlock(emailOrId));

seller
  .command('password')
  .description('set a new password and end the account’s sign-ins')
  .argument(...SELLER)
  .addHelpText('after', PASSWORD_HELP)
  .action(async (emailOrId: string) => (await sellers()).setPassword(emailOrId));

gerla
  .command('document')
  .description('give sellers their billing documents')
  .command('add')
  .description('add a PDF to a seller’s documents')
  .argument(...SELLER)
  .requiredOption('--file <path>', 'the PDF')
  .requiredOption('--type <type>', 'statement, invoice or credit_note')
  .requiredOption('--period-start <day>', 'such as 2027-03-01')
  .requiredOption('--period-end <day>', 'such as 2027-03-31')
  .requiredOption('--amount-rappen <number>', 'such as 125050 for CHF 1250.50')
  .action(async (emailOrId: string, options: { file: string }) =>
    (await sellers()).issueDocument(emailOrId, options),
  );

gerla
  .command('backup')
  .description('save the SQLite database, photos and PDFs included, while the server runs')
  .argument('<file>', 'where to save it')
  .action(async (file: string) => (await database()).backUp(file));

gerla
  .command('copy')
  .description('copy everything into an empty database, for instance to move to PostgreSQL')
  .argument('<from>', DATABASE_URL_FORMS)
  .argument('<to>', 'likewise')
  .addHelpText('after', '\nStop the server first: what it writes after the copy has begun is not copied.')
  .action(async (from: string, to: string) => (await database()).copy(from, to));

// Databases and backups hold customers' names and numbers, so only their owner may read them.
process.umask(0o077);

gerla.parseAsync().catch((error: unknown) => {
  console.error(`error: ${describeFailure(error)}`);
  process.exit(1);
});
