import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { ListFilters } from '@/components/reservations/ListFilters';
import { MoveSheet } from '@/components/reservations/MoveSheet';
import { ReservationList } from '@/components/reservations/ReservationList';
import { SelectionBar } from '@/components/reservations/SelectionBar';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useListFilter } from '@/hooks/reservations/useListFilter';
import { useMoves } from '@/hooks/reservations/useMoves';
import { useReservationList } from '@/hooks/reservations/useReservationList';
import { useSelection } from '@/hooks/reservations/useSelection';
import { useBackButton } from '@/hooks/useBackButton';

export default function ReservationsScreen() {
  const { t } = useTranslation();
  const filter = useListFilter();
  const list = useReservationList(filter);
  const selection = useSelection();
  const { move, question } = useMoves();
  useBackButton(selection.chosen && selection.end);

  const selectButton = selection.chosen ? (
    <IconButton variant="primary" icon={X} label={t('reservations.selection.end')} onPress={selection.end} />
  ) : (
    <IconButton
      icon={ListChecks}
      label={t('reservations.selection.start')}
      disabled={list.rows.length === 0}
      onPress={selection.start}
    />
  );

  return (
    <Screen
      list
      title={t('common.tabs.reservations')}
      actions={selectButton}
      toolbar={<ListFilters filter={filter} counts={list.loaded ? list.counts : undefined} />}
      footer={selection.chosen && <SelectionBar rows={list.rows} selection={selection} onMove={move} />}
    >
      <ReservationList list={list} filter={filter} selection={selection} onMove={move} />
      <MoveSheet question={question} />
    </Screen>
  );
}
