import { expect, test } from '@test/support/fixtures';
import { offlineBanner, takeStep } from '@test/support/offline';
import { rowOf } from '@test/support/reservations';

test('Offline queue', async ({ page, context, shop, open, watchdog }) => {
  watchdog.allowFailedRequests();
  const reservation = await shop.reserve({ status: 'confirmed' });
  const row = rowOf(page, reservation.code);
  await open('/reservations');
  await row.waitFor();

  await context.setOffline(true);
  await takeStep(page, reservation, 'Mark ready');
  await expect(row).toContainText(/ready.*to sync/);
  await expect(offlineBanner(page)).toHaveText(/Offline · as of .*\d\d:\d\d · 1 to sync/);
  expect((await shop.reservation(reservation)).status).toBe('confirmed');

  await row.getByText(reservation.code).click();
  await page.getByRole('heading', { name: reservation.code }).waitFor();
  await expect(page.getByRole('main').getByText('to sync', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await context.setOffline(false);
  await expect.poll(async () => (await shop.reservation(reservation)).status).toBe('ready');
  await expect(offlineBanner(page)).toBeHidden();
  await expect(row).not.toContainText('to sync');
});
