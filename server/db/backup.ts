import { renameSync, rmSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

/** Writes one consistent snapshot while a server goes on writing. The file appears only when it is whole. */
export function backUpSqlite(source: string, destination: string) {
  const unfinished = `${destination}.${process.pid}.partial`;
  const database = new Sqlite(source, { fileMustExist: true });
  try {
    database.prepare('vacuum into ?').run(unfinished);
    renameSync(unfinished, destination);
  } finally {
    database.close();
    rmSync(unfinished, { force: true });
  }
}
