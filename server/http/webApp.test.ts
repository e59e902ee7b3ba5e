import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { serverForFile } from '@test/server/testServer';

const folder = mkdtempSync(join(tmpdir(), 'gerla-web-'));
const webRoot = join(folder, 'web');
const BUNDLE = `/_expo/static/js/web/entry-${'a1'.repeat(16)}.js`;
const ROUTE_CHUNK = `/_expo/static/js/web/[id]-${'b2'.repeat(16)}.js`;
const ICON = `/assets/node_modules/@scope/icons/back.${'c3'.repeat(16)}@2x.png`;
const FILES = {
  '/index.html': '<title>Gerla</title>',
  '/sw.js': 'worker',
  '/manifest.webmanifest': '{}',
  [BUNDLE]: 'bundle',
  [`${BUNDLE}.br`]: brotliCompressSync('bundle'),
  [ROUTE_CHUNK]: 'chunk',
  [ICON]: 'icon',
  '/../gerla.db': 'private',
};
for (const [path, content] of Object.entries(FILES)) {
  mkdirSync(dirname(join(webRoot, path)), { recursive: true });
  writeFileSync(join(webRoot, path), content);
}

const server = serverForFile({ webRoot });
afterAll(() => rmSync(folder, { recursive: true }));

async function get(path, headers = {}) {
  const response = await fetch(server.url + path, { headers });
  return { status: response.status, text: await response.text(), ...Object.fromEntries(response.headers) };
}

test.each(['/', '/index.html', '/reservations/42?q=a.b'])(
  '%s is the app, under its security policy',
  async (path) => {
    expect(await get(path)).toMatchObject({
      text: FILES['/index.html'],
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
      'permissions-policy': expect.stringContaining('camera=(self)'),
    });
  },
);

test.each(['/sw.js', '/manifest.webmanifest'])('%s is checked on every use', async (path) => {
  expect(await get(path)).toMatchObject({ text: FILES[path], 'cache-control': 'no-cache' });
});

test.each([BUNDLE, ROUTE_CHUNK, ICON])('%s is cached for good', async (path) => {
  expect(await get(encodeURI(path))).toMatchObject({
    text: FILES[path],
    'cache-control': expect.stringContaining('immutable'),
  });
});

test('a precompressed file goes to browsers that take it', async () => {
  expect(await get(BUNDLE, { 'Accept-Encoding': 'gzip, br' })).toMatchObject({
    text: 'bundle',
    'content-encoding': 'br',
  });
});

test.each([BUNDLE.replace('entry', 'gone'), '/favicon.ico', '/..%2fgerla.db', '/%2e%2e/gerla.db', '/%00.js'])(
  '%s is not found, and that is not cached',
  async (path) => expect(await get(path)).toMatchObject({ status: 404, 'cache-control': 'no-cache' }),
);

test('an unknown API route is an error, not the app', async () => {
  expect(await get('/api/orders')).toMatchObject({ status: 404, 'content-type': 'application/json' });
});
