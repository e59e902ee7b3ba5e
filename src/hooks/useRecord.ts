import { useQuery } from '@tanstack/react-query';

import { refusalOf } from '@/services/backend/failure';

import { useShop, useShopView } from './useShop';

export type Lookup<Item> =
  | { state: 'found'; record: Item }
  | { state: 'loading' | 'missing'; record?: undefined }
  | { state: 'failed'; record?: undefined; retry: () => void };

/** The cached record, or else the server's: older history is not cached. */
function useRecord<Item>(
  queryKey: [kind: string, id: string],
  cached: Item | undefined,
  fetchRecord: () => Promise<Item>,
): Lookup<Item> {
  const { data, error, refetch } = useQuery(
    { queryKey, queryFn: fetchRecord, enabled: !cached },
    useShop().queries,
  );
  if (cached) return { state: 'found', record: cached };
  if (refusalOf(error)) return { state: 'missing' };
  if (data) return { state: 'found', record: data };
  return error ? { state: 'failed', retry: () => void refetch() } : { state: 'loading' };
}

export function useSlot(id: string) {
  const { api } = useShop();
  const cached = useShopView((view) => view.slots.get(id));
  return useRecord(['slot', id], cached, () => api.slot(id));
}

export function useReservation(id: string) {
  const { api } = useShop();
  const cached = useShopView((view) => view.reservations.get(id));
  const current = useShopView((view) => (cached ? null : view.current));
  const lookup = useRecord(['reservation', id], cached, () => api.reservation(id));
  return current && lookup.state === 'found' ? { ...lookup, record: current(lookup.record) } : lookup;
}
