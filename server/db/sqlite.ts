import Sqlite from 'better-sqlite3';
import { SqliteDialect, type SqliteStatement } from 'kysely';

/** Far more than the server has, but searches of every length each make one. */
const STATEMENTS_KEPT = 300;

/** Kysely prepares each query anew, which takes longer than running it. */
function keepingStatements(database: Sqlite.Database) {
  const statements = new Map<string, SqliteStatement>();
  return {
    prepare(query: string): SqliteStatement {
      if (statements.size > STATEMENTS_KEPT) statements.clear();
      const statement = statements.get(query) ?? database.prepare(query);
      statements.set(query, statement);
      return statement;
    },
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
}

export function sqliteDialect(path: string) {
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // A write is on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // 4 MB. The system caches the file anyway.
  database.pragma('cache_size = -4000');
  return new SqliteDialect({ database: keepingStatements(database) });
}
