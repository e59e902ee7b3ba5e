import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@test/support/fixtures';
import { serviceWorkerInstalled } from '@test/support/offline';

import { filesUnder } from '../../scripts/files';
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

const renamed = (text: string) => text.replace(/-[0-9a-f]{8}(?=[0-9a-f]{24}\.js)/g, '-22222222');

/** A release with a marked page, in which every chunk has a new name and the old ones are gone. */
async function release(webRoot: string) {
  for (const file of filesUnder(webRoot).filter((name) => /\.(js|html)$/.test(name))) {
    const text = renamed(await readFile(file, 'utf8'))
      .replace('<div id="root"', '$& data-release="2"')
      .replace('"index.html",revision:"', '$&2');
    await rm(file);
    await writeFile(renamed(file), text);
  }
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
