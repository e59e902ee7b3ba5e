import { Tabs } from 'expo-router/js-tabs';

import { RelabelledLast } from '@/components/frame/RelabelledLast';
import { TabBar } from '@/components/frame/TabBar';
import { usePreloading } from '@/hooks/usePreloading';

export default function TabsLayout() {
  const preloaded = usePreloading();
  return (
    <RelabelledLast>
      <Tabs
        screenOptions={({ route }) => ({ headerShown: false, lazy: !preloaded.includes(route.name) })}
        tabBar={(props) => <TabBar {...props} />}
      />
    </RelabelledLast>
  );
}
