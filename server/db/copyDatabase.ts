import type { Database, Tables } from './tables';

type Table = Exclude<keyof Tables, 'installation'>;

const RECORDS = 500;

/** How many rows to move at a time. Each table follows those that it refers to. */
const BATCHES: Record<Table, number> = {
  sellers: RECORDS,
  signIns: RECORDS,
  accessTokens: RECORDS,
  signInFailures: RECORDS,
  idempotencyKeys: RECORDS,
  offers: RECORDS,
  photoFiles: 20,
  slots: RECORDS,
  reservations: RECORDS,
  documents: RECORDS,
  documentFiles: 2,
  deletedOffers: RECORDS,
  deletedSlots: RECORDS,
};

async function copyTable(source: Database, target: Database, table: Table): Promise<number> {
  let copied = 0;
  for (let after = ''; ;) {
    const rows = await source
      .selectFrom(table)
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCHES[table])
      .execute();
    const last = rows.at(-1);
    if (!last) return copied;
    await target.insertInto(table).values(rows).execute();
    copied += rows.length;
    after = last.id;
  }
}

const hasSellers = (db: Database) => db.selectFrom('sellers').select('id').limit(1).executeTakeFirst();

/** Copies one snapshot of everything into an empty database, all or nothing. Returns the number of rows. */
export async function copyDatabase(from: Database, to: Database): Promise<number> {
  if (await hasSellers(to))
    throw new Error('The target database already holds sellers. Copy into an empty one.');
  if (!(await hasSellers(from))) throw new Error('The source database holds no sellers. Check its URL.');

  const snapshot = from.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute((source) =>
    to.transaction().execute(async (target) => {
      let copied = 0;
      for (const table of Object.keys(BATCHES) as Table[]) copied += await copyTable(source, target, table);
      return copied;
    }),
  );
}
