import { useSlotsByPeriod } from '@/hooks/slots/useSlotsByPeriod';
import { useClock, useToday } from '@/hooks/useClock';
import { useShopView } from '@/hooks/useShop';
import { reservationsBySlot, slotsByStart } from '@/sync/lookups';
import { nextPickUp, stillOpen } from '@domain/pickUp';
import type { PickupSlot } from '@domain/schemas/slot';
import { countByStatus } from '@domain/tally';
import { zurichDay } from '@domain/zurichTime';

export type Dashboard = ReturnType<typeof useDashboard>;

/** The shop as it stands today. The passing time redraws it only when a slot ends, and at midnight. */
export function useDashboard() {
  const slots = useShopView((view) => slotsByStart(view.slots));
  const bySlot = useShopView((view) => reservationsBySlot(view.reservations));
  const today = useToday();
  const next = useClock((now) => nextPickUp(slots, now));
  const { past } = useSlotsByPeriod();

  const reservationsIn = (slot: PickupSlot) => bySlot.get(slot.id) ?? [];
  const withReservations = (slot: PickupSlot) => ({ slot, reservations: reservationsIn(slot) });
  const countsIn = (chosen: PickupSlot[]) => countByStatus(chosen.flatMap(reservationsIn));

  return {
    today,
    next: next && withReservations(next),
    counts: countsIn(slots.filter((slot) => zurichDay(slot.startsAt) === today)),
    pendingLater: countsIn(slots.filter((slot) => zurichDay(slot.startsAt) > today)).pending,
    endedToday: past
      .filter((slot) => slot.booked > 0 && zurichDay(slot.endsAt) === today)
      .map(withReservations),
    /** Slots that are over while some of their reservations are not. */
    leftOver: past
      .map((slot) => ({ slot, count: stillOpen(reservationsIn(slot)).length }))
      .filter(({ count }) => count > 0),
  };
}
