import { sql, type SqlBool } from 'kysely';

import type { Changes } from '@domain/schemas/changes';

import { formatRevision, readRevision } from './revisions';
import type { Caller } from '../accounts/caller';
import { toSeller } from '../accounts/sellers';
import type { Database, Tables } from '../db/tables';
import { toDocument } from '../documents/documents';
import { toOffer } from '../offers/offers';
import { toReservation } from '../reservations/reservations';
import type { Services } from '../services';
import { toSlot } from '../slots/slots';

const FOLLOWED = ['offers', 'slots', 'reservations', 'documents', 'deletedOffers', 'deletedSlots'] as const;
type Followed = (typeof FOLLOWED)[number];

/** Asks once which tables have changed, since it is seldom more than one or two. */
async function changedRowsReader(db: Database, sellerId: string, since: number) {
  const changed = (table: Followed) =>
    sql`from ${sql.table(table)} where "sellerId" = ${sellerId} and revision > ${since}`;
  const probes = FOLLOWED.map((table) => sql`exists (select 1 ${changed(table)}) as ${sql.id(table)}`);
  const [hasChanged] = (await sql<Record<Followed, SqlBool>>`select ${sql.join(probes)}`.execute(db)).rows;

  return async <Table extends Followed>(table: Table) =>
    hasChanged?.[table] ? (await sql<Tables[Table]>`select * ${changed(table)}`.execute(db)).rows : [];
}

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
  const changedIn = await changedRowsReader(db, seller.id, readRevision(since, current));
  const signer = { linkSecret: current.linkSecret, now };

  return {
    revision: formatRevision(current),
    seller: toSeller(current, seller.pushToken),
    offers: (await changedIn('offers')).map(toOffer),
    slots: (await changedIn('slots')).map((row) => toSlot(row, now)),
    reservations: (await changedIn('reservations')).map(toReservation),
    documents: (await changedIn('documents')).map((row) => toDocument(row, signer)),
    deleted: {
      offers: (await changedIn('deletedOffers')).map(({ id }) => id),
      slots: (await changedIn('deletedSlots')).map(({ id }) => id),
    },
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
