import { useMoves } from '@/hooks/reservations/useMoves';
import { useShop } from '@/hooks/useShop';
import { useStoreAction } from '@/hooks/useStoreAction';
import { stillOpen, type PickUp } from '@domain/pickUp';
import { leadsTo } from '@domain/statusTable';

/** Cancels a slot's reservations with one reason. It also closes the slot, or the freed places would be booked again. */
export function useCallOff({ slot, reservations }: PickUp) {
  const shop = useShop();
  const store = useStoreAction();
  const { move, question } = useMoves();
  const open = stillOpen(reservations);

  return {
    possible: open.some(({ status }) => leadsTo(status, 'cancelled')),
    ask: () => move(open, 'cancelled', () => void store(shop.setSlotState([slot], 'closed'))),
    /** Takes in whoever reserves while the seller is typing the reason. */
    question: question && { ...question, reservations: open },
  };
}
