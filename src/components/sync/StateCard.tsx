import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { createStyles } from '@/hooks/useTheme';

interface StateCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle?: string;
  message: string;
  children?: ReactNode;
}

/** The shape of every card on the Sync screen: how things stand, and what that means. */
export function StateCard({ icon, tone, title, subtitle, message, children }: StateCardProps) {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.head}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Text variant="subheading" heading={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      <Text>{message}</Text>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ space }) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
}));
