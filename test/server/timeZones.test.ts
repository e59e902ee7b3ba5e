import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { gerlaForEachTest, serveWithKey } from './installedGerla';
import { openShop } from './testShop';
import weeklySlots from '../cases/weekly-slots.json';

const gerla = gerlaForEachTest();
const NOW = Date.parse('2027-03-01T12:00:00Z');

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a server in %s keeps Zurich’s times and days',
  async (TZ) => {
    // The cases have fixed dates, and a slot can only be planned ahead.
    writeFileSync(join(gerla.folder, 'clock.cjs'), `Date.now = () => ${NOW};`);
    const { url } = await serveWithKey(gerla, { TZ, NODE_OPTIONS: '--require ./clock.cjs' });
    const shop = await openShop(url, () => NOW);

    for (const { repeatWeeks, slots } of weeklySlots) {
      const [[startsAt, endsAt]] = slots;
      const { body } = await shop.planSlots({ startsAt, endsAt, repeatWeeks });
      expect(body.items.map((slot) => [slot.startsAt, slot.endsAt])).toEqual(slots);
    }

    // 28 March has 23 hours.
    const offer = await shop.addOffer();
    const [before, first, last, after] = await Promise.all(
      ['27T23:30:00+01:00', '28T00:30:00+01:00', '28T23:30:00+02:00', '29T00:30:00+02:00'].map(
        async (start) => {
          const slot = await shop.addSlot({
            startsAt: `2027-03-${start}`,
            endsAt: `2027-03-${start.replace(':30', ':45')}`,
          });
          return (await shop.addReservation(slot, offer)).slotId;
        },
      ),
    );
    const slotsReservedOn = async (day) =>
      (await shop.list(`/reservations?date=${day}`)).map(({ slotId }) => slotId);
    expect(await Promise.all(['2027-03-27', '2027-03-28', '2027-03-29'].map(slotsReservedOn))).toEqual([
      [before],
      [first, last],
      [after],
    ]);
    expect((await shop.list('/slots?from=2027-03-28&to=2027-03-28')).map(({ id }) => id)).toEqual([
      first,
      last,
    ]);
  },
);
