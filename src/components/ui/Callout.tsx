import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useGrounds } from './useGrounds';

const LOOKS = {
  info: { tone: 'info', icon: Info },
  warning: { tone: 'warning', icon: TriangleAlert },
  error: { tone: 'danger', icon: CircleAlert },
} as const;

interface CalloutProps {
  /** An error is read out when it appears. */
  tone?: keyof typeof LOOKS;
  title?: string;
  message: string;
  icon?: LucideIcon;
  /** The way forward, usually a compact button. */
  children?: ReactNode;
}

export function Callout({ tone = 'info', title, message, icon, children }: CalloutProps) {
  const styles = useStyles();
  const look = LOOKS[tone];
  const ground = useGrounds()[look.tone];
  const urgent = tone === 'error';
  useAnnouncement(urgent ? message : undefined);

  return (
    <View style={[styles.callout, ground]}>
      <Icon icon={icon ?? look.icon} tone={look.tone} />
      <View style={styles.body}>
        <View role={urgent ? 'alert' : undefined}>
          {!!title && (
            <Text variant="strong" tone={look.tone}>
              {title}
            </Text>
          )}
          <Text tone={look.tone}>{message}</Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ space, radius }) => ({
  callout: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.field },
  body: { flex: 1, gap: space.sm },
}));
