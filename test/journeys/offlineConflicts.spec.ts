import { expect, test } from '@test/support/fixtures';
import { offlineBanner, skipToNextPoll, takeStep } from '@test/support/offline';
import { expectAccessibleInBothThemes, rowOf } from '@test/support/reservations';

test.beforeEach(({ page }) => page.clock.install());

test('goods handed over while the customer cancelled get a notice that lasts until it is dismissed', async ({
  page,
  shop,
  open,
  switches,
}) => {
  const reservation = await shop.reserve({ status: 'confirmed', quantity: 2, customerName: 'Käthi Müller' });
  await open('/reservations');
  await rowOf(page, reservation.code).waitFor();
  switches.set({ fault: 'offline' });
  for (const step of ['Mark ready', 'Mark collected']) await takeStep(page, reservation, step);
  await shop.customerCancels(reservation);

  await offlineBanner(page).click();
  await expect(page.getByRole('button', { name: /Käthi Müller.*Handed over · .*\d\d:\d\d/ })).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await page.getByRole('button', { name: 'Try now' }).click();
  await expect(page.getByText('Still no connection')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await rowOf(page, reservation.code).waitFor();
  switches.reset();
  await skipToNextPoll(page);
  await expect(page.getByText('Goods went out · Käthi Müller')).toBeVisible();

  await page.reload();
  await expect(rowOf(page, reservation.code)).toContainText('cancelled');
  await page.getByRole('button', { name: '1 notice · Goods went out' }).click();
  const notice = page.getByRole('group', { name: 'Goods went out' });
  await expect(notice).toContainText('You handed over this reservation. The customer had cancelled it');
  await expect(notice).toContainText(/CHF\s15\.20/);
  await expect(notice.getByRole('button', { name: 'Call Käthi Müller' })).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await notice.getByRole('button', { name: 'Got it' }).click();
  await expect(notice).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(rowOf(page, reservation.code)).toBeVisible();
  await expect(page.getByRole('button', { name: /notice/ })).toBeHidden();
});

test('a helper’s confirmations share one harmless notice, and the steps behind them go through', async ({
  page,
  shop,
  open,
  switches,
}) => {
  const [first, second] = await shop.reserveMany(2);
  await open('/reservations');
  await rowOf(page, first.code).waitFor();
  switches.set({ fault: 'offline' });
  await takeStep(page, second, 'Confirm');
  for (const step of ['Confirm', 'Mark ready', 'Mark collected']) await takeStep(page, first, step);
  await expect(offlineBanner(page)).toContainText('4 to sync');
  for (const reservation of [first, second]) await shop.move(reservation, 'confirmed');

  switches.reset();
  await skipToNextPoll(page);
  await page.getByRole('button', { name: '1 notice · Already done' }).click();
  await expect(page.getByRole('group', { name: 'Already done' })).toContainText('these 2 reservations');
  const { history } = await shop.reservation(first);
  expect(history.map(({ to }) => to)).toEqual(['pending', 'confirmed', 'ready', 'collected']);
});

test('an action that cannot be read, and one that cannot be stored, are both reported', async ({
  page,
  shop,
  open,
}) => {
  const reservation = await shop.reserve();
  await open('/api/health');
  await page.evaluate((id) => localStorage.setItem(`gerla/${id}/queue/damaged`, '{"vers'), shop.seller.id);
  await page.goto('/reservations');
  await page.getByRole('button', { name: /1 notice/ }).click();
  await expect(page.getByText('1 action on this phone is damaged')).toBeVisible();
  await page.getByRole('button', { name: 'Got it' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await rowOf(page, reservation.code).getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByText('Not saved: this phone could not store it.')).toBeVisible();
  await expect(rowOf(page, reservation.code)).toContainText('pending');
});
