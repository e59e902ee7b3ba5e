import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';

import { Hono } from 'hono';
import { z } from 'zod';

import { createApp, type AppOptions } from '@server/app';
import { openDatabase } from '@server/db/openDatabase';
import { listen } from '@server/listen';

import { createClock, type Clock } from './clock';
import type { Send } from './marketplace/apiCaller';
import { createMarketplace, type Marketplace } from './marketplace/marketplace';
import { faults, type NodeEnv } from './standIn/faults';
import { createSwitches, switchChangeSchema, type Switches } from './standIn/switches';

const IN_MEMORY = 'file::memory:';
/** For hashes that never reach a disk. Real ones would cost every test half a second. */
const CHEAP_HASH = { N: 16, r: 1, p: 1 };

export interface DevServerOptions extends Omit<AppOptions, 'db' | 'now'> {
  databaseUrl?: string;
  port?: number;
  host?: string;
  /** Lifts the content security policy, which holds the web app to the server that serves it. */
  anyBackend?: boolean;
  /** Pages to serve beside the app. */
  pages?: (marketplace: Marketplace, switches: Switches) => Hono;
  /** Fills the database before the server listens, so that a healthy server is a ready one. */
  load?: (world: { marketplace: Marketplace; clock: Clock }) => Promise<unknown>;
}

/** The real backend with a movable clock, behind the fault switches. By default in memory, on a free port. */
export async function startDevServer({
  databaseUrl = IN_MEMORY,
  port = 0,
  host = '127.0.0.1',
  operatorKey = randomUUID(),
  anyBackend = false,
  pages,
  load,
  ...appOptions
}: DevServerOptions = {}) {
  const db = await openDatabase(databaseUrl);
  const clock = createClock();
  const switches = createSwitches();
  const passwordCost = databaseUrl === IN_MEMORY ? CHEAP_HASH : undefined;
  const backend = await createApp({ passwordCost, ...appOptions, db, operatorKey, now: clock.now });
  const send: Send = (path, init) => backend.request(path, init);
  const marketplace = createMarketplace(send, operatorKey, clock);
  await load?.({ marketplace, clock });

  const sockets = new Set<Socket>();
  const app = new Hono<NodeEnv>()
    .use(async (c, next) => {
      const { socket } = c.env.incoming;
      sockets.add(socket);
      c.env.outgoing.once('close', () => sockets.delete(socket));
      await next();
      if (anyBackend) c.header('Content-Security-Policy', undefined);
    })
    .get('/dev/switches', (c) => c.json(switches.get()))
    .put('/dev/switches', async (c) => {
      const change = switchChangeSchema.safeParse(await c.req.json().catch(() => null));
      if (!change.success) return c.text(z.prettifyError(change.error), 422);
      switches.set(change.data);
      return c.json(switches.get());
    })
    .route('/', pages?.(marketplace, switches) ?? new Hono())
    .use('/api/*', faults(switches, send))
    .all('*', (c) => backend.fetch(c.req.raw, c.env));
  const server = await listen(app, { port, host });

  return {
    url: server.url,
    apiUrl: `${server.url}/api`,
    port: server.port,
    operatorKey,
    db,
    clock,
    switches,
    marketplace,
    async stop() {
      // A request that a switch holds would keep a clean stop waiting.
      for (const socket of sockets) socket.destroy();
      await server.stop();
      await db.destroy();
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
