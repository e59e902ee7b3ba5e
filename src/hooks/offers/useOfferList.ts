import { useDeferredValue, useState } from 'react';

import type { ById } from '@/sync/cache/workingSet';
import { perVersion } from '@/sync/lookups';
import type { Offer } from '@domain/schemas/offer';
import { matchesSearch, searchKey, searchWords } from '@domain/search';
import { type Availability, availabilityOf } from '@domain/stock';

import { useShopView } from '../useShop';

export const OFFER_FILTERS = ['all', 'active', 'sold_out', 'paused'] as const;
type OfferFilter = Availability | 'all';

const newestFirst = perVersion((offers: ById<Offer>) =>
  [...offers.values()].sort((one, other) => (one.createdAt + one.id < other.createdAt + other.id ? 1 : -1)),
);
const searchKeyOf = perVersion((offer: Offer) => searchKey(offer.name));

export function useOfferList() {
  const all = newestFirst(useShopView((view) => view.offers));
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<OfferFilter>('all');

  const words = searchWords(useDeferredValue(query));
  const found = words.length > 0 ? all.filter((offer) => matchesSearch(searchKeyOf(offer), words)) : all;
  const within = (wanted: OfferFilter) =>
    wanted === 'all' ? found : found.filter((offer) => availabilityOf(offer) === wanted);

  return {
    offers: within(filter),
    newest: all[0],
    countOf: (wanted: OfferFilter) => within(wanted).length,
    query,
    setQuery,
    filter,
    setFilter,
    showAll() {
      setQuery('');
      setFilter('all');
    },
  };
}

export type OfferList = ReturnType<typeof useOfferList>;
