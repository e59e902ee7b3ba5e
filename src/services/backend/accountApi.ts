import type { Credentials, SignIn } from '@domain/schemas/seller';

import { ask } from './answer';
import type { Transport } from './transport';

/** The routes that need no access token. */
export function createAccountApi(transport: Transport, signal?: AbortSignal) {
  const post = async <Answer>(path: string, body: unknown, expect: keyof Answer | null) =>
    (await ask<Answer>(transport, { method: 'POST', path, body, signal, expect })).answer;

  return {
    signIn: (credentials: Credentials) => post<SignIn>('/auth/sign-in', credentials, 'refreshToken'),
    refresh: (refreshToken: string) =>
      post<Pick<SignIn, 'accessToken'>>('/auth/refresh', { refreshToken }, 'accessToken'),
    signOut: (refreshToken: string) => post<void>('/auth/sign-out', { refreshToken }, null),
  };
}
