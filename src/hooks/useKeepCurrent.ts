import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Shop } from '@/sync/shop';

/** Tells the shop when the app is in view. A network event only hurries what its timers do anyway. */
export function useKeepCurrent(shop: Shop) {
  useEffect(() => {
    shop.setInView(AppState.currentState !== 'background');
    const appState = AppState.addEventListener('change', (state) => shop.setInView(state === 'active'));
    const network = addNetworkStateListener(() => void shop.tryNow());
    return () => {
      appState.remove();
      network.remove();
      shop.setInView(false);
    };
  }, [shop]);
}
