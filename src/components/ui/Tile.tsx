import { View, type ViewProps } from 'react-native';

import type { Tone } from '@/constants/colors';
import { createStyles } from '@/hooks/useTheme';

import { useGrounds } from './useGrounds';

export interface TileProps extends ViewProps {
  tone?: Tone;
  large?: boolean;
}

/** The tinted square at the start of a row, or large above an empty state. */
export function Tile({ tone = 'brand', large, style, ...rest }: TileProps) {
  const styles = useStyles();
  const ground = useGrounds()[tone];
  return <View style={[styles.tile, large && styles.large, ground, style]} {...rest} />;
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
