import { readFile } from 'node:fs/promises';

import { millisecondsInHour } from 'date-fns/constants';
import countBy from 'lodash/countBy';

import { button, chooseFromMenu, MARKET_OPENS, SATURDAY_MORNING } from '@test/slots/slotScreens';
import { expect, test } from '@test/support/fixtures';

test.beforeEach(({ time }) => time.set(SATURDAY_MORNING));

test('a whole market day, from 120 pending reservations to the till', async ({
  page,
  shop,
  open,
  time,
  switches,
}) => {
  await shop.addSlot({ startsAt: MARKET_OPENS });
  const offer = await shop.addOffer({ name: 'Potatoes', priceRappen: 325, unit: 'kg' });
  // Each comes to CHF 2.275, and so to CHF 2.30. Every fourth is paid online.
  const early = ['<b>Bea</b>', '=1+1', 'Absent, paid', 'Absent, unpaid'];
  const reservations = await shop.reserveMany(120, (index) => ({
    offer,
    quantity: 0.7,
    customerName: early[index] ?? `Customer ${index}`,
    paymentState: index % 4 === 2 ? 'paid' : 'on_pickup',
  }));
  const onServer = async () => countBy(await shop.reservations(), 'status');
  const sum = (name) => page.getByRole('group', { name });
  await open('/');

  await test.step('the packing list adds up, and prints names as text', async () => {
    await expect(button(page, '120 pending today')).toBeVisible();
    await button(page, /^120 still to pack\s*CHF\s207.00 to take/).click();
    await expect(sum('Potatoes')).toContainText('84 kg');

    await page.evaluate(() => {
      const keepOpen = ({ target }) => {
        if (target.contentWindow) target.contentWindow.print = () => (target.dataset.printed = 'yes');
      };
      document.addEventListener('load', keepOpen, true);
    });
    await button(page, 'Print packing list').click();
    const printed = page.frameLocator('iframe[data-printed]');
    await expect(printed.locator('tr')).toHaveCount(1 + 120);
    await expect(printed.locator('body')).toContainText('<b>Bea</b>');
    await button(page, 'Back').click();
  });

  await test.step('three taps from the Dashboard make all of them ready', async () => {
    await button(page, /^Next pick-up/).click();
    await button(page, 'Confirm all').dblclick();
    await expect(page.getByRole('heading', { name: 'confirmed · 120' })).toBeVisible();
    await button(page, 'Mark all ready').click();
    await expect(page.getByRole('heading', { name: 'ready · 120' })).toBeVisible();
    await expect(button(page, 'Mark all no-show')).toBeHidden();

    await time.advance(2 * millisecondsInHour);
    await expect(page.getByRole('timer')).toHaveText('ongoing');
    await expect.poll(onServer, { timeout: 90_000 }).toEqual({ ready: 120 });
  });

  await test.step('two phones hand over', async () => {
    for (const reservation of reservations.slice(4)) await shop.move(reservation, 'collected');
    for (const name of early.slice(0, 2)) {
      await button(page, `Mark collected: ${name}`).click();
      await button(page, 'Confirm hand-over').click();
    }
    await expect(page.getByText('118 of 120 collected').last()).toBeVisible();
  });

  await test.step('after the end, and without signal, the rest are no-shows', async () => {
    switches.set({ fault: 'offline' });
    await time.advance(2 * millisecondsInHour);
    await expect(page.getByRole('timer')).toHaveText('ended');
    await button(page, 'Mark all no-show').click();
    await expect(page.getByRole('dialog')).toContainText(/Absent, paid.*Absent, unpaid.*another phone/);
    await button(page, 'Confirm 2 no-shows').click();
  });

  await test.step('the takings match to the rappen, on the screen and in the file', async () => {
    await button(page, 'Back').click();
    await button(page, /^CHF\s204.70 taken at pick-up/).click();
    await expect(sum(/^Paid online/)).toContainText('CHF 66.70');
    await expect(sum('Taken at pick-up')).toContainText('CHF 204.70');
    await expect(sum('Still to come')).toContainText('CHF 0.00');
    await expect(sum('Total')).toContainText('CHF 271.40');
    await expect(sum('No-shows')).toContainText(/CHF\s4.60.*CHF\s2.30 of it paid online/);

    const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
    const csv = await readFile(await file.path(), 'utf8');
    expect(file.suggestedFilename()).toBe('takings-2027-03-13-0900.csv');
    expect(csv).toMatch(/^\uFEFFDate;Code;.*;"'=1\+1";.*Total;+66.70;204.70;0.00;4.60$/s);

    switches.reset();
    await time.advance(30_000);
    await expect.poll(onServer).toEqual({ collected: 118, no_show: 2 });
  });
});

test('a storm cancels a whole slot with one reason, and closes it', async ({ page, shop, open }) => {
  const slot = await shop.addSlot({ startsAt: MARKET_OPENS });
  await shop.reserveMany(3, (index) => ({ status: index === 0 ? 'pending' : 'confirmed' }));
  await shop.reserve({ status: 'ready' });
  await open(`/slots/${slot.id}`);

  await chooseFromMenu(page, 'Cancel this pick-up');
  await expect(page.getByRole('dialog')).toContainText(/Cannot be cancelled:\s*ready · 1/);
  await page.getByRole('radio', { name: 'Bad weather' }).click();
  await button(page, 'Cancel 3 reservations').click();

  await expect(page.getByRole('heading', { name: 'cancelled · 3' })).toBeVisible();
  await expect.poll(() => shop.slot(slot)).toMatchObject({ state: 'closed', booked: 1 });
  const reasons = countBy(await shop.reservations(), ({ history }) => history.at(-1).reason);
  expect(reasons['Bad weather']).toBe(3);
});
