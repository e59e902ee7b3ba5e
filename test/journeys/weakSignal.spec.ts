import { expect, test } from '@test/support/fixtures';
import { offlineBanner, skipToNextPoll, takeStep } from '@test/support/offline';
import { rowOf } from '@test/support/reservations';

test.beforeEach(({ page }) => page.clock.install());

const TROUBLES = {
  lost_answer: 'an answer lost after the server acted',
  timeout: 'a backend that accepts connections and never answers',
  wifi_login: 'a Wi-Fi login page that answers 200',
};

test('a hand-over arrives once through every kind of weak signal', async ({ page, shop, open, switches }) => {
  const reservations = await shop.reserveMany(3, { status: 'ready' });
  await open('/reservations');

  for (const [fault, trouble] of Object.entries(TROUBLES)) {
    await test.step(trouble, async () => {
      const reservation = reservations.pop();
      const row = rowOf(page, reservation.code);
      await row.waitFor();
      switches.set({ fault });
      await Promise.all([page.waitForRequest(/transition/), takeStep(page, reservation, 'Mark collected')]);
      await skipToNextPoll(page);
      await expect(offlineBanner(page)).toContainText('1 to sync');
      await expect(row).toContainText(/collected.*to sync/);

      switches.reset();
      await expect(async () => {
        await skipToNextPoll(page);
        await expect(row).not.toContainText('to sync', { timeout: 2000 });
      }).toPass();
      await expect(page.getByRole('button', { name: /Offline|notice/ })).toBeHidden();
      const { history } = await shop.reservation(reservation);
      expect(history.map(({ to }) => to)).toEqual(['pending', 'confirmed', 'ready', 'collected']);
    });
  }
});

test('cancelling shows in stock and booked at once and only once, online and offline', async ({
  page,
  shop,
  open,
  switches,
}) => {
  const offer = await shop.addOffer({ stock: 9 });
  await shop.addSlot({ capacity: 10 });
  const [online, offline] = await shop.reserveMany(2, { status: 'confirmed', quantity: 2 });

  async function cancel(reservation) {
    await page.getByRole('tab', { name: 'Reservations' }).click();
    await rowOf(page, reservation.code).getByText(reservation.customerName).click();
    await page.getByRole('button', { name: 'Cancel', exact: true }).click();
    await page.getByRole('radio', { name: 'Bad weather' }).click();
    await page.getByRole('button', { name: 'Cancel reservation' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  async function expectOnScreen(stock: number, booked: number) {
    await page.getByRole('tab', { name: 'Offers' }).click();
    await expect(page.getByText(`${stock} in stock`)).toBeVisible();
    await page.getByRole('tab', { name: 'Slots' }).click();
    await expect(page.getByRole('button', { name: `${booked} / 10` })).toBeVisible();
  }

  await open('/offers');
  await expectOnScreen(5, 2);
  await cancel(online);
  await expectOnScreen(7, 1);

  switches.set({ fault: 'offline' });
  await cancel(offline);
  await expectOnScreen(9, 0);
  await expect(offlineBanner(page)).toContainText('1 to sync');
  expect((await shop.offer(offer)).stock).toBe(7);

  switches.reset();
  await skipToNextPoll(page);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain('/queue/');
  await expectOnScreen(9, 0);
  expect((await shop.offer(offer)).stock).toBe(9);
});
