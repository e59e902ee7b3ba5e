import { cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@test/support/fixtures';
import { serviceWorkerInstalled } from '@test/support/offline';

import { filesUnder } from '../../scripts/files';
import { addServiceWorker } from '../../scripts/serviceWorker';
import { DEMO_WEB } from '../../scripts/webBuild';

test.use({
  serviceWorkers: 'allow',
  serverOptions: async ({ browserName }, provide) => {
    const webRoot = await mkdtemp(path.join(tmpdir(), `gerla-${browserName}-`));
    await cp(DEMO_WEB, webRoot, { recursive: true });
    await provide({ webRoot });
    await rm(webRoot, { recursive: true });
  },
});

/** A release with a marked page, in which the Slots screen has another chunk and the old one is gone. */
async function release(webRoot: string) {
  await rm(path.join(webRoot, 'sw.js'));
  const files = filesUnder(webRoot).filter((file) => /\.(js|html)$/.test(file));
  const changed = files.filter((file) => /^(slots|entry)-/.test(path.basename(file)));
  const hashes = new RegExp(changed.map((file) => /([0-9a-f]{32})\.js$/.exec(file)[1]).join('|'), 'g');
  const rehash = (text: string) => text.replace(hashes, (hash) => [...hash].reverse().join(''));
  for (const file of files) {
    await writeFile(
      file,
      rehash(await readFile(file, 'utf8')).replace('<div id="root"', '$& data-release="2"'),
    );
    await rename(file, rehash(file));
  }
  await addServiceWorker(webRoot);
}

test('a new release leaves a page in use whole, and takes over at the next start', async ({
  page,
  open,
  serverOptions,
}) => {
  await open('/');
  await serviceWorkerInstalled(page);
  await page.getByRole('tab', { name: 'Reservations' }).click();

  await release(serverOptions.webRoot);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await page.getByRole('tab', { name: 'Slots' }).click();
  await expect(page.getByText('No upcoming slots')).toBeVisible();
  await expect(page.locator('#root')).not.toHaveAttribute('data-release');

  await page.reload();
  await expect(page.locator('#root')).toHaveAttribute('data-release', '2');
  await expect(page.getByText('No upcoming slots')).toBeVisible();
});
