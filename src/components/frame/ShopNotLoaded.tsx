import { useEffect, useState } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useRefreshing } from '@/hooks/useRefreshing';
import { useShop, useSyncStatus } from '@/hooks/useShop';

/** Stands in for a screen's content until the first load, so that a failed one never looks like an empty shop. */
export function ShopNotLoaded() {
  const shop = useShop();
  const offline = useSyncStatus((status) => status.offline);
  const { refreshing, refresh } = useRefreshing(shop.tryNow);
  const [failed, setFailed] = useState(false);

  // One list can fail while the others answer, and the shop does not count as offline then.
  useEffect(() => void shop.refresh().then((worked) => setFailed(!worked)), [shop]);

  return offline || failed ? <ErrorState onRetry={refresh} retrying={refreshing} /> : <SkeletonList />;
}
