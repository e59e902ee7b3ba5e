import { type Kysely, sql } from 'kysely';

import { addIndex, createTable, ownedBy, required } from './columns';
import { randomSecret } from '../../secrets';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('installation')
    .addColumn('epoch', 'text', required)
    .addColumn('linkSecret', 'text', required)
    .execute();
  await sql`insert into installation values ('', ${randomSecret()})`.execute(db);

  await createTable(db, 'sellers')
    .addColumn('accountId', 'text', required)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('locked', 'integer', required)
    .addColumn('shopName', 'text', required)
    .addColumn('canton', 'text', required)
    .addColumn('defaultLocation', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('notifyNewReservation', 'integer', required)
    .addColumn('notifyCancelledReservation', 'integer', required)
    .addColumn('notifySlotReminder', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('revision', 'bigint', required)
    .execute();

  await createTable(db, 'signIns')
    .addColumn('sellerId', 'text', ownedBy('sellers'))
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('pushToken', 'text')
    .addColumn('pushTokenHash', 'text')
    .execute();
  await addIndex(db, 'signIns', ['sellerId']);
  await addIndex(db, 'signIns', ['pushTokenHash']);

  await createTable(db, 'accessTokens')
    .addColumn('signInId', 'text', ownedBy('signIns'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'accessTokens', ['signInId']);

  await createTable(db, 'signInFailures')
    .addColumn('emailHash', 'text', required)
    .addColumn('network', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'signInFailures', ['emailHash']);
  await addIndex(db, 'signInFailures', ['network']);

  await createTable(db, 'idempotencyKeys')
    .addColumn('request', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('answer', 'text', required)
    .execute();
  await addIndex(db, 'idempotencyKeys', ['expiresAt']);
}
