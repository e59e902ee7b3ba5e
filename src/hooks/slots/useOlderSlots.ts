import { useInfiniteQuery } from '@tanstack/react-query';

import { useShop, useShopView } from '@/hooks/useShop';
import { allPages } from '@/services/backend/allPages';
import type { SellerApi } from '@/services/backend/sellerApi';
import type { PickupSlot } from '@domain/schemas/slot';
import { addDays, type Day } from '@domain/zurichTime';

const DAYS_PER_PAGE = 180;

/** The server lists the oldest first, so history is paged backwards by spans of days. */
async function fetchSpanUpTo(api: SellerApi, to: Day): Promise<{ slots: PickupSlot[]; next: Day | null }> {
  const before = addDays(to, -DAYS_PER_PAGE);
  const [span, earlier] = await Promise.all([
    allPages((paging) => api.slots({ from: addDays(before, 1), to, ...paging })),
    api.slots({ to: before, limit: 1 }),
  ]);
  const next = earlier.items.length > 0 ? before : null;
  return next && span.items.length === 0 ? fetchSpanUpTo(api, next) : { slots: span.items.reverse(), next };
}

/** The slots from before the cache begins, latest first. */
export function useOlderSlots() {
  const { api, queries } = useShop();
  const firstDay = useShopView((view) => view.firstDay);
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    {
      queryKey: ['slotsBefore', firstDay],
      queryFn: ({ pageParam }) => fetchSpanUpTo(api, pageParam),
      initialPageParam: addDays(firstDay, -1),
      getNextPageParam: (page) => page.next,
    },
    queries,
  );

  return {
    slots: data?.pages.flatMap((page) => page.slots) ?? [],
    hasMore: hasNextPage,
    loading: isFetching,
    failed: isError,
    load: () => void (hasNextPage ? fetchNextPage() : refetch()),
  };
}
