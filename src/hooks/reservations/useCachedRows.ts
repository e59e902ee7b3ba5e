import { useClock } from '@/hooks/useClock';
import { useScreenStore } from '@/hooks/useScreenStore';
import { useShop } from '@/hooks/useShop';
import { searchReservations } from '@/sync/findReservations';
import { inNameOrder, reservationsBySlot, slotsByStart } from '@/sync/lookups';
import type { ShopView } from '@/sync/shopView';
import { inStatus, type ListFilter } from '@domain/listFilter';
import { nearestFirst } from '@domain/pickUpOrder';
import { zurichDay, type Day } from '@domain/zurichTime';

/** No queued action changes the order, so it is taken from the cache and a tap sorts nothing. */
function usePickUpOrder(date: Day | undefined) {
  const { slots, reservations } = useScreenStore(useShop().cache, (cache) => cache.workingSet);
  return useClock((now) => nearestFirst(slotsByStart(slots), now))
    .filter((slot) => !date || zurichDay(slot.startsAt) === date)
    .flatMap((slot) => inNameOrder(reservationsBySlot(reservations).get(slot.id) ?? []));
}

/** What the phone holds for a day and a search, and those of them that have the status. */
export function useCachedRows(shown: ShopView['reservations'], { status, date, q }: ListFilter) {
  const ordered = usePickUpOrder(date);
  const found = searchReservations(ordered, q).map((cached) => shown.get(cached.id) ?? cached);
  return { found, rows: inStatus(found, status) };
}
