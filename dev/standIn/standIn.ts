import { startDevServer, type DevServerOptions } from '../devServer';

/** The same tokens on every run, from `stand-in-access-1` on. Their number keeps sign-ins apart. */
function fixedTokens() {
  const issued = { access: 0, refresh: 0 };
  return (kind: keyof typeof issued) => `stand-in-${kind}-${++issued[kind]}`;
}

export const startStandIn = (options: Omit<DevServerOptions, 'databaseUrl' | 'newToken'> = {}) =>
  startDevServer({ ...options, newToken: fixedTokens() });
