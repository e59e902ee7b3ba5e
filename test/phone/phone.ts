import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { account } from '@/stores/account';
import { usePreferences } from '@/stores/preferences';
import { usePushPermission } from '@/stores/push';
import { useTapGuard } from '@/stores/tapGuard';
import { useToasts } from '@/stores/toasts';
import type { Marketplace } from '@dev/marketplace/marketplace';
import type { Shop } from '@dev/marketplace/shop';

import { network } from './network';

// With an empty cache, a file's first test waits for Babel to compile the whole app.
jest.setTimeout(300_000);

const FRAME_MS = 20;

/** Lets time pass on the phone and the backend, and the screens catch up. */
async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/**
 * Gives each test of a file a wiped phone, a new backend and a seller with nothing yet.
 * Timers are fake, as `renderRouter` wants them.
 */
export function phoneForEachTest() {
  const phone = {
    marketplace: {} as Marketplace,
    shop: {} as Shop,
    wait,
    setOnline: (online: boolean) => void (network.online = online),

    /** Starts the real app at a route, signed in as `shop`, as another seller, or with `null` as nobody. */
    async open(path = '/', seller: Shop | null = phone.shop) {
      if (seller) {
        await account.open();
        await account.signIn({ email: seller.email, password: seller.password });
      }
      const app = renderRouter('app', { initialUrl: path });
      await wait();
      // A list reports its layout a frame later.
      await wait(FRAME_MS);
      await wait(FRAME_MS);
      return app;
    },

    /** Ends the app as the system would. What it stored is there at the next `open`. */
    async quit() {
      await cleanupAsync();
      await account.close();
    },
  };

  beforeEach(async () => {
    jest.useFakeTimers({ now: jest.getRealSystemTime() });
    Object.assign(network, { backend: await globalThis.openBackend(), online: true });
    phone.marketplace = network.backend.marketplace;
    phone.shop = await phone.marketplace.addSeller();
  });

  afterEach(async () => {
    await phone.quit();
    await network.backend.close();
    jest.clearAllTimers();
    for (const store of [usePreferences, usePushPermission, useTapGuard, useToasts])
      store.setState(store.getInitialState());
    await AsyncStorage.clear();
    jest.requireMock('expo-secure-store').keychain.clear();
    jest.clearAllMocks();
  });

  return phone;
}
