import type { Secrets } from '@/services/secrets';

import { seal, unseal } from './envelope';

/** One versioned value in the phone's secure storage. */
export function storedSecret<Value>(secrets: Secrets, key: string) {
  return {
    write: (value: Value) => secrets.write(key, seal(value)),
    remove: () => secrets.remove(key),

    /** Null also for a value that cannot be read: signing in again replaces it, and nothing is lost. */
    async read() {
      const text = await secrets.read(key);
      try {
        return text === null ? null : (unseal(text) as Value);
      } catch {
        return null;
      }
    },
  };
}
