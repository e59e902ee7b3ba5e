import { type Gerla, installGerla } from './gerlaProcess';
import { openShop, OPERATOR_KEY } from './testShop';

/** A fresh installation of the `gerla` command for each test of a file. */
export function gerlaForEachTest() {
  const gerla = {} as Gerla;
  beforeEach(async () => void Object.assign(gerla, await installGerla()));
  afterEach(() => gerla.remove());
  return gerla;
}

export const serveWithKey = (gerla: Gerla, settings = {}) =>
  gerla.serve({ GERLA_OPERATOR_KEY: OPERATOR_KEY, ...settings });

/** A running server with a seller, an offer and a slot. `serveAgain` starts the next one at the same address. */
export async function serveShop(gerla: Gerla, settings = {}) {
  const server = await serveWithKey(gerla, settings);
  const shop = await openShop(server.url, Date.now);
  return {
    server,
    shop,
    offer: await shop.addOffer({ stock: 9999 }),
    slot: await shop.addSlot(),
    serveAgain: (changed = {}) =>
      serveWithKey(gerla, { ...settings, PORT: new URL(server.url).port, ...changed }),
  };
}
