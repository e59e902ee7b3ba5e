import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import { Card } from './Card';
import { Pulse } from './Motion';

/** The outline of a list of cards, pulsing while the real one loads. */
export function SkeletonList({ rows = 5 }: { rows?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pulse accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </Card>
      ))}
    </Pulse>
  );
}

const useStyles = createStyles(({ colors, space, radius, size }) => ({
  list: { gap: space.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: { width: size.tile, height: size.tile, borderRadius: radius.field, backgroundColor: colors.divider },
  lines: { flex: 1, gap: space.sm },
  line: { width: '75%', height: space.md, borderRadius: radius.pill, backgroundColor: colors.divider },
  short: { width: '45%' },
}));
