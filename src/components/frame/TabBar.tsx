import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/spacing';
import { createStyles } from '@/hooks/useTheme';
import { useToastClearance } from '@/hooks/useToastClearance';

import { ScanTab } from './ScanTab';

const TABS = [
  { route: 'index', name: 'dashboard', icon: House },
  { route: 'reservations', name: 'reservations', icon: ClipboardList },
  { route: 'slots', name: 'slots', icon: CalendarClock },
  { route: 'offers', name: 'offers', icon: ShoppingBasket },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const narrow = useWindowDimensions().width < size.narrow;
  const onLayout = useToastClearance();

  const tabs = TABS.map((tab) => {
    const route = state.routes.find(({ name }) => name === tab.route);
    if (!route) return null;
    const selected = route === state.routes[state.index];
    const tone = selected ? 'brand' : 'muted';
    const label = t(`common.tabs.${tab.name}`);
    const open = () => {
      const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!selected && !press.defaultPrevented) navigation.navigate(route.name, route.params);
    };
    // As in the system's tab bar, labels keep their size, and a long press shows them large.
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={selected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={open}
        style={styles.tab}
      >
        <Icon icon={tab.icon} size="lg" tone={tone} />
        <Text variant={narrow ? 'narrowTab' : 'tab'} tone={tone} allowFontScaling={false}>
          {label}
        </Text>
      </Touchable>
    );
  });

  return (
    <View role="navigation" onLayout={onLayout} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        <View style={styles.half}>{tabs.slice(0, 2)}</View>
        <ScanTab narrow={narrow} />
        <View style={styles.half}>{tabs.slice(2)}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, space, radius, column }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  tabs: { ...column, flexDirection: 'row' },
  half: { flex: 1, flexDirection: 'row', paddingHorizontal: space.xxs },
  // Each tab starts from the width of its label, so a long word borrows room from a short one.
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
}));
