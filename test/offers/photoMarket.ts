import { marketForFile } from '../sync/market';
import { createPhone } from '../sync/phone';

/** Like `marketForFile`, with a phone whose line also carries photos. Time stands still while one is processed. */
export function photoMarketForFile() {
  const openStall = marketForFile();
  let phone;
  afterEach(() => phone?.switchOff());

  return async (wish) => {
    const { world: plain, phone: unused, seller, offer, first, held } = await openStall(wish);
    unused.switchOff();
    let upload;

    function serve(request) {
      if (!(request.body instanceof FormData)) return plain.serve(request);
      return (upload = seller.api.post(request.path, request.body).then(
        (body) => ({ status: 201, body }),
        (refused) => ({ status: refused.status, body: refused.status }),
      ));
    }

    async function settle() {
      const awaited = upload;
      await awaited;
      await plain.settle();
      if (upload !== awaited) await settle();
    }

    async function pass(ms: number) {
      const end = plain.clock.now() + ms;
      do await settle();
      while (plain.clock.step(end));
    }

    const world = { ...plain, serve, settle, pass };
    phone = createPhone(world);
    await phone.restart();
    await phone.signIn(seller);
    return { world, phone, seller, offer, first, held };
  };
}
