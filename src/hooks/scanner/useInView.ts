import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/** False while another screen covers this one, or the app is in the background. */
export function useInView() {
  const focused = useIsFocused();
  return useSyncExternalStore(subscribe, isInForeground) && focused;
}
