import { millisecondsInMinute } from 'date-fns/constants';

import { button, chooseFromMenu, MARKET_OPENS, SATURDAY_MORNING, typeHours } from '@test/slots/slotScreens';
import { expect, test } from '@test/support/fixtures';
import { expectAccessibleInBothThemes } from '@test/support/reservations';

test.use({ timezoneId: 'Pacific/Auckland' });

test('today rolls over at Zurich’s midnight, and a slot at 00:30 belongs to the new day', async ({
  page,
  shop,
  open,
  time,
}) => {
  await time.set('2027-03-12T23:55:00+01:00');
  const slot = await shop.addSlot({ startsAt: '2027-03-13T00:30:00+01:00' });
  const [pending, ready] = await shop.reserveMany(2, (index) => ({ status: index ? 'ready' : 'pending' }));
  await shop.reserve({ slot: await shop.addSlot(), status: 'ready' });
  await shop.editSlot(slot, { state: 'closed' });
  await open('/');

  await expect(button(page, /^Next pick-up · Tomorrow/)).toContainText('00:30–02:30');
  await expect(button(page, '0 ready today')).toBeVisible();
  await button(page, /^1 pending for later days/).click();
  await expect(page.getByRole('article')).toContainText([pending.customerName]);
  await page.getByRole('tab', { name: 'Dashboard' }).click();

  await time.advance(6 * millisecondsInMinute);
  await expect(page.getByText('Saturday, 13.03.2027')).toBeVisible();
  await expect(button(page, /pending for later days/)).toBeHidden();
  await button(page, '1 ready today').click();
  await expect(page.getByRole('article')).toContainText(ready.customerName);
});

test('the Dashboard and the slot screens are accessible in both themes', async ({
  page,
  shop,
  open,
  time,
}) => {
  await time.set(SATURDAY_MORNING);
  await shop.addSlots({ startsAt: MARKET_OPENS, repeatWeeks: 2, note: 'By the fountain' });
  for (const status of ['pending', 'confirmed', 'ready', 'collected', 'cancelled'])
    await shop.reserve({ status });
  async function inspect(sight) {
    await expect(sight).toBeVisible();
    await expectAccessibleInBothThemes(page);
  }

  await open('/');
  await inspect(button(page, '1 pending today'));
  await page.getByRole('tab', { name: 'Slots' }).click();
  await inspect(button(page, /^Sat 13.03.2027/));
  await button(page, /^Sat 13.03.2027/).click();
  await inspect(button(page, 'Confirm all'));
  await page.getByRole('radio', { name: 'To pack' }).click();
  await inspect(button(page, 'Print packing list'));
  await page.getByRole('radio', { name: 'Takings' }).click();
  await inspect(button(page, 'Export CSV'));
  await chooseFromMenu(page, 'Delete slot');
  await inspect(button(page, 'Close it instead'));

  await page.goto('/slots/new');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await typeHours(page, '25:00', '');
  await button(page, 'Save').click();
  await inspect(page.getByText('There is no such time of day.'));
});
