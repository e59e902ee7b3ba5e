import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SearchField } from '@/components/ui/SearchField';
import { OFFER_FILTERS, type OfferList } from '@/hooks/offers/useOfferList';
import { LIMITS } from '@domain/limits';

export function OfferFilters({ list }: { list: OfferList }) {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t('offers.search')}
        maxLength={LIMITS.search}
        value={list.query}
        onChangeText={list.setQuery}
      />
      <ChipRow label={t('offers.filterLabel')}>
        {OFFER_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={`${t(`offers.filter.${filter}`)} ${list.countOf(filter)}`}
            selected={filter === list.filter}
            onPress={() => list.setFilter(filter)}
          />
        ))}
      </ChipRow>
    </>
  );
}
