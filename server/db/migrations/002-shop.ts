import type { Kysely } from 'kysely';

import { addIndex, createTable, ownedBy, required } from './columns';

const createRevisedTable = (db: Kysely<unknown>, table: string) =>
  createTable(db, table)
    .addColumn('sellerId', 'text', ownedBy('sellers'))
    .addColumn('revision', 'bigint', required);

export async function up(db: Kysely<unknown>) {
  await createRevisedTable(db, 'offers')
    .addColumn('name', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('priceRappen', 'integer', required)
    .addColumn('unit', 'text', required)
    .addColumn('stockThousandths', 'integer')
    .addColumn('category', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('album', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();

  await createTable(db, 'photoFiles')
    .addColumn('offerId', 'text', ownedBy('offers'))
    .addColumn('thumbnail', 'bytea', required)
    .addColumn('full', 'bytea', required)
    .execute();
  await addIndex(db, 'photoFiles', ['offerId']);

  await createRevisedTable(db, 'slots')
    .addColumn('startsAt', 'text', required)
    .addColumn('endsAt', 'text', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('booked', 'integer', required)
    .addColumn('locationLabel', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('seriesId', 'text')
    .execute();
  await addIndex(db, 'slots', ['sellerId', 'startsAt']);

  await createRevisedTable(db, 'reservations')
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .addColumn('qrToken', 'text', (column) => column.notNull().unique())
    .addColumn('slotId', 'text', (column) => column.notNull().references('slots.id'))
    .addColumn('slotStartsAt', 'text', required)
    .addColumn('placedAt', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('searchKey', 'text', required)
    .addColumn('customerName', 'text', required)
    .addColumn('customerPhone', 'text', required)
    .addColumn('paymentState', 'text', required)
    .addColumn('totalRappen', 'bigint', required)
    .addColumn('items', 'text', required)
    .addColumn('history', 'text', required)
    .execute();
  await addIndex(db, 'reservations', ['slotId']);
  // Holds all that a list sorts and filters by, so that a search reads no row that it does not return.
  const listed = ['sellerId', 'slotStartsAt', 'placedAt', 'id', 'status', 'searchKey'];
  await addIndex(db, 'reservations', listed, 'list');

  await createRevisedTable(db, 'documents')
    .addColumn('type', 'text', required)
    .addColumn('periodStart', 'text', required)
    .addColumn('periodEnd', 'text', required)
    .addColumn('amountRappen', 'bigint', required)
    .addColumn('issuedAt', 'text', required)
    .execute();

  await createTable(db, 'documentFiles')
    .addColumn('pdf', 'bytea', required)
    .addForeignKeyConstraint('documentFiles_id', ['id'], 'documents', ['id'], (key) =>
      key.onDelete('cascade'),
    )
    .execute();

  await createRevisedTable(db, 'deletedOffers').execute();
  await createRevisedTable(db, 'deletedSlots').execute();

  for (const table of ['offers', 'slots', 'reservations', 'documents', 'deletedOffers', 'deletedSlots']) {
    await addIndex(db, table, ['sellerId', 'revision']);
  }
}
