import { isRefused, type PendingAction } from '@/sync/queue/pendingAction';

import { useShopView } from '../useShop';

/** The reservation that an action was about, as it stands now. */
export function useActionReservation(action: PendingAction) {
  const cached = useShopView((view) => view.reservations.get(action.recordId));
  return cached ?? (isRefused(action) ? action.answer.reservation : undefined);
}
