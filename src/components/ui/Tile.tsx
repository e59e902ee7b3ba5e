import { View, type ViewProps } from 'react-native';

import type { Tone } from '@/constants/colors';
import { createStyles, useTheme } from '@/hooks/useTheme';

export interface TileProps extends ViewProps {
  tone?: Tone;
  large?: boolean;
}

/** The tinted square at the start of a row, or large above an empty state. */
export function Tile({ tone = 'brand', large, style, ...rest }: TileProps) {
  const styles = useStyles();
  const { ground } = useTheme().tones[tone];
  return <View style={[styles.tile, large && styles.large, { backgroundColor: ground }, style]} {...rest} />;
}

const useStyles = createStyles(({ radius, size }) => ({
  tile: {
    minWidth: size.tile,
    minHeight: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  large: { minWidth: size.illustration, minHeight: size.illustration, borderRadius: radius.sheet },
}));
