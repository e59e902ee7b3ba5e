import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';

import { getRequestListener } from '@hono/node-server';

/** Longer than the app's 10 s between polls and a proxy's usual 60 s, so neither reuses a closing connection. */
const KEEP_ALIVE_MS = 65_000;
const STOP_GRACE_MS = 8000;

interface App {
  fetch: Parameters<typeof getRequestListener>[0];
}

export async function listen(app: App, { port, host }: { port: number; host: string }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, getRequestListener(app.fetch));
  let underWay = 0;
  // Node's own idle check spares the sockets that a browser opens ahead of need.
  const hangUpIfDone = () => {
    if (!server.listening && underWay === 0) server.closeAllConnections();
  };
  server.on('request', (_request, response) => {
    underWay += 1;
    response.on('close', () => {
      underWay -= 1;
      hangUpIfDone();
    });
  });

  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;

  return {
    port: address.port,
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,

    /** Takes no new request, and gives those under way some seconds to finish. */
    async stop() {
      const grace = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
      const closed = once(server.close(), 'close');
      hangUpIfDone();
      await closed;
      clearTimeout(grace);
    },
  };
}
