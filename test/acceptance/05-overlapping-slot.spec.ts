import { button, chooseDay, field, SATURDAY_MORNING, typeHours } from '@test/slots/slotScreens';
import { expect, test } from '@test/support/fixtures';

test('Overlapping slot', async ({ page, shop, open, time, watchdog }) => {
  watchdog.allowFailedRequests();
  await time.set(SATURDAY_MORNING);
  await shop.addSlot({ startsAt: '2027-03-20T09:00:00+01:00' });
  await open('/slots');

  await button(page, 'New slot').click();
  await chooseDay(page, '20 March 2027');
  await typeHours(page, '10:00', '12:00');
  await button(page, 'Save').click();

  const refusal = page.getByRole('alert').filter({ hasText: 'overlaps' });
  await expect(refusal).toContainText('Sat 20.03.2027, 09:00–11:00');
  expect(await shop.slots()).toHaveLength(1);

  await field(page, 'Start time').fill('11');
  await expect(refusal).toBeHidden();
  await button(page, 'Save').click();
  await expect(button(page, /^Sat 20.03.2027 11:00–12:00/)).toBeVisible();
});
