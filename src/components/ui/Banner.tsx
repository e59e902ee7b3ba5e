import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Surface } from 'react-native-paper';

import type { Tone } from '@/constants/colors';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  /** Follows the title on its line. */
  detail?: string;
  tone?: Tone;
  onPress: () => void;
}

/** One line about the whole app that leads to more. Paper's own Banner sets its action in a second row. */
export function Banner({ icon, title, detail, tone = 'ink', onPress }: BannerProps) {
  const styles = useStyles();
  const { ground } = useTheme().tones[tone];
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Surface elevation={0} style={[styles.banner, { backgroundColor: ground }]}>
        <Icon icon={icon} tone={tone} />
        <Text variant="caption" tone={tone} style={styles.text}>
          <Text variant="control" tone={tone}>
            {title}
          </Text>
          {!!detail && ` · ${detail}`}
        </Text>
        <Icon icon={ChevronRight} tone={tone} />
      </Surface>
    </Touchable>
  );
}

const useStyles = createStyles(({ space, radius, size }) => ({
  target: { borderRadius: radius.field },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
}));
