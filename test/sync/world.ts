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

  async function serve(request: BackendRequest) {
    const { method, path, query = {}, body, headers } = request;
    const isJson = body && !(body instanceof FormData);
    underWay++;
    const response = await app.request(`/api${path}?${new URLSearchParams(query)}`, {
      method,
      headers: { ...(isJson && { 'Content-Type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status } = response;
    const text = await response.text();
    const answer = { status, body: text && JSON.parse(text), date: response.headers.get('Date') };
    underWay--;
    world.onAnswer(request, answer);
    return answer;
  }

  /** Resolves once all that is left to happen waits for the clock, or for the test. */
  async function settle() {
    do await nextTurn();
    while (underWay > 0);
  }

  const world = {
    clock,
    db,
    serve,
    settle,
    onAnswer(_request, _answer) {},
    marketplace: createMarketplace(app.request, OPERATOR_KEY, { ...clock, at: (_, work) => work() }),
    restartServer: () => drawEpoch(db),
    async pass(ms: number) {
      const end = clock.now() + ms;
      do await settle();
      while (clock.step(end));
    },
  };
  return world;
}

export type World = Awaited<ReturnType<typeof createWorld>>;
