import type { ScanQuery } from '@/services/backend/sellerApi';
import type { Reservation } from '@domain/schemas/reservation';
import { matchesSearch, reservationSearchKey, searchWords } from '@domain/search';

import type { ById } from './cache/workingSet';
import { perVersion } from './lookups';

const searchKeyOf = perVersion(reservationSearchKey);

/** Does the slow part of a first search ahead of it, while the keyboard opens. */
export const prepareSearch = (reservations: ById<Reservation>) => reservations.forEach(searchKeyOf);

export function searchReservations(reservations: readonly Reservation[], query: string) {
  const words = searchWords(query);
  if (words.length === 0) return reservations;
  return reservations.filter((reservation) => matchesSearch(searchKeyOf(reservation), words));
}

export const findScanned = (reservations: ById<Reservation>, query: ScanQuery) =>
  [...reservations.values()].find(({ qrToken, code }) =>
    'token' in query ? qrToken === query.token : code === query.code,
  );
