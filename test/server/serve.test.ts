import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { createClient, outcome } from './client';
import { gerlaForEachTest, serveShop, serveWithKey } from './installedGerla';
import { newSeller, OPERATOR_KEY } from './testShop';
import { until } from './until';

const gerla = gerlaForEachTest();

test('a new server has no account, and a second one on its port says which setting is in the way', async () => {
  const { url } = await serveWithKey(gerla);
  expect((await createClient(url).as(OPERATOR_KEY).get('/operator/sellers')).body.items).toEqual([]);
  expect(await gerla.run('serve', { PORT: new URL(url).port })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('PORT'),
  });
});

test.each([
  {
    PORT: '80a',
    DATABASE_URL: 'gerla:top-secret.db',
    GERLA_PROXY_HOPS: 'true',
    GERLA_LOG_LEVEL: 'loud',
    GERLA_OPERATOR_KEY: 'top-secret-ü',
  },
  { DATABASE_URL: 'file:no/such/folder.db' },
  { GERLA_PUSH_SENDER: './missing.mjs' },
])('%j stops the start with a line that names each setting', async (settings) => {
  const { code, stderr } = await gerla.run('serve', settings);
  const named = stderr
    .trim()
    .split('\n')
    .map((line) => /[A-Z_]{4,}/.exec(line)?.[0]);
  expect([code, named.sort()]).toEqual([1, Object.keys(settings).sort()]);
  expect(stderr).not.toContain('top-secret');
});

test('on SIGTERM a request under way is still answered, and the database is closed', async () => {
  const server = await serveWithKey(gerla);
  const headers = {
    Authorization: `Bearer ${OPERATOR_KEY}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const slow = request(`${server.url}/api/operator/sellers`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = server.stop();
  await until(() => server.output.stdout.includes('stopping'));
  const [response] = await once(slow.end(JSON.stringify(newSeller())), 'response');

  expect([response.resume().statusCode, (await stopped).code]).toEqual([201, 0]);
  expect(readdirSync(gerla.folder).sort()).toEqual(['gerla.db', 'gerla.js']);
});

test('GERLA_PUSH_SENDER plugs in a sender, which cannot keep the server from stopping', async () => {
  const sender = `setInterval(() => {}, 1000); export const send = ({ token, title }) => console.log(token, title);`;
  writeFileSync(join(gerla.folder, 'sender.mjs'), sender);
  const { server, shop, slot, offer } = await serveShop(gerla, { GERLA_PUSH_SENDER: 'sender.mjs' });
  await shop.phone.put('/me', { pushToken: 'own-phone' });

  expect(outcome(await shop.reserve(slot, offer))).toBe('201');
  expect(await server.stop()).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('own-phone New reservation'),
  });
});
