import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useRefreshing } from '@/hooks/useRefreshing';
import { useShop, useSyncStatus } from '@/hooks/useShop';

/** Stands in for a screen's content until the first load, so that a failed one never looks like an empty shop. */
export function ShopNotLoaded() {
  const offline = useSyncStatus((status) => status.offline);
  const { refreshing, refresh } = useRefreshing(useShop().tryNow);
  return offline ? <ErrorState onRetry={refresh} retrying={refreshing} /> : <SkeletonList />;
}
