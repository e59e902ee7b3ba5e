import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

interface ChipRowProps {
  /** What the chips choose, for screen readers. */
  label: string;
  /** Breaks into lines. Otherwise the row scrolls, out to the screen's edges. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap, children }: ChipRowProps) {
  const styles = useStyles();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wrap ? styles.wrapped : styles.inset]}>
      {children}
    </View>
  );
  if (wrap) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles(({ space }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.edge, marginVertical: -space.xs },
  chips: { flexDirection: 'row', gap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.edge, paddingVertical: space.xs },
}));
