import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import noop from 'lodash/noop';
import { Pool, TypeOverrides, types } from 'pg';

import { sqlitePath } from './databaseUrl';
import { migrate } from './migrate';
import type { Database, Tables } from './tables';

const CONNECT_TIMEOUT_MS = 10_000;

function sqliteDialect(path: string) {
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // A write is on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return new SqliteDialect({ database });
}

function postgresDialect(connectionString: string) {
  const bigintAsNumber = new TypeOverrides();
  bigintAsNumber.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: bigintAsNumber,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A lost connection fails the query that uses it and is replaced. Unheard, the event would end the process.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));
  return new PostgresDialect({ pool });
}

/** Kysely runs SQLite's migrations outside a transaction, where a crash would leave half of one behind. */
async function migrateSqlite(db: Database) {
  await sql`begin immediate`.execute(db);
  await migrate(db);
  await sql`commit`.execute(db);
}

/** Opens `file:PATH`, `file::memory:` or `postgres://…` and brings its tables up to date. */
export async function openDatabase(url: string): Promise<Database> {
  const path = sqlitePath(url);
  const db = new Kysely<Tables>({ dialect: path ? sqliteDialect(path) : postgresDialect(url) });
  try {
    await (path ? migrateSqlite(db) : migrate(db));
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
