import { pino } from 'pino';

import { type AppOptions, createApp } from '@server/app';
import { openDatabase } from '@server/db/openDatabase';
import { listen } from '@server/listen';

import { createClient } from './client';
import { createTestDatabase } from './testDatabase';
import { openShop, OPERATOR_KEY } from './testShop';

/** A Friday, 09:00 in Zurich. */
export const START = Date.parse('2027-03-05T08:00:00.000Z');

/** The real app on a port and a database of its own, with a clock that stands still until it is moved. */
export async function startServer({
  databaseUrl,
  ...options
}: Partial<AppOptions> & { databaseUrl?: string } = {}) {
  const own = databaseUrl ? undefined : await createTestDatabase();
  const db = await openDatabase(databaseUrl ?? own.url);
  const clock = { time: START };
  const now = () => clock.time;
  const logs: string[] = [];
  const logger = pino({ level: 'debug' }, { write: (line) => logs.push(line) });

  const passwordCost = { N: 16, r: 1, p: 1 };
  const app = await createApp({ db, now, logger, passwordCost, operatorKey: OPERATOR_KEY, ...options });
  const { url, stop } = await listen(app, { port: 0, host: '127.0.0.1' });
  const anyone = createClient(url);

  return {
    url,
    db,
    clock,
    logs,
    anyone,
    operator: anyone.as(OPERATOR_KEY),
    openShop: (details?) => openShop(url, now, details),
    async stop() {
      await stop();
      await db.destroy();
      await own?.drop();
    },
  };
}

/** One server for all tests of a file. Its clock goes back to START before each. */
export function serverForFile(options?: Partial<AppOptions>) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  beforeEach(() => void (server.clock.time = START));
  afterAll(() => server.stop());
  return server;
}
