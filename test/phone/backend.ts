import { randomUUID } from 'node:crypto';

import { createClock } from '@dev/clock';
import type { Send } from '@dev/marketplace/apiCaller';
import { createMarketplace } from '@dev/marketplace/marketplace';
import { createApp } from '@server/app';
import { openDatabase } from '@server/db/openDatabase';

/** The real routes on a database in memory. They are called directly, since fake timers would outrun a socket. */
export async function openBackend() {
  const db = await openDatabase('file::memory:');
  const clock = createClock();
  const operatorKey = randomUUID();
  const app = await createApp({ db, operatorKey, now: clock.now, passwordCost: { N: 16, r: 1, p: 1 } });
  const send: Send = (path, init) => app.request(path, init);

  return { clock, send, marketplace: createMarketplace(send, operatorKey, clock), close: () => db.destroy() };
}

export type Backend = Awaited<ReturnType<typeof openBackend>>;
