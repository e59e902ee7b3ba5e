import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { MoveQuestion } from '@/hooks/reservations/useMoves';
import { createStyles } from '@/hooks/useTheme';
import { STATUSES } from '@domain/statusTable';
import { countByStatus } from '@domain/tally';

import { StatusBadge } from './StatusBadge';

/** Counts the chosen reservations that a step leaves as they are, by the status that stands in its way. */
export function StayingNote({ reservations, to }: Pick<MoveQuestion, 'reservations' | 'to'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (reservations.length === 0) return null;
  const counts = countByStatus(reservations);

  return (
    <View accessible style={styles.note}>
      <Text variant="label" tone="warning">
        {t(`reservations.staying.${to}`)}
      </Text>
      {STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <StatusBadge key={status} status={status} count={counts[status]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));
