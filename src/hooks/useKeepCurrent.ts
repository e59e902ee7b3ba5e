import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import type { Shop } from '@/sync/shop';

/** Tells the shop when the app is in view. A network event only hurries what its timers do anyway. */
export function useKeepCurrent(shop: Shop) {
  useEffect(() => {
    shop.setInView(AppState.currentState !== 'background');
    const appState = AppState.addEventListener('change', (state) => shop.setInView(state === 'active'));
    let known: NetworkState | undefined;
    // Android repeats the state whenever the signal's strength changes, also in a pocket.
    const network = addNetworkStateListener((state) => {
      if (!shallow(state, known)) void shop.tryNow();
      known = state;
    });
    return () => {
      appState.remove();
      network.remove();
      shop.setInView(false);
    };
  }, [shop]);
}
