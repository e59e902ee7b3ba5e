import { useClock } from '@/hooks/useClock';
import { useScreenStore } from '@/hooks/useScreenStore';
import { useShop, useShopView } from '@/hooks/useShop';
import { searchReservations } from '@/sync/findReservations';
import { reservationsBySlot, slotsByStart } from '@/sync/lookups';
import { inStatus, type ListFilter } from '@domain/listFilter';
import { byCustomerName, nearestFirst } from '@domain/pickUpOrder';
import { zurichDay, type Day } from '@domain/zurichTime';

/** No queued action changes the order, so it is taken from the cache and a tap sorts nothing. */
function usePickUpOrder(date: Day | undefined) {
  const { slots, reservations } = useScreenStore(useShop().cache, (cache) => cache.workingSet);
  return useClock((now) => nearestFirst(slotsByStart(slots), now))
    .filter((slot) => !date || zurichDay(slot.startsAt) === date)
    .flatMap((slot) => byCustomerName(reservationsBySlot(reservations).get(slot.id) ?? []));
}

/** What the phone holds for a day and a search, and those of them that have the status. */
export function useCachedRows({ status, date, q }: ListFilter) {
  const ordered = usePickUpOrder(date);
  const shown = useShopView((view) => view.reservations);
  const found = searchReservations(ordered, q).map((cached) => shown.get(cached.id) ?? cached);
  return { found, rows: inStatus(found, status) };
}
