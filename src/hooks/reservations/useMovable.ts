import { useClock } from '@/hooks/useClock';
import { useShopView } from '@/hooks/useShop';
import type { Reservation } from '@domain/schemas/reservation';
import { allowedMoves, leadsTo, type Step } from '@domain/statusTable';

/** Splits reservations, as they stand now, into those that can take a step and those that cannot. */
export function useMovable(chosen: readonly Reservation[], to: Step) {
  const { reservations: cached, slots, current } = useShopView((view) => view);
  const reservations = chosen.map((copy) => cached.get(copy.id) ?? current(copy));

  const allowed = useClock((now) =>
    reservations.map(({ status, slotId }) => {
      const slot = slots.get(slotId);
      // A slot that the cache has let go ended long ago.
      return slot ? allowedMoves(status, slot, now).includes(to) : leadsTo(status, to);
    }),
  );
  return {
    movable: reservations.filter((_, index) => allowed[index]),
    staying: reservations.filter((_, index) => !allowed[index]),
  };
}
