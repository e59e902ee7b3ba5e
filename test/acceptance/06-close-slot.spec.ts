import { button } from '@test/slots/slotScreens';
import { expect, test } from '@test/support/fixtures';

test('Close slot', async ({ page, shop, open }) => {
  const slot = await shop.addSlot({ capacity: 20 });
  const reservations = await shop.reserveMany(3, { status: 'confirmed' });
  await open('/slots');

  await page.getByRole('switch', { checked: true }).click();

  await expect.poll(() => shop.slot(slot)).toMatchObject({ state: 'closed', booked: 3 });
  await button(page, /3 \/ 20 closed/).click();
  await expect(page.getByRole('heading', { name: 'confirmed · 3' })).toBeVisible();
  for (const reservation of reservations) {
    await expect(page.getByRole('button', { name: `${reservation.customerName} CHF` })).toBeVisible();
    expect(await shop.reservation(reservation)).toEqual(reservation);
  }
});
