import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { withDatabase } from '@server/cli/databases';
import { sqlitePath } from '@server/db/databaseUrl';

import { demoSellers } from './shop/logins';

export const DEMO_DATABASE_URL = `file:${path.resolve(__dirname, '../.demo/gerla.db')}`;

const DEMO_EMAILS = Object.values(demoSellers).map(({ email }) => email);

/**
 * Says whether the demo shop has to be loaded, after wiping the old one where that is due. A database
 * with other sellers in it is never wiped, and never gets the demo's well-known logins.
 */
export async function prepareDemoDatabase(url: string, fresh: boolean): Promise<'empty' | 'loaded'> {
  const file = sqlitePath(url);
  if (file) await mkdir(path.dirname(file), { recursive: true });
  const sellers = await withDatabase('DATABASE_URL', url, (db) =>
    db.selectFrom('sellers').select('email').execute(),
  );
  if (sellers.length === 0) return 'empty';

  // The locked seller is added last, so without it a first start was cut short.
  const complete = sellers.some(({ email }) => email === demoSellers.locked.email);
  if (complete && !fresh) return 'loaded';

  if (url !== DEMO_DATABASE_URL && sellers.some(({ email }) => !DEMO_EMAILS.includes(email))) {
    throw new Error(
      'DATABASE_URL names a database with sellers that are not the demo’s, so the demo leaves it alone.',
    );
  }
  if (!file) throw new Error('The demo wipes no PostgreSQL database. Point DATABASE_URL at an empty one.');

  for (const ending of ['', '-wal', '-shm']) await rm(file + ending, { force: true });
  return 'empty';
}
