import sum from 'lodash/sum';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SearchField } from '@/components/ui/SearchField';
import type { ListFilterControl } from '@/hooks/reservations/useListFilter';
import { useShop } from '@/hooks/useShop';
import { createStyles } from '@/hooks/useTheme';
import { prepareSearch } from '@/sync/findReservations';
import { LIMITS } from '@domain/limits';
import { STATUSES, type Status } from '@domain/statusTable';
import type { StatusCounts } from '@domain/tally';

import { DateFilter } from './DateFilter';

interface ListFiltersProps {
  filter: ListFilterControl;
  /** Undefined until the shop has loaded, when a 0 would be a lie. */
  counts: StatusCounts | undefined;
}

export function ListFilters({ filter: { status, date, typed, type, change }, counts }: ListFiltersProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cache } = useShop();
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <View style={styles.row}>
        <SearchField
          label={t('reservations.search')}
          placeholder={t('reservations.searchShort')}
          maxLength={LIMITS.search}
          value={typed}
          onFocus={() => prepareSearch(cache.getState().workingSet.reservations)}
          onChangeText={type}
          style={[styles.search, { flexBasis: `${Math.min(100, 50 * fontScale)}%` }]}
        />
        <DateFilter date={date} onChange={change} />
      </View>
      <ChipRow label={t('reservations.statusFilter')}>
        <StatusChip count={counts && sum(Object.values(counts))} selected={!status} onChange={change} />
        {STATUSES.map((choice) => (
          <StatusChip
            key={choice}
            status={choice}
            count={counts?.[choice]}
            selected={choice === status}
            onChange={change}
          />
        ))}
      </ChipRow>
    </>
  );
}

interface StatusChipProps {
  status?: Status;
  count: number | undefined;
  selected: boolean;
  onChange: ListFilterControl['change'];
}

function StatusChip({ status, count, selected, onChange }: StatusChipProps) {
  const { t } = useTranslation();
  const name = status ? t(`reservations.status.${status}`) : t('common.all');
  return (
    <Chip
      label={count === undefined ? name : `${name} ${count}`}
      selected={selected}
      onPress={() => onChange({ status })}
    />
  );
}

const useStyles = createStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  search: { flexGrow: 1 },
}));
