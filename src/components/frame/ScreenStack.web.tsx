import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * A plain stack takes a covered screen out of the layout. Its list then measures every row as 0 high,
 * mounts them all and loses its place. Under a transparent screen it keeps its layout, and is only hidden.
 */
export function ScreenStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => <HiddenWhileCovered>{children}</HiddenWhileCovered>}
    />
  );
}

function HiddenWhileCovered({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return <View style={[styles.screen, !focused && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1 }, covered: { contentVisibility: 'hidden' } });
