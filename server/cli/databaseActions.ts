import { existsSync } from 'node:fs';
import { dirname } from 'node:path';

import { refuseMissingFile, withDatabase } from './databases';
import { readSettings } from './settings';
import { backUpSqlite } from '../db/backup';
import { copyDatabase } from '../db/copyDatabase';
import { DATABASE_URL_FORMS, isDatabaseUrl, sqlitePath } from '../db/databaseUrl';

export function backUp(file: string) {
  const { DATABASE_URL } = readSettings();
  const source = sqlitePath(DATABASE_URL);
  if (!source) throw new Error('DATABASE_URL names a PostgreSQL database. Back it up with pg_dump.');
  refuseMissingFile('DATABASE_URL', DATABASE_URL);
  if (existsSync(file)) throw new Error(`${file} exists already. Name a new file.`);
  if (!existsSync(dirname(file))) throw new Error(`The folder ${dirname(file)} does not exist.`);

  backUpSqlite(source, file);
  console.log(`Saved ${source} to ${file}`);
}

export async function copy(from: string, to: string) {
  for (const [name, url] of Object.entries({ from, to })) {
    if (!isDatabaseUrl(url)) throw new Error(`<${name}> must be ${DATABASE_URL_FORMS}.`);
  }
  refuseMissingFile('<from>', from);

  const rows = await withDatabase('<from>', from, (source) =>
    withDatabase('<to>', to, (target) => copyDatabase(source, target)),
  );
  console.log(`Copied ${rows} rows. Point DATABASE_URL at the new database and start the server.`);
}
