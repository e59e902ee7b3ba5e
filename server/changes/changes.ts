import { sql, type SqlBool } from 'kysely';

import type { Changes } from '@domain/schemas/changes';

import { formatRevision, readRevision } from './revisions';
import type { Caller } from '../accounts/caller';
import { toSeller } from '../accounts/sellers';
import type { Database } from '../db/tables';
import { toDocument } from '../documents/documents';
import { toOffer } from '../offers/offers';
import { toReservation } from '../reservations/reservations';
import type { Services } from '../services';
import { toSlot } from '../slots/slots';

async function collectChanges(
  db: Database,
  { seller }: Caller,
  since: string,
  now: number,
): Promise<Changes> {
  const current = await db
    .selectFrom(['sellers', 'installation'])
    .selectAll()
    .where('id', '=', seller.id)
    .executeTakeFirstOrThrow();
  const changed = sql<SqlBool>`"sellerId" = ${seller.id} and revision > ${readRevision(since, current)}`;

  const offers = await db.selectFrom('offers').selectAll().where(changed).execute();
  const slots = await db.selectFrom('slots').selectAll().where(changed).execute();
  const reservations = await db.selectFrom('reservations').selectAll().where(changed).execute();
  const documents = await db.selectFrom('documents').selectAll().where(changed).execute();
  const deletedOffers = await db.selectFrom('deletedOffers').select('id').where(changed).execute();
  const deletedSlots = await db.selectFrom('deletedSlots').select('id').where(changed).execute();

  return {
    revision: formatRevision(current),
    seller: toSeller(current, seller.pushToken),
    offers: offers.map(toOffer),
    slots: slots.map((row) => toSlot(row, now)),
    reservations: reservations.map(toReservation),
    documents: documents.map((row) => toDocument(row, { linkSecret: current.linkSecret, now })),
    deleted: { offers: deletedOffers.map(({ id }) => id), slots: deletedSlots.map(({ id }) => id) },
  };
}

/** Most polls find nothing, and are answered without another query. */
export async function changesSince({ db, now }: Services, caller: Caller, since: string): Promise<Changes> {
  const { revision, seller } = caller;
  if (since === revision) {
    return {
      revision,
      seller,
      offers: [],
      slots: [],
      reservations: [],
      documents: [],
      deleted: { offers: [], slots: [] },
    };
  }
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => collectChanges(snapshot, caller, since, now()));
}
