import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/hooks/useTheme';

import { ActionBar } from './ActionBar';
import { Page } from './Page';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

/** What a layout puts here stands above the title of every screen inside it. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends ScreenHeaderProps, Omit<ScrollBodyProps, 'style'> {
  /** Stays under the title while the body scrolls: a search field, chips. */
  toolbar?: ReactNode;
  /** The body scrolls by itself, as a `List` does. */
  list?: boolean;
  /** The buttons of the bottom bar. */
  footer?: ReactNode;
}

export function Screen({ toolbar, list, footer, onRefresh, submitCount, children, ...header }: ScreenProps) {
  const styles = useStyles();
  const banner = use(ScreenBannerContext);
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer || aboveTabBar ? 0 : insets.bottom,
  };

  return (
    <Page title={header.title}>
      <View style={[styles.screen, safeArea]}>
        <View style={styles.top}>
          {banner}
          <ScreenHeader {...header} />
          {toolbar}
        </View>
        {list ? (
          children
        ) : (
          <ScrollBody onRefresh={onRefresh} submitCount={submitCount}>
            {children}
          </ScrollBody>
        )}
      </View>
      {!!footer && <ActionBar aboveTabBar={aboveTabBar}>{footer}</ActionBar>}
    </Page>
  );
}

const useStyles = createStyles(({ space, column }) => ({
  screen: { flex: 1 },
  top: {
    ...column,
    gap: space.md,
    paddingHorizontal: space.edge,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
}));
