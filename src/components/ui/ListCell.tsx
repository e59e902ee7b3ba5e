import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A browser reports a row's size a moment late, when a filter may have taken the row away, and FlashList
 * then throws "not enough layouts". This can go once its `validateItemSize` checks the index.
 */
export function ListCell({ onLayout, ...cell }: ViewProps) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...cell} onLayout={(event) => report.current?.(event)} />;
}
