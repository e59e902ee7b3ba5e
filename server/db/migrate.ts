import { Migrator } from 'kysely';

import * as accounts from './migrations/001-accounts';
import * as shop from './migrations/002-shop';
import type { Database } from './tables';

/** Listed here rather than read from a folder, because the release is one bundled file. */
const migrations = { '001-accounts': accounts, '002-shop': shop };

export async function migrate(db: Database) {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    migrationTableName: 'gerlaMigrations',
    migrationLockTableName: 'gerlaMigrationLock',
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
