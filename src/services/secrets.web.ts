import type { Secrets } from './secrets';

/** A browser has no keychain. The server's content security policy keeps other scripts away from these. */
export const secrets: Secrets = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
