import { noticesFrom } from '@/sync/notices';

import { useShopView, useSyncStatus } from '../useShop';

export function useNotices() {
  const refused = useSyncStatus((status) => status.refused);
  // Without refusals, which is nearly always, no tap redraws the caller.
  const reservations = useShopView((view) => (refused.length > 0 ? view.reservations : null));
  return reservations ? noticesFrom(refused, reservations) : [];
}
