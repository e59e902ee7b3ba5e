import { useEffect } from 'react';
import { AppState } from 'react-native';

import { updatePushPermission, usePushPermission } from '@/stores/push';

/** Reads the permission, and again on each return from the system's settings. True once it is known. */
export function useWatchPushPermission() {
  useEffect(() => {
    const read = () => updatePushPermission({ ask: false });
    read();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => appState.remove();
  }, []);
  return usePushPermission((permission) => permission !== null);
}
