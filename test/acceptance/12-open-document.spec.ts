import { readFile } from 'node:fs/promises';

import { expect, test } from '@test/support/fixtures';

test('Open document', async ({ page, shop, open }) => {
  const statement = await shop.addDocument({ periodStart: '2026-11-01', periodEnd: '2026-11-30' });
  await open('/');
  await page.getByRole('button', { name: 'Documents' }).click();

  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: /^Statement, 01\.–30\.11\. CHF\s4’218\.35/ }).click();
  const viewer = await opening;
  await expect(viewer).toHaveURL(new RegExp(`/api/documents/${statement.id}/file`));
  expect(await viewer.evaluate(() => document.contentType)).toBe('application/pdf');
  await viewer.close();

  const sharing = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share: Statement' }).click();
  const shared = await sharing;
  expect(shared.suggestedFilename()).toBe('2026-11_Statement_Hof-Sonnhalde_CHF4218.35.pdf');
  expect(await readFile(await shared.path())).toEqual(
    await (await page.request.get(statement.fileUrl)).body(),
  );
});
