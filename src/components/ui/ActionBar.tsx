import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyles } from '@/hooks/useTheme';
import { useToastClearance } from '@/hooks/useToastClearance';

interface ActionBarProps {
  aboveTabBar: boolean;
  children: ReactNode;
}

/** Holds a screen's main action under the thumb. */
export function ActionBar({ aboveTabBar, children }: ActionBarProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const onLayout = useToastClearance();
  return (
    <View onLayout={onLayout} style={[styles.bar, aboveTabBar ? styles.clearOfScanTab : { paddingBottom }]}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, space, column }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  clearOfScanTab: { paddingBottom: space.md },
  actions: { ...column, gap: space.sm, paddingHorizontal: space.edge, paddingVertical: space.md },
}));
