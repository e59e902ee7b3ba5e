import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

interface ProgressBarProps {
  value: number;
  max?: number;
  /** Leave it out where a text beside the bar gives the same figure: screen readers then skip the bar. */
  label?: string;
  onDark?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, max = 1, label, onDark, style }: ProgressBarProps) {
  const styles = useStyles();
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  return (
    <View
      accessible={!!label}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, onDark && styles.trackOnDark, style]}
    >
      {percent > 0 && <View style={[styles.fill, onDark && styles.fillOnDark, { width: `${percent}%` }]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, space, radius }) => ({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.divider },
  trackOnDark: { backgroundColor: colors.onDarkFaint },
  fill: { height: space.sm, minWidth: space.sm, borderRadius: radius.pill, backgroundColor: colors.brand },
  fillOnDark: { backgroundColor: colors.onDark },
}));
