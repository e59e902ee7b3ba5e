import { useDeferredValue, useState } from 'react';

import { useShop, useShopView } from '@/hooks/useShop';
import { searchReservations } from '@/sync/findReservations';
import { inStatus, type ListFilter } from '@domain/listFilter';
import type { Reservation } from '@domain/schemas/reservation';
import { countByStatus } from '@domain/tally';
import { addDays } from '@domain/zurichTime';

import { useCachedRows } from './useCachedRows';
import { useOlderReservations } from './useOlderReservations';

/** The rows for a filter: the cached ones, nearest pick-up first, then older ones as they come from the server. */
export function useReservationList({ status, date, q, typed }: ListFilter & { typed: string }) {
  const shop = useShop();
  // A row follows its reservation by itself, so a tap does not wait for the list.
  const { loaded, firstDay, slots, reservations, current } = useDeferredValue(useShopView((view) => view));
  const [endReached, setEndReached] = useState(false);
  const cached = useCachedRows(reservations, { status, date, q: typed });

  // A day or a search finds few enough to load every status, so the chips can count them.
  const narrowed = Boolean(date || q);
  const reachesBack = loaded && (!date || date < firstDay);
  const wanted = reachesBack && (narrowed || endReached || cached.rows.length === 0);
  const { pages, complete, unreachable, loading, loadMore, reload } = useOlderReservations(
    { from: date, to: date ?? addDays(firstDay, -1), ...(narrowed ? { q } : { status }) },
    wanted,
  );
  const fetched = reachesBack && pages ? pages.flatMap(({ items }) => items) : [];
  const older = searchReservations(fetched, typed).map(current);
  const rows = [...cached.rows, ...inStatus(older, status)];
  const hasOlder = reachesBack && !complete;
  const counts = useDeferredValue(countByStatus(narrowed ? [...cached.found, ...older] : cached.found));

  return {
    loaded,
    rows,
    counts,
    slotOf: ({ slotId }: Reservation) => slots.get(slotId) ?? pages?.at(-1)?.slots.get(slotId),
    /** Null once no older reservation can be missing from the rows. */
    older: hasOlder ? { before: firstDay, unreachable, loading, loadMore } : null,
    onEndReached: () => {
      setEndReached(true);
      if (hasOlder && !unreachable) loadMore();
    },
    refresh: () => Promise.all([shop.tryNow(), wanted && reload()]),
  };
}

export type ReservationRows = ReturnType<typeof useReservationList>;
