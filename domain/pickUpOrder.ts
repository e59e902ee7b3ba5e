import deburr from 'lodash/deburr';

import type { Reservation } from './schemas/reservation';
import { hasEnded, type SlotTimes } from './slots';

/** Of slots sorted by their start: the ongoing and coming ones in order, then the past ones latest first. */
export const nearestFirst = <Slot extends SlotTimes>(slots: readonly Slot[], now: number) => [
  ...slots.filter((slot) => !hasEnded(slot, now)),
  ...slots.filter((slot) => hasEnded(slot, now)).reverse(),
];

/** The status has no say in this order, so a step never moves a row. */
export const byCustomerName = <Named extends Pick<Reservation, 'customerName' | 'code'>>(
  reservations: readonly Named[],
) =>
  reservations
    .map((reservation) => ({
      reservation,
      key: `${deburr(reservation.customerName).toLowerCase()} ${reservation.code}`,
    }))
    .sort((one, other) => (one.key < other.key ? -1 : 1))
    .map(({ reservation }) => reservation);
