import type { PickupSlot } from './schemas/slot';
import { sameTimeDaysLater, toIso } from './zurichTime';

export type SlotTimes = Pick<PickupSlot, 'startsAt' | 'endsAt'>;

export const hasStarted = (slot: Pick<PickupSlot, 'startsAt'>, now: number) =>
  Date.parse(slot.startsAt) <= now;
export const hasEnded = (slot: Pick<PickupSlot, 'endsAt'>, now: number) => Date.parse(slot.endsAt) <= now;

/** A slot that has ended is closed, whatever its toggle last said. */
export const slotStateAt = (slot: Pick<PickupSlot, 'endsAt' | 'state'>, now: number): PickupSlot['state'] =>
  hasEnded(slot, now) ? 'closed' : slot.state;

export const isFull = (slot: Pick<PickupSlot, 'booked' | 'capacity'>) => slot.booked >= slot.capacity;

export const endsAfterStart = (slot: SlotTimes) => Date.parse(slot.endsAt) > Date.parse(slot.startsAt);

/** Slots that only touch do not overlap. */
export const overlaps = (one: SlotTimes, other: SlotTimes) =>
  Date.parse(one.startsAt) < Date.parse(other.endsAt) && Date.parse(other.startsAt) < Date.parse(one.endsAt);

/** The times of a weekly series. `weeks` counts the first slot too. */
export function weeklyTimes(first: SlotTimes, weeks: number): SlotTimes[] {
  const duration = Date.parse(first.endsAt) - Date.parse(first.startsAt);
  return Array.from({ length: weeks }, (_, week) => {
    const startsAt = sameTimeDaysLater(first.startsAt, week * 7);
    const times = { startsAt, endsAt: sameTimeDaysLater(first.endsAt, week * 7) };
    // A start in the hour that spring skips moves on, and can overtake the end.
    return endsAfterStart(times) ? times : { startsAt, endsAt: toIso(Date.parse(startsAt) + duration) };
  });
}
