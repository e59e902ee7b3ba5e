import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { StatusChange } from '@domain/schemas/reservation';

import { STATUS_TONES } from './StatusBadge';
import { describeChange } from './describeChange';

/** A timeline, the latest change on top. */
export function History({ changes }: { changes: readonly StatusChange[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const format = useFormat();
  const today = useToday();

  const entries = changes.map((change, index) => (
    <View key={index} accessible role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[STATUS_TONES[change.to]].text }]} />
        {index > 0 && <View style={styles.thread} />}
      </View>
      <View style={[styles.texts, index > 0 && styles.aboveEarlier]}>
        <Text variant="strong">{describeChange(change, t)}</Text>
        {!!change.reason && <Text>{change.reason}</Text>}
        <Text variant="caption" tone="muted">
          {format.moment(change.at, today)}
        </Text>
      </View>
    </View>
  ));

  return (
    <>
      <SectionTitle title={t('reservations.history.title')} />
      <Card role="list" aria-label={t('reservations.history.title')} style={styles.card}>
        {[...entries].reverse()}
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors, space, radius }) => ({
  card: { gap: 0 },
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  dot: { width: space.md, height: space.md, borderRadius: radius.pill },
  thread: { flex: 1, width: space.xxs, borderRadius: radius.pill, backgroundColor: colors.divider },
  texts: { flex: 1 },
  aboveEarlier: { paddingBottom: space.md },
}));
