import mapValues from 'lodash/mapValues';
import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import { createStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useGrounds } from './useGrounds';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Takes the place of the dot. */
  icon?: LucideIcon;
  dot?: boolean;
  /** For what is not settled yet, such as "to sync". */
  dashed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, dot = true, dashed, style }: BadgeProps) {
  const styles = useStyles();
  const ground = useGrounds()[tone];
  const ink = useInks()[tone];
  return (
    <View style={[styles.badge, dashed ? styles.dashed : ground, style]}>
      {icon && <Icon icon={icon} size="xs" tone={tone} />}
      {!icon && dot && <View style={[styles.dot, ink]} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, space, radius, size }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  dashed: { paddingVertical: space.xs - 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.muted },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.pill },
  label: { flexShrink: 1 },
}));

const useInks = createStyles(({ tones }) => mapValues(tones, ({ text }) => ({ backgroundColor: text })));
