import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { STATUS_TONES } from '@/components/reservations/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/spacing';
import { createStyles } from '@/hooks/useTheme';
import { STATUSES, type Status } from '@domain/statusTable';
import type { StatusCounts } from '@domain/tally';
import type { Day } from '@domain/zurichTime';

function CountTile({ status, count, day }: { status: Status; count: number; day: Day }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const word = t(`format.status.${status}`);

  return (
    <Card
      aria-label={t('dashboard.countToday', { count, status: word })}
      style={[styles.tile, width / fontScale < size.narrow && styles.half]}
      onPress={() => router.navigate({ pathname: '/reservations', params: { status, date: day } })}
    >
      <Text variant="title">{count}</Text>
      <Badge dot={false} tone={STATUS_TONES[status]} label={word} />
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
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  half: { flexBasis: '45%' },
}));
