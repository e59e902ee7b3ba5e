import { useClock } from '@/hooks/useClock';
import { useShopView } from '@/hooks/useShop';
import { reservationsBySlot, slotsByStart } from '@/sync/lookups';
import { isOngoing, isTodaysSlot } from '@domain/handOver';
import type { PickupSlot } from '@domain/schemas/slot';

/** The reservations of all today's slots, and of the one that is under way, if any. */
export function useTodaysReservations() {
  const slots = useShopView((view) => slotsByStart(view.slots));
  const bySlot = useShopView((view) => reservationsBySlot(view.reservations));
  const todays = useClock((now) => slots.filter((slot) => isTodaysSlot(slot, now)));
  const ongoing = useClock((now) => slots.find((slot) => isOngoing(slot, now)));
  const reservationsOf = (slot: PickupSlot) => bySlot.get(slot.id) ?? [];
  return { ofDay: todays.flatMap(reservationsOf), ofOngoingSlot: ongoing && reservationsOf(ongoing) };
}
