import { millisecondsInMinute } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { PickupSlot } from '@domain/schemas/slot';
import type { Status } from '@domain/statusTable';
import {
  addDays,
  toIso,
  weekdayOf,
  zurichDay,
  zurichInstant,
  zurichTime,
  type Day,
} from '@domain/zurichTime';

import type { Shop } from '../marketplace/shop';

/** How many reservations a slot has in each status. */
export type Bookings = Partial<Record<Status, number>>;

export interface PlannedSlot {
  slot: PickupSlot;
  bookings: Bookings;
  closed?: boolean;
}

const MARKET = {
  weekday: 6,
  from: '09:00',
  to: '11:00',
  capacity: 60,
  locationLabel: 'Bundesplatz, Bern',
  note: 'The green stall by the fountain.',
};
const FARM_SHOP = {
  weekday: 3,
  from: '16:00',
  to: '18:30',
  capacity: 8,
  locationLabel: 'Farm shop',
  note: '',
};
type Venue = typeof MARKET;

const PAST_MARKETS = 5;

/** The first such weekday after a day. */
const following = (day: Day, { weekday }: Venue) => addDays(day, ((weekday - weekdayOf(day) + 6) % 7) + 1);

/** The weekly series keep clear of the days of the next and the last pick-up, so nothing overlaps at any hour. */
export async function planSlots(shop: Shop, now: number): Promise<[PlannedSlot, ...PlannedSlot[]]> {
  async function weekly(venue: Venue, day: Day, repeatWeeks: number, plans: Omit<PlannedSlot, 'slot'>[]) {
    const { from, to, capacity, locationLabel, note } = venue;
    const times = { startsAt: zurichInstant(day, from), endsAt: zurichInstant(day, to) };
    const slots = await shop.addSlots({ ...times, capacity, locationLabel, note, repeatWeeks });
    return slots.map((slot, week) => ({ slot, bookings: {}, ...plans[week] }));
  }

  const next = await shop.addSlot({
    startsAt: toIso(startOfMinute(now).getTime() + 90 * millisecondsInMinute),
    capacity: 40,
    note: MARKET.note,
  });
  const nextDay = zurichDay(next.endsAt);
  // Late in the evening the next slot is tomorrow's, and this one keeps the day's counts from being empty.
  const lastDay = addDays(zurichDay(now), zurichTime(now) >= '19:00' ? 0 : -1);
  const firstMarketDay = following(addDays(lastDay, -PAST_MARKETS * 7 - 1), MARKET);

  return [
    { slot: next, bookings: { ready: 12, confirmed: 7, pending: 5, cancelled: 2 } },
    ...(await weekly(FARM_SHOP, following(nextDay, FARM_SHOP), 4, [
      { bookings: { confirmed: 6, pending: 2 } },
      { bookings: { pending: 1 } },
    ])),
    ...(await weekly(MARKET, following(nextDay, MARKET), 6, [{ bookings: { confirmed: 3 }, closed: true }])),
    ...(await weekly(FARM_SHOP, lastDay, 1, [{ bookings: { collected: 4, no_show: 1, ready: 1 } }])),
    ...(await weekly(MARKET, firstMarketDay, PAST_MARKETS, [
      { bookings: { collected: 3 } },
      { bookings: { collected: 3, no_show: 1 } },
      { bookings: { collected: 2, cancelled: 1 } },
      { bookings: { collected: 3 } },
      { bookings: { collected: 4 } },
    ])),
  ];
}
