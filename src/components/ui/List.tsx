import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { ListCell } from './ListCell';
import { PullToRefresh } from './PullToRefresh';
import { useBodyStyles } from './useBodyStyles';

type OwnedProps =
  'onRefresh' | 'refreshing' | 'refreshControl' | 'ListHeaderComponent' | 'ListEmptyComponent';

interface ListProps<Item> extends Omit<FlashListProps<Item>, OwnedProps> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => Promise<unknown>;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Shown while there are no rows: a `SkeletonList`, an `ErrorState` or an `EmptyState`. */
  empty?: ReactNode;
  /** No gap between rows, for `GroupItem`s. */
  flush?: boolean;
  /** How many rows fill a phone's screen. FlashList otherwise adds two at a time, with a layout after each pair. */
  screenful?: number;
}

/** FlashList otherwise holds on to the first row in view, which hides the rows that a new filter puts above it. */
const FROM_THE_TOP = { disabled: true };

/** About a row beyond each edge. Every further one would be redrawn with each letter of a search. */
const DRAW_DISTANCE = 130;

function Gap() {
  return <View style={useBodyStyles().gap} />;
}

/** The body of a `<Screen list>`. */
export function List<Item>({ onRefresh, header, empty, flush, screenful = 8, ...rest }: ListProps<Item>) {
  const styles = useBodyStyles();
  // The first frame draws only the rows in view.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <View style={styles.frame}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_TOP}
        contentContainerStyle={{ ...styles.content, ...styles.grow }}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        drawDistance={drawDistance}
        overrideProps={{ initialDrawBatchSize: screenful }}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={flush ? undefined : Gap}
        ListHeaderComponent={header}
        ListEmptyComponent={<View style={styles.grow}>{empty}</View>}
        {...rest}
      />
    </View>
  );
}
