import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...rest }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...rest} />
  ) : (
    <View style={cardStyle} {...rest} />
  );
}

const useStyles = createStyles(({ colors, space, radius, shadow }) => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.card,
  },
}));
