import { expectAccessible } from '@test/support/accessibility';
import { expect, test } from '@test/support/fixtures';
import { submitSignIn } from '@test/support/signIn';

test('a document survives an expired link and a bad network, opens offline, and goes with the sign-in', async ({
  page,
  shop,
  open,
  switches,
  server,
}) => {
  await open('/documents');
  await expect(page.getByRole('heading', { name: 'No documents yet' })).toBeVisible();

  await shop.addDocument({ periodStart: '2026-02-01', periodEnd: '2026-02-28' });
  await shop.addDocument({ type: 'invoice', periodStart: '2025-10-01', periodEnd: '2025-12-31' });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'February 2026' })).toBeVisible();
  await page.getByRole('radio', { name: '2025' }).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['October 2025 – December 2025']);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }

  const download = page.getByRole('button', { name: 'Download: Invoice, 01.10.–31.12.' });
  const share = page.getByRole('button', { name: 'Share: Invoice' });
  server.clock.advance(60 * 60_000);
  switches.set({ fault: 'wifi_login', only: '/file', latencyMs: 500 });
  await download.click();
  await expect(page.getByRole('progressbar', { name: 'Downloading' })).toBeVisible();
  await expect(page.getByText('The download did not finish')).toBeVisible();
  await expect(share).toBeHidden();
  switches.reset();
  await download.click();
  await expect(share).toBeVisible();

  switches.set({ fault: 'offline' });
  await page.reload();
  await page.getByRole('button', { name: /^Statement/ }).click();
  await expect(page.getByText('Downloading it needs a connection')).toBeVisible();
  await page.getByRole('radio', { name: '2025' }).click();
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: /^Invoice/ }).click();
  const viewer = await opening;
  await expect(viewer).toHaveURL(/^blob:/);
  expect(await viewer.evaluate(() => document.contentType)).toBe('application/pdf');
  await viewer.close();

  switches.reset();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, shop);
  await page.getByRole('button', { name: 'Documents' }).click();
  await page.getByRole('radio', { name: '2025' }).click();
  await expect(download).toBeVisible();
});
