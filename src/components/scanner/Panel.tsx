import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyles } from '@/hooks/useTheme';
import { useToastClearance } from '@/hooks/useToastClearance';

interface PanelProps {
  label: string;
  /** Takes all the room, so that a field at its top stays put while results come and go. */
  tall?: boolean;
  head?: ReactNode;
  /** Stays under the thumb while the children scroll. */
  foot: ReactNode;
  children?: ReactNode;
}

/** The card at the bottom of the scanner. It is no dialog: the camera and its controls stay at hand. */
export function Panel({ label, tall, head, foot, children }: PanelProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const onLayout = useToastClearance();
  return (
    <View
      role="region"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.panel, tall && styles.tall, { paddingBottom }]}
    >
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" bounces={false} persistentScrollbar>
        {head}
        <View style={styles.body}>{children}</View>
      </ScrollView>
      <View style={styles.foot}>{foot}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, space, radius, column }) => ({
  panel: {
    ...column,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1 },
  body: { gap: space.md, paddingHorizontal: space.edge, paddingTop: space.lg, paddingBottom: space.xs },
  foot: { gap: space.md, paddingHorizontal: space.edge, paddingTop: space.sm, paddingBottom: space.lg },
}));
