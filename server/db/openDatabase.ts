import { Kysely, sql } from 'kysely';

import { sqlitePath } from './databaseUrl';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

/** Kysely runs SQLite's migrations outside a transaction, where a crash would leave half of one behind. */
async function migrateSqlite(db: Database) {
  await sql`begin immediate`.execute(db);
  await migrate(db);
  await sql`commit`.execute(db);
}

/** In another encoding all would seem well, until a customer named Jovanović could not reserve. */
async function migratePostgres(db: Database) {
  const { rows } =
    await sql`select 1 where current_setting('server_encoding') in ('UTF8', 'SQL_ASCII')`.execute(db);
  if (rows.length === 0) throw new Error('its encoding is not UTF8');
  await migrate(db);
}

/** Opens `file:PATH`, `file::memory:` or `postgres://…` and brings its tables up to date. */
export async function openDatabase(url: string): Promise<Database> {
  const path = sqlitePath(url);
  const db = new Kysely<Tables>({ dialect: path ? sqliteDialect(path) : postgresDialect(url) });
  try {
    await (path ? migrateSqlite(db) : migratePostgres(db));
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
