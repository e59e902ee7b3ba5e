import { setImmediate } from 'node:timers/promises';

import { millisecondsInMinute } from 'date-fns/constants';

import { loggable } from './logging';
import type { Services } from './services';

const EVERY_MS = 15 * millisecondsInMinute;
const BATCH = 500;

const EXPIRING = ['accessTokens', 'signIns', 'signInFailures', 'idempotencyKeys'] as const;

/** Deletes in small batches and yields between them, because SQLite holds up every request while it works. */
export async function clearExpired({ db, now }: Pick<Services, 'db' | 'now'>, signal?: AbortSignal) {
  for (const table of EXPIRING) {
    while (!signal?.aborted) {
      const batch = db.selectFrom(table).select('id').where('expiresAt', '<=', now()).limit(BATCH);
      const { numDeletedRows } = await db.deleteFrom(table).where('id', 'in', batch).executeTakeFirst();
      if (numDeletedRows < BATCH) break;
      await setImmediate();
    }
  }
}

/** Clears what has expired, now and from then on. Returns the way to stop. */
export function startHousekeeping(services: Services) {
  const stopping = new AbortController();
  const clear = () =>
    clearExpired(services, stopping.signal).catch((error: unknown) =>
      services.logger.warn({ error: loggable(error) }, 'housekeeping failed'),
    );

  let round = clear();
  const timer = setInterval(() => (round = round.then(clear)), EVERY_MS);
  return async () => {
    clearInterval(timer);
    stopping.abort();
    await round;
  };
}
