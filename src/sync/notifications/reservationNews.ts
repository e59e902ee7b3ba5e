import type { StoreApi } from 'zustand/vanilla';

import type { Reservation } from '@domain/schemas/reservation';

import type { Snapshot } from '../cache/cacheStorage';
import type { ById } from '../cache/workingSet';

export interface ReservationNews {
  placed: Reservation[];
  cancelled: Reservation[];
}

function newsBetween(before: ById<Reservation>, after: ById<Reservation>): ReservationNews {
  const changed = [...after.values()].filter(({ id, status }) => before.get(id)?.status !== status);
  return {
    placed: changed.filter(({ id, status }) => !before.has(id) && status !== 'cancelled'),
    cancelled: changed.filter(
      ({ status, history }) => status === 'cancelled' && history.at(-1)?.by !== 'seller',
    ),
  };
}

/** Reports what customers did, once for each answer of the server. The app's first catching up is no news. */
export function watchReservationNews(cache: StoreApi<Snapshot>, onNews: (news: ReservationNews) => void) {
  let known: ById<Reservation> | undefined;
  return cache.subscribe(({ workingSet: { reservations } }) => {
    const news = known && known !== reservations && newsBetween(known, reservations);
    known = reservations;
    if (news && news.placed.length + news.cancelled.length > 0) onNews(news);
  });
}
