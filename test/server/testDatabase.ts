import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of the test's own: on PostgreSQL when TEST_DATABASE_URL is set, else the given SQLite one. */
export async function createTestDatabase(sqliteUrl = 'file::memory:', postgresOptions = '') {
  if (!POSTGRES_URL) return { url: sqliteUrl, drop: async () => {} };

  const name = `gerla_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} ${postgresOptions}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
