import { expect, test } from '@test/support/fixtures';
import { button, expectOnServer, expectVerdict, scanCard } from '@test/support/reservations';

test('Valid QR', async ({ page, shop, open, camera }) => {
  const slot = await shop.addSlot({ startsInMinutes: -10 });
  const offer = await shop.addOffer({ name: 'Potatoes', unit: 'kg', priceRappen: 325 });
  const reservation = await shop.reserve({ slot, offer, quantity: 0.7, status: 'confirmed' });
  await shop.reserve({ slot, status: 'ready' });
  await open('/scan');
  await expect(page.getByText('0 of 2 collected')).toBeVisible();

  await camera.show(reservation.qrToken);
  await expectVerdict(page, 'green', 'Valid');
  await expect(scanCard(page)).toContainText(/Käthi Müller.*Potatoes.*0\.7 kg.*To pay now.*CHF\s2\.30/);
  await expect(scanCard(page)).not.toContainText('another day');
  camera.clear();
  await button(page, 'Confirm hand-over').click();

  await expect(page.getByText('1 of 2 collected')).toBeVisible();
  await expectOnServer(shop, reservation, 'collected');
  const { history } = await shop.reservation(reservation);
  expect(history.at(-1)).toMatchObject({ from: 'confirmed', to: 'collected', by: 'seller' });

  await page.getByRole('button', { name: 'Handed over to Käthi Müller' }).click();
  await expect(page.getByRole('listitem')).toContainText([
    'Handed over by you',
    'Confirmed by you',
    'Reserved by the customer',
  ]);
  await expect(page.locator('video'), 'the camera is off while out of view').toHaveCount(0);
});
