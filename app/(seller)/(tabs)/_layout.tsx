import { Tabs } from 'expo-router/js-tabs';

import { RelabelledLast } from '@/components/frame/RelabelledLast';
import { TabBar } from '@/components/frame/TabBar';
import { prepareSheets } from '@/components/ui/SheetPanel';
import { usePreloadedTabs } from '@/hooks/usePreloadedTabs';

export default function TabsLayout() {
  const preloaded = usePreloadedTabs(prepareSheets);
  return (
    <RelabelledLast>
      <Tabs
        screenOptions={({ route }) => ({ headerShown: false, lazy: !preloaded.includes(route.name) })}
        tabBar={(props) => <TabBar {...props} />}
      />
    </RelabelledLast>
  );
}
