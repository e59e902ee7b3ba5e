import { Command } from 'commander';

import { LANGUAGES } from '@domain/languages';
import { accountEditSchema, newSellerSchema } from '@domain/schemas/seller';

import { askPassword } from './askPassword';
import { findSeller, withServices } from './databases';
import { checkInput } from './failures';
import { addSeller, editAccount, listAccounts } from '../accounts/sellers';

const PASSWORD_HELP = '\nThe password is asked for, or read from the first line of a pipe.';

export const sellerCommand = new Command('seller').description('issue and manage seller accounts');

sellerCommand
  .command('add')
  .description('issue an account')
  .requiredOption('--email <address>', 'the address that the seller signs in with')
  .requiredOption('--shop-name <name>', 'the name of the shop')
  .requiredOption('--canton <code>', 'two letters, such as BE')
  .option('--default-location <text>', 'where new slots take place', '')
  .option('--language <code>', `the language of push notices: ${LANGUAGES.join(', ')}`, 'de')
  .addHelpText('after', PASSWORD_HELP)
  .action(async (options: object) => {
    const shop = checkInput(newSellerSchema.omit({ password: true }), options);
    const account = checkInput(newSellerSchema, { ...shop, password: await askPassword() });
    await withServices(async (services) => {
      const { email, id } = await addSeller(services, account);
      console.log(`Added ${email} with the id ${id}`);
    });
  });

sellerCommand
  .command('list')
  .description('list the accounts: id, state, canton, e-mail and shop, separated by tabs')
  .action(() =>
    withServices(async ({ db }) => {
      let cursor: string | undefined;
      do {
        const { items, next } = await listAccounts(db, { cursor });
        if (items.length === 0)
          console.error('There are no sellers yet. Issue an account with: gerla seller add');
        for (const { id, locked, canton, email, shopName } of items) {
          console.log(
            [id, locked ? 'locked' : 'active', canton, email, shopName.replace(/\s/g, ' ')].join('\t'),
          );
        }
        cursor = next ?? undefined;
      } while (cursor);
    }),
  );

function addEditCommand(name: string, edit: () => Promise<object> | object, outcome: string) {
  return sellerCommand
    .command(name)
    .argument('<seller>', 'an e-mail address or id')
    .action((emailOrId: string) =>
      withServices(async (services) => {
        const { id, email } = await findSeller(services.db, emailOrId);
        await editAccount(services, id, checkInput(accountEditSchema, await edit()));
        console.log(`${email} ${outcome}.`);
      }),
    );
}

addEditCommand('lock', () => ({ locked: true }), 'is locked and signed out everywhere').description(
  'lock an account and end its sign-ins',
);

addEditCommand('unlock', () => ({ locked: false }), 'can sign in again').description('unlock an account');

addEditCommand(
  'password',
  async () => ({ password: await askPassword() }),
  'has a new password and is signed out everywhere',
)
  .description('set a new password and end the account’s sign-ins')
  .addHelpText('after', PASSWORD_HELP);
