import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import type { Paging } from '@domain/schemas/page';
import { type AccountEdit, type NewSeller, type Seller, sellerSchema } from '@domain/schemas/seller';
import { toIso } from '@domain/zurichTime';

import { hashPassword } from './passwords';
import { pager } from '../db/paging';
import type { Database, SellerRow } from '../db/tables';
import { writeForSeller, writeOnce, type Writer } from '../db/write';
import { Refusal } from '../refusal';

/** A seller as the operator sees them. */
export const accountSchema = sellerSchema.extend({ locked: z.boolean() });
type Account = z.infer<typeof accountSchema>;

export const toSeller = (row: SellerRow, pushToken: string | null): Seller => ({
  id: row.id,
  accountId: row.accountId,
  email: row.email,
  shopName: row.shopName,
  canton: row.canton,
  defaultLocation: row.defaultLocation,
  language: row.language,
  pushToken,
  notifyNewReservation: Boolean(row.notifyNewReservation),
  notifyCancelledReservation: Boolean(row.notifyCancelledReservation),
  notifySlotReminder: Boolean(row.notifySlotReminder),
});

const toAccount = (row: SellerRow): Account => ({ ...toSeller(row, null), locked: Boolean(row.locked) });

export const findSellerByEmail = (db: Database, email: string) =>
  db.selectFrom('sellers').selectAll().where('email', '=', email).executeTakeFirst();

export async function listAccounts(db: Database, paging: Paging) {
  const { narrow, toPage } = pager(['createdAt', 'id'], paging);
  return toPage(await narrow(db.selectFrom('sellers').selectAll()).execute(), toAccount);
}

export async function addSeller(writer: Writer, { password, ...shop }: NewSeller): Promise<Account> {
  const passwordHash = await hashPassword(password, writer.passwordCost);
  return writeOnce(writer, async (db) => {
    const added = await db
      .insertInto('sellers')
      .values({
        ...shop,
        id: randomUUID(),
        accountId: randomUUID(),
        passwordHash,
        locked: 0,
        notifyNewReservation: 1,
        notifyCancelledReservation: 1,
        notifySlotReminder: 1,
        createdAt: toIso(writer.now()),
        revision: 0,
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (added) return toAccount(added);

    const holder = await findSellerByEmail(db, shop.email);
    throw new Refusal('email_taken', 'A seller with this e-mail address exists already.', {
      record: holder && toAccount(holder),
    });
  });
}

/** Locking or a new password ends the seller's sign-ins. */
export async function editAccount(writer: Writer, id: string, { locked, password }: AccountEdit) {
  const passwordHash = password && (await hashPassword(password, writer.passwordCost));
  return writeForSeller(writer, id, async ({ db, revision }) => {
    if (locked || passwordHash) await db.deleteFrom('signIns').where('sellerId', '=', id).execute();
    const row = await db
      .updateTable('sellers')
      .set({ revision, passwordHash, locked: toFlag(locked) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return toAccount(row);
  });
}

/** A toggle that was left out stays out, so that its column keeps its value. */
export const toFlag = (toggle: boolean | undefined) => (toggle === undefined ? undefined : Number(toggle));
