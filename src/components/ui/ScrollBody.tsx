import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { PullToRefresh } from './PullToRefresh';
import { useBodyStyles } from './useBodyStyles';

/** A `Field` is in this set while it shows an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

export interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  /** A form's count of attempts to save. Each new one scrolls the first invalid field into view. */
  submitCount?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const measureTop = (field: View, content: View) =>
  new Promise<number>((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));

/** Scrolling content at a readable width, with a gap between its children. */
export function ScrollBody({ onRefresh, submitCount, style, children }: ScrollBodyProps) {
  const styles = useBodyStyles();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const within = content.current;
    if (!submitCount || !within) return;
    // A frame later, the errors of this attempt have been laid out.
    const frame = requestAnimationFrame(async () => {
      const tops = await Promise.all([...invalidFields].map((field) => measureTop(field, within)));
      if (tops.length > 0) scroller.current?.scrollTo({ y: Math.min(...tops), animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [submitCount, invalidFields]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      <View ref={content} collapsable={false} style={[styles.stack, styles.content, style]}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </ScrollView>
  );
}
