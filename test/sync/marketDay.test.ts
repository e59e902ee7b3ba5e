import { toIso } from '@domain/zurichTime';

import { A_WHILE, marketForFile } from './market';
import { failing } from './phone';
import { DAY, HOUR, MINUTE } from '../server/testShop';

const openStall = marketForFile();

test('120 hand-overs without signal, on a phone that dies twice, arrive once, in order and with their times', async () => {
  const { world, seller, phone, reservations, reconnect } = await openStall({ count: 120 });
  phone.network = failing;
  const times = new Map();
  for (const [at, reservation] of reservations.entries()) {
    await world.pass(MINUTE);
    await phone.shop.move([reservation], 'collected');
    times.set(reservation.id, [toIso(world.clock.now())]);
    if (at === 40 || at === 90) await phone.restart();
  }

  await world.settle();
  phone.requests = [];
  await reconnect();
  const { Authorization } = phone.sent.at(-1).headers;
  const admitted = phone.sent.filter(({ headers }) => headers.Authorization === Authorization);
  expect(admitted.map(({ path }) => path.split('/')[2])).toEqual([...times.keys()]);
  const recorded = (await seller.reservations()).map(({ id, history }) => [
    id,
    history.slice(2).map(({ at }) => at),
  ]);
  expect(new Map(recorded)).toEqual(times);
  expect(phone.disk.actions()).toEqual([]);
});

describe('a phone whose clock is wrong', () => {
  const YEARS = 9000 * DAY;

  test.each([-YEARS, -HOUR, HOUR, YEARS])(
    'by %i ms records the true time, also after a start offline',
    async (error) => {
      const { world, seller, phone, first, reconnect } = await openStall();
      phone.clockError = error;
      await world.pass(A_WHILE);
      phone.network = failing;
      await phone.restart();
      await world.pass(MINUTE);
      const actedAt = toIso(world.clock.now());
      await phone.shop.move([first], 'collected');
      await world.pass(MINUTE);

      await reconnect();
      expect((await seller.reservation(first)).history.at(-1).at).toBe(actedAt);
    },
  );

  test('and jumps about without signal keeps the order and a history that runs forwards', async () => {
    const { world, seller, phone, first, reconnect } = await openStall({ status: 'pending' });
    phone.network = failing;
    for (const [to, error] of Object.entries({ confirmed: YEARS, ready: -YEARS, collected: 0 })) {
      phone.clockError = error;
      await phone.shop.move([first], to);
      await phone.restart();
    }

    await reconnect();
    const { history } = await seller.reservation(first);
    const times = [...history.map(({ at }) => at), toIso(world.clock.now())];
    expect(history.map(({ to }) => to)).toEqual(['pending', 'confirmed', 'ready', 'collected']);
    expect(times).toEqual([...times].sort());
  });

  test('after a flat battery still shows today', async () => {
    const { world, phone } = await openStall();
    Object.assign(phone, { network: failing, clockError: -YEARS });
    await phone.restart();
    expect(phone.shop.now()).toBe(world.clock.now());
  });

  test('and jumps ahead during a call drops nothing from the cache', async () => {
    const { phone } = await openStall();
    phone.network = (request, send) => send(request).finally(() => (phone.clockError = 40 * DAY));
    await phone.shop.refresh();
    expect(phone.view.reservations.size).toBe(3);
  });
});

test('a phone gets back the days that it dropped while the server’s clock ran ahead', async () => {
  const { world, phone, reconnect } = await openStall();
  const date = new Date(world.clock.now() + 40 * DAY).toUTCString();
  phone.network = async (request, send) => ({ ...(await send(request)), date });
  await phone.shop.refresh();
  expect(phone.view.reservations.size).toBe(0);

  await reconnect();
  expect(phone.view.reservations.size).toBe(3);
});
