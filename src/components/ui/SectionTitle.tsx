import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, right, style }: SectionTitleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text variant="subheading" heading={2} style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.xs },
  title: { flex: 1 },
}));
