import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { createClock } from '../../dev/clock';
import { createMarketplace } from '../../dev/marketplace/marketplace';
import { version } from '../../package.json';
import { filesUnder } from '../../scripts/files';
import { RELEASE } from '../../scripts/releaseBuild';
import { npm } from '../../scripts/run';
import { serveRelease } from '../../scripts/serveRelease';

const namesUnder = (folder: string) => filesUnder(folder).map((file) => path.relative(folder, file));

describe('the tarball, installed outside the checkout', () => {
  const home = mkdtempSync(path.join(tmpdir(), 'gerla-package-'));
  const installed = (name: string) => path.join(home, 'node_modules', name);

  before(async () => {
    await npm(['pack', '--loglevel=warn', '--pack-destination', home]);
    await npm(['install', '--prefix', home, path.join(home, `gerla-${version}.tgz`)]);
  });
  after(() => rmSync(home, { recursive: true }));

  test('brings the whole release, and neither sources nor the app’s libraries', () => {
    const brought = readdirSync(installed('gerla')).filter((name) => !/^(README|LICENSE)/.test(name));
    assert.deepEqual(brought, ['dist', 'package.json']);
    assert.deepEqual(namesUnder(installed('gerla/dist')), namesUnder(RELEASE));
    assert.deepEqual(['expo', 'react', 'react-native', 'tsx'].map(installed).filter(existsSync), []);
  });

  test('gives the gerla command', () => {
    assert.match(execFileSync(installed('.bin/gerla'), ['--help'], { encoding: 'utf8' }), /Usage: gerla/);
  });

  test('serves the web app, completes a hand-over and stops cleanly', async (t) => {
    const key = randomUUID();
    const settings = { GERLA_OPERATOR_KEY: key, DATABASE_URL: undefined };
    const { url, stop } = await serveRelease(installed('.bin/gerla'), home, settings);
    t.after(stop);
    const send = (route: string, init?: RequestInit) => fetch(url + route, init);

    const page = await (await send('/reservations')).text();
    const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, source]) => source);
    assert.notEqual(scripts.length, 0);
    for (const source of scripts) {
      const script = await send(source);
      assert.match(script.headers.get('Content-Type'), /javascript/);
      assert.match(script.headers.get('Content-Encoding'), /br|gzip/);
      assert.notEqual(await script.text(), '');
    }

    const marketplace = createMarketplace(send, key, createClock());
    assert.deepEqual((await marketplace.operator.get('/operator/sellers')).items, []);
    const shop = await marketplace.addSeller();
    const reservation = await shop.reserve({ status: 'confirmed' });
    const scan = async () => (await shop.api.post('/scan', { token: reservation.qrToken })).verdict;

    assert.equal(await scan(), 'valid');
    await shop.move(reservation, 'collected');
    assert.equal(await scan(), 'already_collected');
    assert.equal(await stop(), 0);
  });
});
