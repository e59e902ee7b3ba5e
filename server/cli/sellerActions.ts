import { readFile } from 'node:fs/promises';

import { formatChf } from '@domain/money';
import { accountEditSchema, newSellerSchema } from '@domain/schemas/seller';

import { askPassword } from './askPassword';
import { findSeller, withServices } from './databases';
import { blame, checkInput } from './failures';
import { addSeller, editAccount, listAccounts } from '../accounts/sellers';
import { addDocument, newDocumentSchema } from '../documents/addDocument';

export async function add(options: object) {
  const shop = checkInput(newSellerSchema.omit({ password: true }), options);
  const account = checkInput(newSellerSchema, { ...shop, password: await askPassword() });
  await withServices(
    async (services) => {
      const { email, id } = await addSeller(services, account);
      console.log(`Added ${email} with the id ${id}`);
    },
    { mayCreate: true },
  );
}

export const list = () =>
  withServices(
    async ({ db }) => {
      let cursor: string | undefined;
      do {
        const { items, next } = await listAccounts(db, { cursor });
        if (items.length === 0)
          console.error(
            'DATABASE_URL names a database with no sellers. Issue an account with: gerla seller add',
          );
        for (const { id, locked, canton, email, shopName } of items) {
          console.log(
            [id, locked ? 'locked' : 'active', canton, email, shopName.replace(/\s/g, ' ')].join('\t'),
          );
        }
        cursor = next ?? undefined;
      } while (cursor);
    },
    { mayCreate: true },
  );

const edit = (emailOrId: string, askEdit: () => Promise<object> | object, outcome: string) =>
  withServices(async (services) => {
    const { id, email } = await findSeller(services.db, emailOrId);
    await editAccount(services, id, checkInput(accountEditSchema, await askEdit()));
    console.log(`${email} ${outcome}.`);
  });

export const lock = (emailOrId: string) =>
  edit(emailOrId, () => ({ locked: true }), 'is locked and signed out everywhere');

export const unlock = (emailOrId: string) => edit(emailOrId, () => ({ locked: false }), 'can sign in again');

export const setPassword = (emailOrId: string) =>
  edit(
    emailOrId,
    async () => ({ password: await askPassword() }),
    'has a new password and is signed out everywhere',
  );

export async function issueDocument(emailOrId: string, options: { file: string }) {
  const bytes = await readFile(options.file).catch(blame('--file'));
  const document = checkInput(newDocumentSchema, { ...options, file: new File([bytes], options.file) });
  await withServices(async (services) => {
    const seller = await findSeller(services.db, emailOrId);
    const { type, amountRappen, id } = await addDocument(services, seller.id, document);
    console.log(
      `Added the ${type} of ${formatChf(amountRappen, 'en')} for ${seller.email} with the id ${id}`,
    );
  });
}
