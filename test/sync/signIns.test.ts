import { A_WHILE, gate, marketForFile } from './market';
import { failing, keyOf, working } from './phone';
import { HOUR } from '../server/testShop';

const openStall = marketForFile();

const isRefresh = ({ path }) => path === '/auth/refresh';

async function withExpiredToken() {
  const stall = await openStall();
  stall.phone.shop.setInView(false);
  await stall.world.pass(HOUR);
  return stall;
}

describe('promise 9: one refresh', () => {
  test('all callers share it', async () => {
    const { phone, reservations } = await withExpiredToken();
    const answers = await Promise.all(reservations.map(({ id }) => phone.shop.api.reservation(id)));
    expect(answers).toEqual(reservations);
    expect(phone.requests.filter(isRefresh)).toHaveLength(1);
  });

  test('a refresh that gets no answer signs nobody out', async () => {
    const { world, phone, first, held, reconnect } = await withExpiredToken();
    phone.network = (request, send) => (isRefresh(request) ? failing() : send(request));
    await phone.shop.move([first], 'ready');
    await world.pass(A_WHILE);
    expect(phone.state.phase).toBe('signed_in');

    await reconnect();
    expect(await held(first)).toBe('ready');
  });

  test('a start without network shows the cache, though the token has expired', async () => {
    const { phone, reservations } = await withExpiredToken();
    phone.network = failing;
    await phone.restart();
    expect(reservations.map(({ id }) => phone.view.reservations.get(id))).toEqual(reservations);
  });

  test('a refused refresh signs out mid-queue, and the rest goes out after signing in', async () => {
    const { world, seller, phone, reservations, held } = await openStall();
    const ended = gate();
    phone.network = (request, send) => send(request).finally(() => keyOf(request) && ended.opened);
    await phone.shop.move(reservations, 'collected');
    await world.settle();
    await seller.endSignIns();
    ended.open();
    await world.settle();
    expect(phone.state.departure).toEqual({ email: seller.email, expired: true, waiting: 2 });

    await phone.signIn(seller);
    expect(await Promise.all(reservations.map(held))).toEqual(['collected', 'collected', 'collected']);
  });
});

describe('promise 10: everything belongs to one sign-in', () => {
  test('another seller on the same phone neither sees nor sends any of it', async () => {
    const { world, seller, phone, first, held } = await openStall();
    phone.network = failing;
    await phone.shop.move([first], 'collected');
    await phone.account.signOut();

    Object.assign(phone, { network: working, requests: [] });
    await phone.signIn(await world.marketplace.addSeller());
    await world.pass(A_WHILE);
    expect([phone.view.reservations.size, phone.status.waiting, phone.sent]).toEqual([0, [], []]);

    await phone.account.signOut();
    await phone.signIn(seller);
    expect(await held(first)).toBe('collected');
  });

  test('signing out aborts requests, stops timers and takes no further action', async () => {
    const { world, phone, first } = await openStall();
    const { shop } = phone;
    phone.network = () => gate().opened;
    await shop.move([first], 'ready');
    await phone.account.signOut();
    await expect(shop.move([first], 'collected')).rejects.toThrow();
    await world.pass(A_WHILE);

    expect(phone.sent.map(({ signal }) => signal.aborted)).toEqual([true]);
    expect(phone.requests.at(-1).path).toBe('/auth/sign-out');
  });

  test('signing out leaves nothing about customers on the phone, not even in a notice', async () => {
    const { world, seller, phone, first, reservations } = await openStall();
    await seller.customerCancels(first);
    await phone.shop.move([first], 'collected');
    await world.settle();
    phone.network = failing;
    await phone.shop.move(reservations, 'ready');
    await phone.account.signOut();

    const stored = [...phone.disk.values.values()].join();
    for (const { customerName, customerPhone, qrToken } of reservations) {
      for (const detail of [customerName, customerPhone, qrToken]) expect(stored).not.toContain(detail);
    }
    expect(phone.disk.actions()).toHaveLength(3);
  });

  test('a sign-out without signal ends that sign-in on the server at the next start', async () => {
    const { world, phone } = await openStall();
    const { refreshToken } = JSON.parse(phone.disk.values.get('gerla.signIn')).data;
    phone.network = failing;
    await phone.account.signOut();
    await world.settle();
    phone.network = working;
    await phone.restart();

    const answer = await world.serve({ method: 'POST', path: '/auth/refresh', body: { refreshToken } });
    expect(answer.status).toBe(401);
  });
});
