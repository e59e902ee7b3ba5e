import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { keepToastsAbove } from '@/stores/toasts';

/** Returns the `onLayout` for a bar at the bottom of the screen, which toasts then stay above. */
export function useToastClearance() {
  const [height, setHeight] = useState(0);
  const focused = useIsFocused();
  useEffect(() => (focused ? keepToastsAbove(height) : undefined), [focused, height]);
  return (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
}
