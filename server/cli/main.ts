import { Command } from 'commander';

import { backupCommand, copyCommand } from './databaseCommands';
import { documentCommand } from './documentCommand';
import { describeFailure } from './failures';
import { sellerCommand } from './sellerCommand';
import { serveCommand } from './serveCommand';
import { SETTINGS_HELP } from './settings';
import { version } from '../../package.json';

const gerla = new Command('gerla')
  .description('Runs Gerla, the app for pick-up sales, and manages its accounts and data.')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .addCommand(serveCommand)
  .addCommand(sellerCommand)
  .addCommand(documentCommand)
  .addCommand(backupCommand)
  .addCommand(copyCommand);

// Databases and backups hold customers' names and numbers, so only their owner may read them.
process.umask(0o077);

gerla.parseAsync().catch((error: unknown) => gerla.error(`error: ${describeFailure(error)}`));
