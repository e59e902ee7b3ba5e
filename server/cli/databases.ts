import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { credentialsSchema } from '@domain/schemas/seller';

import { blame } from './failures';
import { readSettings } from './settings';
import { sqlitePath } from '../db/databaseUrl';
import { openDatabase } from '../db/openDatabase';
import type { Database } from '../db/tables';
import { createServices, type Services } from '../services';

export async function withDatabase<Result>(
  name: string,
  url: string,
  work: (db: Database) => Promise<Result>,
) {
  const db = await openDatabase(url).catch(blame(`${name} names a database that cannot be opened`));
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export function withServices(work: (services: Services) => Promise<void>, { mayCreate = false } = {}) {
  const { DATABASE_URL } = readSettings();
  if (!mayCreate) refuseMissingFile('DATABASE_URL', DATABASE_URL);
  return withDatabase('DATABASE_URL', DATABASE_URL, (db) => work(createServices({ db })));
}

/** A mistyped path or the wrong folder would make an empty database, and copying that would look like success. */
export function refuseMissingFile(name: string, url: string) {
  const path = sqlitePath(url);
  if (path && !existsSync(path))
    throw new Error(`${name} names the file ${resolve(path)}, which does not exist.`);
}

export async function findSeller(db: Database, emailOrId: string) {
  const typed = credentialsSchema.shape.email.catch('').parse(emailOrId);
  return db
    .selectFrom('sellers')
    .select(['id', 'email'])
    .where((eb) => eb.or({ email: typed, id: typed }))
    .executeTakeFirstOrThrow(
      () => new Error(`There is no seller ${emailOrId}. See them all with: gerla seller list`),
    );
}
