import { useQuery } from '@tanstack/react-query';

import { useSlot, type Lookup } from '@/hooks/useRecord';
import { useShop, useShopView } from '@/hooks/useShop';
import { allPages } from '@/services/backend/allPages';
import { inNameOrder, reservationsBySlot } from '@/sync/lookups';
import type { PickUp } from '@domain/pickUp';

/** A slot with its reservations by customer name: from the cache, or from the server if it is older. */
export function usePickUp(slotId: string): Lookup<PickUp> {
  const { api, queries } = useShop();
  const slot = useSlot(slotId);
  const isCached = useShopView((view) => view.slots.has(slotId));
  const cached = useShopView((view) => reservationsBySlot(view.reservations).get(slotId));
  const current = useShopView((view) => (isCached ? null : view.current));
  const { data, isError, refetch } = useQuery(
    {
      queryKey: ['slotReservations', slotId],
      queryFn: () => allPages((paging) => api.reservations({ slotId, ...paging })),
      enabled: !isCached && slot.state === 'found',
    },
    queries,
  );

  const known = current ? data?.items.map(current) : (cached ?? []);
  const reservations = known && inNameOrder(known);
  if (slot.state !== 'found') return slot;
  if (reservations) return { state: 'found', record: { slot: slot.record, reservations } };
  return isError ? { state: 'failed', retry: () => void refetch() } : { state: 'loading' };
}
