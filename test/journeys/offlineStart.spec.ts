import sharp from 'sharp';

import { expect, test } from '@test/support/fixtures';
import { offlineBanner, serviceWorkerInstalled } from '@test/support/offline';
import { rowOf } from '@test/support/reservations';

test.use({ serviceWorkers: 'allow' });

test('without a network the app starts, searches, scans, and refuses the same code a second time', async ({
  page,
  context,
  shop,
  open,
  camera,
  switches,
}) => {
  const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'orange' } });
  await shop.addPhoto(await shop.addOffer(), await picture.jpeg().toBuffer());
  const kaethi = await shop.reserve({ status: 'ready', customerName: 'Käthi Müller' });
  const luca = await shop.reserve({ customerName: 'Luca D’Angelo' });
  const thumbnailWidth = () =>
    page
      .locator('img[src$="thumbnail.jpg"]')
      .first()
      .evaluate((img) => img.naturalWidth);
  await open('/');
  await serviceWorkerInstalled(page);
  await page.getByRole('tab', { name: 'Offers' }).click();
  await expect.poll(thumbnailWidth).toBeGreaterThan(0);

  const devtools = await context.newCDPSession(page);
  expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);
  await devtools.send('Network.clearBrowserCache');
  await context.setOffline(true);
  switches.set({ fault: 'offline' });

  await page.reload();
  await expect(offlineBanner(page)).toBeVisible();
  await expect.poll(thumbnailWidth).toBeGreaterThan(0);
  const fonts = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).family)),
  );
  expect(fonts).toContain('Outfit_700Bold');

  await page.getByRole('tab', { name: 'Reservations' }).click();
  await page.getByRole('radio', { name: /^Pending/ }).click();
  await expect(page.getByRole('article')).toHaveText([new RegExp(luca.code)]);
  await page.getByRole('radio', { name: /^All/ }).click();
  await page.getByPlaceholder('Code or name').fill('mueller');
  await expect(page.getByRole('article')).toHaveText([new RegExp(kaethi.code)]);
  await rowOf(page, kaethi.code).getByText('Käthi Müller').click();
  await expect(page.getByRole('heading', { name: kaethi.code })).toBeVisible();

  await camera.show(kaethi.qrToken);
  await page.goto('/scan');
  await expect(page.getByText('Not checked online')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm hand-over' }).click();
  await expect(page.getByText('to sync', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Already collected' })).toBeVisible();

  switches.reset();
  await context.setOffline(false);
  await expect.poll(async () => (await shop.reservation(kaethi)).status).toBe('collected');

  const cached = await page.evaluate(async () => {
    const requests = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(requests)).flat().map(({ url }) => url);
  });
  expect(cached.filter((url) => url.includes('/api/'))).toEqual([expect.stringMatching(/thumbnail\.jpg$/)]);
  expect(await (await page.goto('/api/health')).json()).toEqual({ status: 'ok' });
});
