import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { createStyles } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** 1 where it fills a screen that has no header. */
  heading?: 1 | 2;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, heading = 2, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <IconTile large icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="heading" heading={heading} align="center">
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ space, size }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xxl,
  },
  texts: { gap: space.sm, width: '100%', maxWidth: size.narrow, paddingHorizontal: space.md },
  action: { paddingHorizontal: space.xl },
}));
