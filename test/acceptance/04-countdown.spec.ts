import { millisecondsInMinute } from 'date-fns/constants';

import { MARKET_OPENS, SATURDAY_MORNING } from '@test/slots/slotScreens';
import { expect, test } from '@test/support/fixtures';

test('Countdown', async ({ page, shop, open, time, watchdog }) => {
  await time.set(SATURDAY_MORNING);
  await shop.addSlot({ startsAt: MARKET_OPENS });
  await open('/');
  const countdown = page.getByRole('timer');
  await expect(countdown).toHaveText('opens in 1 h 30 min');

  await time.advance(millisecondsInMinute);
  await expect(countdown).toHaveText('opens in 1 h 29 min');

  // The access token runs out on the way.
  watchdog.allow(/status of 401/);
  await time.advance(40 * millisecondsInMinute);
  await expect(countdown).toHaveText(/^opens in 48 min \d+ s$/);
  await expect(countdown).not.toHaveText(await countdown.innerText());
});
