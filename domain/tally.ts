import type { Reservation } from './schemas/reservation';
import type { Status } from './statusTable';

type Counted = readonly Pick<Reservation, 'status'>[];

export type StatusCounts = Record<Status, number>;

export function countByStatus(reservations: Counted): StatusCounts {
  const counts = { pending: 0, confirmed: 0, ready: 0, collected: 0, cancelled: 0, no_show: 0 };
  for (const { status } of reservations) counts[status] += 1;
  return counts;
}

/** The "18 of 42 collected" of a slot. Nobody expects a customer whose reservation is cancelled. */
export function handOverProgress(reservations: Counted) {
  const { collected, cancelled } = countByStatus(reservations);
  return { collected, expected: reservations.length - cancelled };
}
