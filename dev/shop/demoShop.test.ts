import { PDFDocument } from 'pdf-lib';

import { countdownTo } from '@domain/countdown';
import { UNITS } from '@domain/quantity';
import { hasEnded, isFull } from '@domain/slots';
import { STATUSES } from '@domain/statusTable';
import { availabilityOf } from '@domain/stock';
import { addDays, toIso, zurichDay, zurichInstant } from '@domain/zurichTime';

import { startDevServer } from '../devServer';
import { loadDemoShop } from './demoShop';
import { demoSellers } from './logins';
import { planSlots } from './slots';

let server;
beforeEach(async () => (server = await startDevServer()));
afterEach(() => server.stop());

const setOf = (items, read) => new Set(items.map(read));

test('the demo shop shows everything that the app can, even on New Year’s night', async () => {
  server.clock.set(zurichInstant('2028-01-01', '00:10'));
  const { shop } = await loadDemoShop(server);
  const now = server.clock.now();

  const offers = await shop.offers();
  expect(setOf(offers, ({ unit }) => unit)).toEqual(new Set(UNITS));
  expect(setOf(offers, availabilityOf)).toEqual(new Set(['active', 'paused', 'sold_out']));
  expect(offers.filter(({ photos }) => photos.length === 0)).toEqual([]);

  const slots = await shop.slots();
  const ahead = slots.filter((slot) => !hasEnded(slot, now));
  expect(ahead.filter(isFull)).toHaveLength(1);
  expect(ahead.filter(({ state }) => state === 'closed')).toMatchObject([{ booked: 3 }]);
  expect(slots[0].startsAt < addDays(zurichDay(now), -14)).toBe(true);

  const reservations = await shop.reservations();
  expect(setOf(reservations, ({ status }) => status)).toEqual(new Set(STATUSES));
  for (const { history } of reservations) {
    const times = [...history.map(({ at }) => at), toIso(now)];
    expect(times).toEqual([...new Set(times)].sort());
  }

  const documents = await shop.documents();
  expect(setOf(documents, ({ periodStart }) => periodStart.slice(0, 4))).toEqual(new Set(['2026', '2027']));
  const file = await fetch(new URL(documents[0].fileUrl, server.url));
  expect((await PDFDocument.load(new Uint8Array(await file.arrayBuffer()))).getPageCount()).toBe(1);

  expect(await (await server.marketplace.shopOf(demoSellers.empty)).offers()).toEqual([]);
  await expect(server.marketplace.shopOf(demoSellers.locked)).rejects.toMatchObject({ status: 423 });
});

test('its slots fit at any hour of any weekday, also when the clocks change', async () => {
  const days = [-4, -3, -2, -1, 0, 1, 2].map((offset) => addDays('2027-03-28', offset)).concat('2027-10-31');
  for (const day of days) {
    for (const time of ['00:40', '08:00', '15:00', '19:00', '23:30']) {
      const now = Date.parse(zurichInstant(day, time));
      const plans = await server.clock.at(now, async () =>
        planSlots(await server.marketplace.addSeller(), now),
      );

      expect(countdownTo(plans[0].slot, now)).toEqual({ phase: 'hours', hours: 1, minutes: 30 });
      expect(plans.map(({ slot }) => zurichDay(slot.startsAt))).toContain(day);
      expect(plans.filter(({ slot, bookings }) => bookings.collected && !hasEnded(slot, now))).toEqual([]);
    }
  }
});
