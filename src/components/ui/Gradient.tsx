import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Gerla's green. Text on it takes the tone `onDark`. */
export function Gradient(props: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} start={[0, 0]} end={[1, 1]} {...props} />
  );
}
