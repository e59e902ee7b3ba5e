import { zurichTime } from '@domain/zurichTime';
import { expectAccessible } from '@test/support/accessibility';
import { expect, test } from '@test/support/fixtures';

test('settings changed without signal reach the server later', async ({ page, shop, open, switches }) => {
  await open('/settings');
  await expect(page.getByText(shop.email)).toBeVisible();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(3);
  await expect(page.getByText('only while Gerla is open')).toBeVisible();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }

  switches.set({ fault: 'offline' });
  await page.getByRole('switch', { name: 'Cancelled reservation' }).press('Space');
  await page.getByRole('button', { name: 'Default location' }).click();
  const location = page.getByRole('textbox', { name: 'Location' });
  await location.fill('x'.repeat(121));
  await location.press('Enter');
  await expect(page.getByText('Use at most 120 characters.')).toBeVisible();
  await expectAccessible(page);
  await location.fill(' Münsterplatz, Bern ');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Default location Münsterplatz, Bern' })).toBeVisible();

  await page.getByRole('button', { name: 'Sync', exact: true }).click();
  await expect(page).toHaveURL('/sync');
  switches.reset();
  await page.reload();
  await expect
    .poll(() => shop.api.get('/me'))
    .toMatchObject({
      defaultLocation: 'Münsterplatz, Bern',
      notifyCancelledReservation: false,
      notifyNewReservation: true,
    });
});

test('toasts tell of reservations and of the next pick-up, and open their records', async ({
  page,
  shop,
  open,
  time,
}) => {
  const nextPoll = () => time.advance(10_000);
  async function tapToast(name: string) {
    const toast = page.getByRole('status').getByRole('button', { name });
    await expect(async () => {
      await nextPoll();
      await toast.click({ timeout: 3000 });
    }).toPass({ timeout: 20_000 });
  }
  await time.set(Date.now());
  const slot = await shop.addSlot({ startsInMinutes: 40 });
  await open('/');
  await expect(page.getByText('opens in').first()).toBeVisible();

  const reservation = await shop.reserve({ customerName: 'Käthi Müller' });
  await tapToast('New reservation from Käthi Müller');
  await expect(page).toHaveURL(`/reservations/${reservation.id}`);

  await time.advance(10 * 60_000);
  await page
    .getByRole('button', { name: `Pick-up opens at ${zurichTime(slot.startsAt)} · Bundesplatz` })
    .click();
  await expect(page).toHaveURL(`/slots/${slot.id}`);
});
