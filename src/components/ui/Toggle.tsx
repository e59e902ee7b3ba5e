import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { motion } from '@/constants/spacing';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { createStyles } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';

import { Touchable } from './Touchable';
import { animationDriver } from './animationDriver';

const THUMB = 24;
const INSET = 3;
const TRAVEL = 20;

interface ToggleProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  /** What a screen reader calls it. */
  label: string;
  disabled?: boolean;
  onDark?: boolean;
}

export function Toggle({ value, onValueChange, label, disabled, onDark }: ToggleProps) {
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : motion.quickMs;
  const toValue = value ? TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    const slide = Animated.timing(translateX, { toValue, duration, ...animationDriver });
    slide.start();
    return () => slide.stop();
  }, [translateX, toValue, duration]);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptics.tap();
        onValueChange(!value);
      }}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View
        style={[styles.track, onDark && styles.offOnDark, value && (onDark ? styles.onOnDark : styles.on)]}
      >
        <Animated.View
          style={[styles.thumb, value && !onDark && styles.thumbOn, { transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, size, opacity }) => ({
  target: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.field },
  track: {
    width: THUMB + TRAVEL + 2 * INSET,
    padding: INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.brand },
  offOnDark: { backgroundColor: colors.onDarkFaint },
  onOnDark: { backgroundColor: colors.navy },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.pill, backgroundColor: colors.onDark },
  thumbOn: { backgroundColor: colors.onBrand },
  disabled: { opacity: opacity.disabled },
}));
