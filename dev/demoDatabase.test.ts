import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { withDatabase } from '@server/cli/databases';

import { prepareDemoDatabase } from './demoDatabase';
import { startDevServer } from './devServer';
import { demoSellers } from './shop/logins';

const { busy, locked } = demoSellers;
const real = { email: 'kaeserei@example.ch' };
let folder, url;

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'gerla-demo-'));
  url = `file:${path.join(folder, 'gerla.db')}`;
});
afterEach(() => rmSync(folder, { recursive: true }));

async function store(sellers) {
  const server = await startDevServer({ databaseUrl: url, passwordCost: { N: 16, r: 1, p: 1 } });
  for (const seller of sellers) await server.marketplace.addSeller(seller);
  await server.stop();
}
const storedSellers = () => withDatabase('url', url, (db) => db.selectFrom('sellers').select('id').execute());

test.each([
  ['a new database gets the demo shop', [], false, 'empty', 0],
  ['the demo shop stays from one start to the next', [busy, locked, real], false, 'loaded', 3],
  ['--fresh wipes it', [busy, locked], true, 'empty', 0],
  ['a first start that was cut short begins again', [busy], false, 'empty', 0],
])('%s', async (_name, sellers, fresh, state, left) => {
  await store(sellers);
  expect(await prepareDemoDatabase(url, fresh)).toBe(state);
  expect(await storedSellers()).toHaveLength(left);
});

test.each([
  [[real], false],
  [[real], true],
  [[busy, locked, real], true],
])('a database with a real seller is neither wiped nor given demo logins (%#)', async (sellers, fresh) => {
  await store(sellers);
  await expect(prepareDemoDatabase(url, fresh)).rejects.toThrow(/DATABASE_URL/);
  expect(await storedSellers()).toHaveLength(sellers.length);
});
