import { useClock } from '@/hooks/useClock';
import { useShopView } from '@/hooks/useShop';
import { slotsByStart } from '@/sync/lookups';
import { hasEnded } from '@domain/slots';

/** The cached slots, each list starting with the one nearest to now. An ongoing slot counts as upcoming. */
export function useSlotsByPeriod() {
  const slots = useShopView((view) => slotsByStart(view.slots));
  return {
    upcoming: useClock((now) => slots.filter((slot) => !hasEnded(slot, now))),
    past: useClock((now) => slots.filter((slot) => hasEnded(slot, now)).reverse()),
  };
}
