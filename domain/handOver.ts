import type { Reservation } from './schemas/reservation';
import { hasEnded, hasStarted, type SlotTimes } from './slots';
import { zurichDay } from './zurichTime';

/** What the seller takes for these reservations at the stall. */
export const dueRappen = (reservations: readonly Pick<Reservation, 'paymentState' | 'totalRappen'>[]) =>
  reservations.reduce(
    (sum, { paymentState, totalRappen }) => sum + (paymentState === 'paid' ? 0 : totalRappen),
    0,
  );

export const isOngoing = (slot: SlotTimes, now: number) => hasStarted(slot, now) && !hasEnded(slot, now);

/** A slot that runs past midnight stays today's until it ends. */
export const isTodaysSlot = (slot: SlotTimes, now: number) =>
  isOngoing(slot, now) || zurichDay(slot.startsAt) === zurichDay(now);
