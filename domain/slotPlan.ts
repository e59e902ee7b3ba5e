import type { PickupSlot } from './schemas/slot';
import { hasEnded } from './slots';

/** The ongoing or next pick-up. A closed slot counts while customers are still due to come. */
export const nextPickUp = (slotsByStart: readonly PickupSlot[], now: number) =>
  slotsByStart.find((slot) => !hasEnded(slot, now) && (slot.state === 'open' || slot.booked > 0));

/** The later slots of the same weekly series. */
export const followingInSeries = (slot: PickupSlot, slots: readonly PickupSlot[]) =>
  slots.filter(({ seriesId, startsAt }) => seriesId !== null && seriesId === slot.seriesId && startsAt > slot.startsAt);
