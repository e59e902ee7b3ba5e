import { createContext, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { size } from '@/constants/spacing';
import { createStyles } from '@/hooks/useTheme';

/** A selected chip asks its row to bring it into view. */
export const RevealChipContext = createContext<((chip: View) => void) | null>(null);

interface ChipRowProps {
  /** What the chips choose, for screen readers. */
  label: string;
  /** Breaks into lines. Otherwise the row scrolls, out to the screen's edges. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap, children }: ChipRowProps) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const room = useWindowDimensions().width;
  // A mouse cannot swipe.
  const wraps = wrap || room > size.content;

  function reveal(chip: View) {
    if (!row.current) return;
    chip.measureLayout(row.current, (left, _top, width) =>
      scroller.current?.scrollTo({ x: left - (room - width) / 2 }),
    );
  }

  const chips = (
    <View
      ref={row}
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, wraps ? styles.wrapped : styles.inset]}
    >
      {children}
    </View>
  );
  if (wraps) return chips;

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <RevealChipContext value={reveal}>{chips}</RevealChipContext>
    </ScrollView>
  );
}

const useStyles = createStyles(({ space }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.edge, marginVertical: -space.xs },
  chips: { flexDirection: 'row', gap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.edge, paddingVertical: space.xs },
}));
