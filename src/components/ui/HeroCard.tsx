import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

interface HeroCardProps extends ViewProps {
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
}

export function HeroCard({ onPress, style, children, ...rest }: HeroCardProps) {
  const styles = useStyles();
  const card = {
    ...rest,
    style: [styles.card, style],
    children: <Gradient style={styles.face}>{children}</Gradient>,
  };
  return onPress ? <Touchable onPress={onPress} {...card} /> : <View {...card} />;
}

const useStyles = createStyles(({ colors, space, radius, shadow }) => ({
  card: { borderRadius: radius.hero, backgroundColor: colors.heroStart, ...shadow.hero },
  face: { gap: space.sm, padding: space.edge, borderRadius: radius.hero },
}));
