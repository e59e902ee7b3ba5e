import { useInfiniteQuery } from '@tanstack/react-query';

import { useShop, useSyncStatus } from '@/hooks/useShop';
import { allPages } from '@/services/backend/allPages';
import { byId } from '@/sync/cache/workingSet';
import type { Shop } from '@/sync/shop';
import type { ReservationFilter } from '@domain/schemas/reservation';

const PAGE_SIZE = 100;
const SLOTS_FRESH_MS = 5 * 60_000;

/** A reservation only names its slot, so the slots of the same days come along. */
async function fetchPage({ api, queries }: Shop, filter: ReservationFilter, cursor: string | undefined) {
  const days = { from: filter.from, to: filter.to };
  const [page, slots] = await Promise.all([
    api.reservations({ ...filter, cursor, order: 'desc', limit: PAGE_SIZE }),
    queries.fetchQuery({
      queryKey: ['slotsOfOlderReservations', days],
      queryFn: async () => byId((await allPages((paging) => api.slots({ ...days, ...paging }))).items),
      staleTime: SLOTS_FRESH_MS,
    }),
  ]);
  return { ...page, slots };
}

/** History from before the cache, latest first. Nothing is asked of the server until it is `wanted`. */
export function useOlderReservations(filter: ReservationFilter, wanted: boolean) {
  const shop = useShop();
  const offline = useSyncStatus((status) => status.offline);
  const { data, hasNextPage, isError, isFetching, fetchNextPage, refetch } = useInfiniteQuery(
    {
      queryKey: ['olderReservations', filter],
      queryFn: ({ pageParam }) => fetchPage(shop, filter, pageParam),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.next,
      enabled: wanted && !offline,
    },
    shop.queries,
  );

  return {
    pages: data?.pages,
    complete: data !== undefined && !hasNextPage,
    unreachable: offline || isError,
    loading: isFetching,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
    reload: refetch,
  };
}
