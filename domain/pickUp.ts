import type { Reservation } from './schemas/reservation';
import type { PickupSlot } from './schemas/slot';
import { hasEnded } from './slots';
import { isFinal } from './statusTable';

/** A slot with all of its reservations. */
export interface PickUp {
  slot: PickupSlot;
  reservations: readonly Reservation[];
}

export const stillOpen = (reservations: readonly Reservation[]) =>
  reservations.filter(({ status }) => !isFinal(status));

/** How many people are still due to come. One of them may hold several reservations. */
export const customersDue = (reservations: readonly Reservation[]) =>
  new Set(stillOpen(reservations).map((held) => `${held.customerName} ${held.customerPhone}`)).size;

/** The ongoing or next pick-up. A closed slot counts while customers are still due to come. */
export const nextPickUp = (slotsByStart: readonly PickupSlot[], now: number) =>
  slotsByStart.find((slot) => !hasEnded(slot, now) && (slot.state === 'open' || slot.booked > 0));

/** The later slots of the same weekly series. */
export const followingInSeries = (slot: PickupSlot, slots: readonly PickupSlot[]) =>
  slots.filter(
    ({ seriesId, startsAt }) => seriesId !== null && seriesId === slot.seriesId && startsAt > slot.startsAt,
  );
