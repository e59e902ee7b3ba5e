import type { SignIn } from '@domain/schemas/seller';

import { createAccountApi } from './accountApi';
import { ask, type Call } from './answer';
import { BackendError, refusalOf } from './failure';
import type { Transport } from './transport';

export type Client = <Answer>(call: Call<Answer>) => Promise<Answer>;

/** How a call ended: whether the API answered, and its `Date` header if it did so with success. */
export interface Contact {
  answered: boolean;
  date?: string;
}

export interface SignInEvents {
  onAccessToken(accessToken: string): void;
  /** The server refused the refresh token. */
  onExpired(): void;
}

interface Options extends SignInEvents {
  transport: Transport;
  signIn: SignIn;
  /** Aborts all calls, and refuses later ones. */
  signal: AbortSignal;
  /** Hears that a call starts, and returns what hears its end. */
  onCall(): (contact: Contact) => void;
}

const isUnauthorized = (error: unknown) => refusalOf(error)?.status === 401;

/** Calls the API as one signed-in seller. A 401 causes one refresh, which all callers share. */
export function createClient({
  transport,
  signIn,
  signal,
  onCall,
  onAccessToken,
  onExpired,
}: Options): Client {
  const account = createAccountApi(transport, signal);
  let { accessToken } = signIn;
  let refreshing: Promise<void> | null = null;

  async function refresh() {
    try {
      ({ accessToken } = await account.refresh(signIn.refreshToken));
      onAccessToken(accessToken);
    } catch (error) {
      if (!refusalOf(error)) throw error;
      onExpired();
      throw new BackendError({ kind: 'signed_out' });
    } finally {
      refreshing = null;
    }
  }

  async function withToken<Answer>(call: Call<Answer>) {
    if (signal.aborted) throw new BackendError({ kind: 'signed_out' });
    return ask(transport, {
      ...call,
      signal,
      headers: { ...call.headers, Authorization: `Bearer ${accessToken}` },
    });
  }

  async function withFreshToken<Answer>(call: Call<Answer>) {
    const tokenUsed = accessToken;
    try {
      return await withToken(call);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    // A 401 that arrives late finds the token already renewed.
    if (tokenUsed === accessToken) await (refreshing ??= refresh());
    return withToken(call).catch((error: unknown) => {
      // The sign-in was just confirmed, so this is the server's trouble and must not end an action.
      throw isUnauthorized(error) ? new BackendError({ kind: 'busy', status: 401 }) : error;
    });
  }

  return async (call) => {
    const onEnd = onCall();
    try {
      const { answer, date } = await withFreshToken(call);
      onEnd({ answered: true, date });
      return answer;
    } catch (error) {
      onEnd({ answered: refusalOf(error) !== null });
      throw error;
    }
  };
}
