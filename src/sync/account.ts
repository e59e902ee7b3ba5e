import { createStore } from 'zustand/vanilla';

import { createAccountApi } from '@/services/backend/accountApi';
import { refusalOf } from '@/services/backend/failure';
import type { Secrets } from '@/services/secrets';
import type { Credentials, SignIn } from '@domain/schemas/seller';

import type { Device } from './device';
import { createLane } from './lane';
import { openShop, type Shop } from './shop';
import { storedSecret } from './storedSecret';

/** What Sign-in knows about the sign-in that ended last. */
export interface Departure {
  email: string;
  expired: boolean;
  /** How many actions wait for that seller's return. */
  waiting: number;
}

type AccountState =
  | { phase: 'closed' }
  | { phase: 'signed_out'; departure: Departure | null }
  | { phase: 'signed_in'; shop: Shop }
  /** The phone's storage could not be read. */
  | { phase: 'failed' };

/** Who is signed in on this phone, and their shop. Opening, signing in and leaving take turns. */
export function createAccount(device: Device, secrets: Secrets) {
  const store = createStore<AccountState>(() => ({ phase: 'closed' }));
  const become = (state: AccountState) => store.setState(state, true);
  const inTurn = createLane();
  const api = createAccountApi(device.transport);
  const storedSignIn = storedSecret<SignIn>(secrets, 'gerla.signIn');
  const storedDeparture = storedSecret<Departure>(secrets, 'gerla.departure');
  const tokensToRevoke = storedSecret<string[]>(secrets, 'gerla.tokensToRevoke');

  function currentShop() {
    const state = store.getState();
    return state.phase === 'signed_in' ? state.shop : null;
  }

  /** A sign-out without signal still ends that sign-in, and its notifications, at the next chance. */
  async function revokeTokens() {
    for (const token of (await inTurn(tokensToRevoke.read)) ?? []) {
      await api.signOut(token).catch((error: unknown) => {
        if (!refusalOf(error)) throw error;
      });
      await inTurn(async () =>
        tokensToRevoke.write(((await tokensToRevoke.read()) ?? []).filter((other) => other !== token)),
      );
    }
  }
  const revokeTokensIfPossible = () => void revokeTokens().catch(() => undefined);

  async function enter(signIn: SignIn) {
    // Should storing fail, the next 401 brings the same event again.
    const whileSignedIn = (task: () => Promise<void>) =>
      void inTurn(() => (currentShop() === shop ? task() : undefined)).catch(() => undefined);
    const shop: Shop = await openShop(device, signIn, {
      onAccessToken: (accessToken) => whileSignedIn(() => storedSignIn.write({ ...signIn, accessToken })),
      onExpired: () => whileSignedIn(() => leave({ expired: true })),
    });
    become({ phase: 'signed_in', shop });
  }

  async function leave({ expired }: Pick<Departure, 'expired'>) {
    const shop = currentShop();
    if (!shop) return;
    try {
      await shop.leave();
      const departure = {
        email: shop.view.getState().seller.email,
        expired,
        waiting: shop.status.getState().waiting.length,
      };
      const ended = await storedSignIn.read();
      if (ended && !expired)
        await tokensToRevoke.write([...((await tokensToRevoke.read()) ?? []), ended.refreshToken]);
      await storedDeparture.write(departure);
      await storedSignIn.remove();
      become({ phase: 'signed_out', departure });
      revokeTokensIfPossible();
    } catch {
      become({ phase: 'failed' });
    }
  }

  async function open() {
    if (currentShop()) return;
    const signIn = await storedSignIn.read();
    if (signIn) await enter(signIn);
    else become({ phase: 'signed_out', departure: await storedDeparture.read() });
    revokeTokensIfPossible();
  }

  return {
    store,

    /** Picks up the stored sign-in. It needs no network. */
    open: () => inTurn(() => open().catch(() => become({ phase: 'failed' }))),

    /** Lets go of the storage, and stays signed in. */
    close: () =>
      inTurn(async () => {
        const shop = currentShop();
        become({ phase: 'closed' });
        await shop?.close();
      }),

    signIn: (credentials: Credentials) =>
      inTurn(async () => {
        if (store.getState().phase !== 'signed_out') return;
        await storedSignIn.write(await api.signIn(credentials));
        await open();
      }),

    signOut: () => inTurn(() => leave({ expired: false })),
  };
}
