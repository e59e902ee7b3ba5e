import { expect, test } from '@test/support/fixtures';
import { button, expectOnServer } from '@test/support/reservations';

test('Cancel reservation', async ({ page, shop, open }) => {
  const offer = await shop.addOffer({ stock: 7 });
  const slot = await shop.addSlot({ capacity: 20 });
  const reservation = await shop.reserve({ slot, offer, quantity: 2, status: 'confirmed' });
  expect(await shop.offer(offer)).toMatchObject({ stock: 5 });
  expect(await shop.slot(slot)).toMatchObject({ booked: 1 });

  await open(`/reservations/${reservation.id}`);
  await button(page, 'Cancel').click();
  await button(page, 'Cancel reservation').click();
  await expect(page.getByText('Choose or write a reason.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill(' The oven broke ');
  await button(page, 'Cancel reservation').click();

  await expect(page.getByRole('listitem').first()).toContainText(/Cancelled by you.*The oven broke/);
  await expectOnServer(shop, reservation, 'cancelled');
  expect((await shop.reservation(reservation)).history.at(-1)).toMatchObject({ reason: 'The oven broke' });
  expect(await shop.offer(offer)).toMatchObject({ stock: 7 });
  expect(await shop.slot(slot)).toMatchObject({ booked: 0 });
});
