import { byCustomerName } from '@domain/pickUpOrder';
import type { Reservation } from '@domain/schemas/reservation';
import type { PickupSlot } from '@domain/schemas/slot';

import type { ById } from './cache/workingSet';

/** Derives once for each version of a record or collection, however many screens ask. */
export function perVersion<Source extends object, Result>(derive: (source: Source) => Result) {
  const results = new WeakMap<Source, Result>();
  return (source: Source): Result => {
    if (!results.has(source)) results.set(source, derive(source));
    return results.get(source) as Result;
  };
}

export const slotsByStart = perVersion((slots: ById<PickupSlot>): readonly PickupSlot[] =>
  [...slots.values()].sort((one, other) => (one.startsAt < other.startsAt ? -1 : 1)),
);

export const inNameOrder = perVersion(byCustomerName<Reservation>);

export const reservationsBySlot = perVersion(
  (reservations: ById<Reservation>): ById<readonly Reservation[]> => {
    const groups = new Map<string, Reservation[]>();
    for (const reservation of reservations.values()) {
      const group = groups.get(reservation.slotId);
      if (group) group.push(reservation);
      else groups.set(reservation.slotId, [reservation]);
    }
    return groups;
  },
);
