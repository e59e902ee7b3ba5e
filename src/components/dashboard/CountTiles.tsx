import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBadge } from '@/components/reservations/StatusBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';
import { STATUSES, type Status } from '@domain/statusTable';
import type { StatusCounts } from '@domain/tally';
import type { Day } from '@domain/zurichTime';

function CountTile({ status, count, day }: { status: Status; count: number; day: Day }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card
      aria-label={t('dashboard.countToday', { count, status: t(`format.status.${status}`) })}
      style={styles.tile}
      onPress={() => router.navigate({ pathname: '/reservations', params: { status, date: day } })}
    >
      <Text variant="title">{count}</Text>
      <StatusBadge status={status} />
    </Card>
  );
}

export function CountTiles({ counts, today }: { counts: StatusCounts; today: Day }) {
  return (
    <View style={useStyles().grid}>
      {STATUSES.map((status) => (
        <CountTile key={status} status={status} count={counts[status]} day={today} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // Three to a line, and fewer where a word needs the room.
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
}));
