import { expect, test } from '@test/support/fixtures';
import { offlineBanner, takeStep } from '@test/support/offline';
import { expectAccessibleInBothThemes, rowOf } from '@test/support/reservations';
import { submitSignIn } from '@test/support/signIn';

let reservation;

test.beforeEach(async ({ page, shop, open, switches }) => {
  reservation = await shop.reserve({ status: 'confirmed' });
  await open('/reservations');
  await rowOf(page, reservation.code).waitFor();
  switches.set({ fault: 'offline' });
  for (const step of ['Mark ready', 'Mark collected']) await takeStep(page, reservation, step);
  await expect(offlineBanner(page)).toContainText('2 to sync');
});

const statusAt = async (shop) => (await shop.reservation(reservation)).status;

test('a sign-in that expires mid-queue keeps the rest for the seller’s return', async ({
  page,
  shop,
  switches,
}) => {
  let expired = false;
  await page.route(/transition/, async (route) => {
    if (!expired && route.request().postDataJSON().to === 'collected') {
      expired = true;
      await shop.endSignIns();
    }
    await route.continue();
  });
  switches.reset();

  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  await expect(page.getByText('1 action is waiting on this phone')).toBeVisible();
  expect(await statusAt(shop)).toBe('ready');
  await submitSignIn(page, shop);
  await expect(rowOf(page, reservation.code)).toContainText('collected');
  await expect.poll(() => statusAt(shop)).toBe('collected');
});

test('a second seller on the same phone neither sees nor sends what waits', async ({
  page,
  shop,
  marketplace,
  switches,
}) => {
  const neighbour = await marketplace.addSeller({ shopName: 'Ferme du Jorat' });
  async function signOut() {
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  }

  await signOut();
  await expect(page.getByRole('dialog')).toContainText('2 actions not sent yet');
  await expectAccessibleInBothThemes(page);
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByText('2 actions are waiting on this phone')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(reservation.customerName);

  switches.reset();
  await submitSignIn(page, neighbour);
  await page.getByRole('tab', { name: 'Reservations' }).click();
  await expect(page.getByText('No reservations yet')).toBeVisible();
  await signOut();
  expect(await statusAt(shop)).toBe('confirmed');

  await submitSignIn(page, shop);
  await expect.poll(() => statusAt(shop)).toBe('collected');
});

test('of two tabs one works, and the queue moves with "Use here"', async ({
  page,
  context,
  shop,
  switches,
}) => {
  const second = await context.newPage();
  await second.goto('/reservations');
  await expect(second.getByText('Gerla is open in another tab')).toBeVisible();
  await expectAccessibleInBothThemes(second);

  await second.getByRole('button', { name: 'Use here' }).click();
  await expect(rowOf(second, reservation.code)).toContainText(/collected.*to sync/);
  await expect(page.getByText('Gerla is open in another tab')).toBeVisible();

  await second.close();
  switches.reset();
  await expect(page.getByRole('heading', { name: shop.seller.shopName })).toBeVisible();
  await expect.poll(() => statusAt(shop)).toBe('collected');
});
