import { useDeferredValue, useState } from 'react';

import { useClock } from '@/hooks/useClock';
import { useShop, useShopView } from '@/hooks/useShop';
import { searchReservations } from '@/sync/findReservations';
import { reservationsBySlot, slotsByStart } from '@/sync/lookups';
import type { ListFilter } from '@domain/listFilter';
import { byCustomerName, nearestFirst } from '@domain/pickUpOrder';
import type { Reservation } from '@domain/schemas/reservation';
import type { Status } from '@domain/statusTable';
import { countByStatus } from '@domain/tally';
import { addDays, zurichDay, type Day } from '@domain/zurichTime';

import { useOlderReservations } from './useOlderReservations';

function useCachedOn(date: Day | undefined) {
  const slots = useShopView((view) => slotsByStart(view.slots));
  const bySlot = useShopView((view) => reservationsBySlot(view.reservations));
  return useClock((now) => nearestFirst(slots, now))
    .filter((slot) => !date || zurichDay(slot.startsAt) === date)
    .flatMap((slot) => byCustomerName(bySlot.get(slot.id) ?? []));
}

const inStatus = (reservations: readonly Reservation[], wanted: Status | undefined) =>
  wanted ? reservations.filter(({ status }) => status === wanted) : reservations;

function useCached(date: Day | undefined, search: string) {
  return searchReservations(useCachedOn(date), search);
}

/** The rows for a filter: the cached ones, nearest pick-up first, then older ones as they come from the server. */
export function useReservationList({ status, date, q, typed }: ListFilter & { typed: string }) {
  const shop = useShop();
  const { loaded, firstDay, slots, current } = useShopView((view) => view);
  const search = useDeferredValue(typed);
  const [endReached, setEndReached] = useState(false);
  const cached = useCached(date, search);
  const cachedRows = inStatus(cached, status);

  // A day or a search finds few enough to load every status, so the chips can count them.
  const narrowed = Boolean(date || q);
  const reachesBack = loaded && (!date || date < firstDay);
  const wanted = reachesBack && (narrowed || endReached || cachedRows.length === 0);
  const { pages, complete, unreachable, loading, loadMore, reload } = useOlderReservations(
    { from: date, to: date ?? addDays(firstDay, -1), ...(narrowed ? { q } : { status }) },
    wanted,
  );
  const fetched = reachesBack && pages ? pages.flatMap(({ items }) => items) : [];
  const older = searchReservations(fetched, search).map(current);
  const hasOlder = reachesBack && !complete;

  return {
    loaded,
    rows: [...cachedRows, ...inStatus(older, status)],
    counts: countByStatus(narrowed ? [...cached, ...older] : cached),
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
