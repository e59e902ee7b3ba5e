import { RefreshControl, type ViewProps } from 'react-native';

import { useRefreshing } from '@/hooks/useRefreshing';
import { useTheme } from '@/hooks/useTheme';

/** The scroll view adds `style` and `children` itself. */
export interface PullToRefreshProps extends Pick<ViewProps, 'style' | 'children'> {
  onRefresh: () => Promise<unknown>;
}

/** A scroll view's `refreshControl`. It spins until the promise of `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...rest }: PullToRefreshProps) {
  const { colors } = useTheme();
  const { refreshing, refresh } = useRefreshing(onRefresh);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
      {...rest}
    />
  );
}
