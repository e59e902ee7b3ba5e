import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { motion, opacity } from '@/constants/spacing';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { createStyles } from '@/hooks/useTheme';

import { Card } from './Card';
import { animationDriver } from './animationDriver';

/** The outline of a list of cards, pulsing while the real one loads. */
export function SkeletonList({ rows = 5 }: { rows?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [pulse] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reducedMotion) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(pulse, { toValue, duration: motion.pulseMs, ...animationDriver });
    const loop = Animated.loop(Animated.sequence([fadeTo(opacity.disabled), fadeTo(1)]));
    loop.start();
    return () => loop.stop();
  }, [pulse, reducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity: pulse }]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </Card>
      ))}
    </Animated.View>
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
