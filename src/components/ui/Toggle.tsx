import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';

import { Slide } from './Motion';
import { Touchable } from './Touchable';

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
        <Slide x={value ? TRAVEL : 0} style={[styles.thumb, value && !onDark && styles.thumbOn]} />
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
