import { setImmediate as nextTurn } from 'node:timers/promises';

import type { BackendRequest } from '@/services/backend/transport';
import { createMarketplace } from '@dev/marketplace/marketplace';
import { createApp } from '@server/app';
import { drawEpoch } from '@server/db/installation';
import { openDatabase } from '@server/db/openDatabase';

import { createVirtualClock } from './virtualClock';
import { START } from '../server/testServer';
import { OPERATOR_KEY } from '../server/testShop';

/** The real routes on a virtual clock, reached without a socket. */
export async function createWorld() {
  const clock = createVirtualClock(START);
  const db = await openDatabase('file::memory:');
  const passwordCost = { N: 16, r: 1, p: 1 };
  const app = await createApp({ db, now: clock.now, passwordCost, operatorKey: OPERATOR_KEY });
  let underWay = 0;

  async function serve({ method, path, query = {}, body, headers }: BackendRequest) {
    underWay++;
    const response = await app.request(`/api${path}?${new URLSearchParams(query)}`, {
      method,
      headers: { ...(body && { 'Content-Type': 'application/json' }), ...headers },
      body: JSON.stringify(body),
    });
    const answer = response.status === 204 ? '' : JSON.parse(await response.text());
    underWay--;
    return { status: response.status, body: answer, date: response.headers.get('Date') };
  }

  /** Resolves once all that is left to happen waits for the clock, or for the test. */
  async function settle() {
    do await nextTurn();
    while (underWay > 0);
  }

  return {
    clock,
    db,
    serve,
    settle,
    marketplace: createMarketplace(app.request, OPERATOR_KEY, { ...clock, at: (_, work) => work() }),
    restartServer: () => drawEpoch(db),
    async pass(ms: number) {
      const end = clock.now() + ms;
      do await settle();
      while (clock.step(end));
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
