import { millisecondsInHour, minutesInDay } from 'date-fns/constants';

import series from '@test/cases/weekly-slots.json';
import {
  button,
  chooseDay,
  chooseFromMenu,
  field,
  MARKET_OPENS,
  SATURDAY_MORNING,
  typeHours,
} from '@test/slots/slotScreens';
import { expect, test } from '@test/support/fixtures';

test.use({ timezoneId: 'America/Los_Angeles' });
test.beforeEach(({ time }) => time.set(SATURDAY_MORNING));

test('a new seller plans a weekly series across the clock change, and a lost answer makes no duplicate', async ({
  page,
  shop,
  open,
  switches,
}) => {
  await open('/');
  await button(page, 'New slot').click();
  await expect(field(page, 'Location')).toHaveValue('Bundesplatz, Bern');

  await chooseDay(page, '28 March 2027');
  await typeHours(page, '230', '11 h');
  await button(page, 'Save').click();
  await expect(field(page, 'Start time')).toHaveAccessibleDescription(/clocks go forward that night/);
  await chooseDay(page, '20 March 2027');
  await expect(field(page, 'Start time')).toHaveAccessibleDescription('');

  await field(page, 'Start time').fill('9');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await button(page, 'Decrease Number of weeks').click();
  await expect(page.getByRole('listitem')).toHaveText(['Sat 20.03.2027', 'Sat 27.03.2027', 'Sat 03.04.2027']);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  switches.set({ fault: 'lost_answer', only: '/slots', times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByText('Your entries are still here')).toBeVisible();
  await button(page, 'Save').click();

  await expect(button(page, /^Next pick-up · Sat 20.03.2027/)).toContainText('09:00–11:00');
  expect((await shop.slots()).map(({ startsAt, endsAt }) => [startsAt, endsAt])).toEqual(series[0].slots);
});

test('moving a slot says whom it affects, and keeps what another phone changed', async ({
  page,
  shop,
  open,
  watchdog,
}) => {
  watchdog.allowFailedRequests();
  const slot = await shop.addSlot({ startsAt: MARKET_OPENS });
  await shop.reserveMany(4, (index) => ({ status: index === 0 ? 'cancelled' : 'confirmed' }));
  await open(`/slots/${slot.id}`);
  await button(page, 'Edit slot').click();

  await field(page, 'Capacity').fill('2');
  await button(page, 'Save').click();
  await expect(page.getByText('3 places are already booked')).toBeVisible();

  await shop.editSlot(slot, { note: 'By the fountain' });
  await field(page, 'Capacity').fill('30');
  await typeHours(page, '14h30', '16.00');
  await button(page, 'Save').click();
  await button(page.getByRole('dialog', { name: 'This affects 3 customers' }), 'Move slot').click();

  await expect(page.getByText('14:30–16:00', { exact: true })).toBeVisible();
  expect(await shop.slot(slot)).toMatchObject({
    startsAt: '2027-03-13T13:30:00.000Z',
    capacity: 30,
    note: 'By the fountain',
  });
});

test('part of a series is deleted, or closed where it has reservations', async ({ page, shop, open }) => {
  const saturdays = await shop.addSlots({ startsAt: MARKET_OPENS, repeatWeeks: 5 });
  await shop.reserve({ slot: saturdays[2] });
  const states = async () => (await shop.slots()).map(({ state }) => state).join(' ');
  await open('/slots');

  await button(page, /^Sat 03.04.2027/).click();
  await button(page, 'Edit slot').click();
  await field(page, 'Capacity').fill('7');
  await chooseFromMenu(page, 'Delete slot');
  await page.getByRole('radio', { name: 'This and the following' }).click();
  await button(page, 'Delete 2 slots').click();
  await expect(page.getByRole('switch')).toHaveCount(3);

  await button(page, /^Sat 20.03.2027/).click();
  await chooseFromMenu(page, 'Delete slot');
  await page.getByRole('radio', { name: 'This and the following' }).click();
  await expect(page.getByRole('dialog')).toContainText('Sat 27.03.2027, 09:00–11:00 has reservations');
  await button(page, 'Close 2 slots instead').click();
  await expect.poll(states).toBe('open closed closed');

  await chooseFromMenu(page, 'Open this and the following');
  await expect.poll(states).toBe('open open open');
});

test('a slot opened offline that has since ended stays closed, and the seller is told', async ({
  page,
  shop,
  open,
  time,
  switches,
}) => {
  const slot = await shop.addSlot({ startsAt: MARKET_OPENS });
  await shop.editSlot(slot, { state: 'closed' });
  await open('/slots');
  await expect(page.getByRole('switch')).not.toBeChecked();

  switches.set({ fault: 'offline' });
  await page.getByRole('switch').click();
  await expect(button(page, /500 open/)).toContainText('to sync');

  await time.advance(4 * millisecondsInHour);
  await expect(page.getByText('No upcoming slots')).toBeVisible();
  switches.reset();
  await page.goto('/sync');

  await expect(page.getByText('The pick-up time was already over').first()).toBeVisible();
  expect(await shop.slot(slot)).toMatchObject({ state: 'closed' });
});

test('slots from before the cache come from the server, with their reservations', async ({
  page,
  shop,
  open,
  switches,
}) => {
  const daysAgo = (days) => shop.addSlot({ startsInMinutes: -days * minutesInDay });
  await shop.reserve({ slot: await daysAgo(700), status: 'ready' });
  await daysAgo(30);
  await daysAgo(7);
  await open('/slots');
  await expect(page.getByText('No upcoming slots')).toBeVisible();
  const cards = button(page, /500 closed/);

  switches.set({ fault: 'offline' });
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(page.getByText('Older slots could not be loaded')).toBeVisible();
  await expect(cards).toHaveCount(1);

  switches.reset();
  await button(page, 'Try again').click();
  await button(page, 'Show older slots').click();
  await expect(cards).toHaveCount(3);

  await button(page, /^Sat 12.04.2025/).click();
  await button(page, 'Mark all no-show').click();
  await button(page, 'Confirm no-show').click();
  await expect.poll(shop.reservations).toMatchObject([{ status: 'no_show' }]);
  await page.getByRole('radio', { name: 'Takings' }).click();
  await expect(page.getByRole('group', { name: 'No-shows' })).toContainText('CHF 7.60');
});
