import { millisecondsInMinute } from 'date-fns/constants';
import times from 'lodash/times';

import type { PickupSlot } from '@domain/schemas/slot';
import { STATUSES, type Status } from '@domain/statusTable';
import { addDays, zurichDay, zurichInstant, type Instant } from '@domain/zurichTime';

import type { Clock } from '../clock';
import type { ListedProduct } from './offers';
import type { PlannedSlot } from './slots';
import { cycle } from '../marketplace/customers';
import { STEPS_TO, type Shop } from '../marketplace/shop';

function basket(products: ListedProduct[], index: number) {
  return times(cycle([3, 1, 2, 2, 1, 4, 2], index), (line) => {
    const { id, quantities } = cycle(products, index * 3 + line);
    return { offerId: id, quantity: cycle(quantities, index) };
  });
}

/** Customers reserve days ahead; the seller confirms the evening before and packs just before the slot. */
function timeline(slot: PickupSlot, now: number, index: number): Record<Status, number> {
  const packedBy = Math.min(now, Date.parse(slot.startsAt));
  const daysBefore = (days: number, time: string) => zurichInstant(addDays(zurichDay(packedBy), -days), time);
  const within = (minutes: number, from: Instant) =>
    new Date(from).getTime() + ((index * 47 + 4) % minutes) * millisecondsInMinute;

  return {
    pending: within(14 * 60, daysBefore(2 + (index % 3), '07:30')),
    cancelled: within(8 * 60, daysBefore(1, '10:00')),
    confirmed: within(45, daysBefore(1, '18:00')),
    ready: within(60, packedBy - 75 * millisecondsInMinute),
    collected: within(110, slot.startsAt),
    no_show: within(20, slot.endsAt),
  };
}

export async function fillSlots(shop: Shop, clock: Clock, plans: PlannedSlot[], products: ListedProduct[]) {
  const wanted = plans.flatMap(({ slot, bookings }) =>
    STATUSES.flatMap((status) => times(bookings[status] ?? 0, () => ({ slot, status }))),
  );

  for (const [index, { slot, status }] of wanted.entries()) {
    const when = timeline(slot, clock.now(), index);
    const paymentState = cycle(['on_pickup', 'paid', 'paid', 'on_pickup', 'paid'] as const, index);
    const reservation = await clock.at(when.pending, () =>
      shop.reserve({ slot, paymentState, items: basket(products, index) }),
    );
    for (const to of STEPS_TO[status]) {
      await clock.at(when[to], () =>
        to === 'cancelled' && index % 2 === 0
          ? shop.customerCancels(reservation, 'We are away that day, sorry.')
          : shop.move(reservation, to),
      );
    }
  }

  for (const { slot, closed } of plans) if (closed) await shop.editSlot(slot, { state: 'closed' });
}
