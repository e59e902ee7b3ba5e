import { UNDO_MS } from '@/sync/queue/queue';

import { A_WHILE, gate, marketForFile } from './market';
import { failing, keyOf, working } from './phone';

const openStall = marketForFile();

describe('promise 1: stored first', () => {
  test('an action is neither shown nor sent until it is stored', async () => {
    const { world, phone, first, shown, held } = await openStall();
    const disk = gate();
    phone.storage = (operation, perform) => disk.opened.then(() => perform(operation));

    void phone.shop.move([first], 'ready');
    await world.settle();
    expect([shown(first), phone.sent]).toEqual(['confirmed', []]);

    disk.open();
    await world.settle();
    expect([shown(first), await held(first)]).toEqual(['ready', 'ready']);
  });

  test('a batch that fails halfway is rejected, and none of it goes out after a restart', async () => {
    const { phone, reservations, shown } = await openStall();
    phone.storage = async (operation, perform) => {
      if (operation.method !== 'multiSet') return perform(operation);
      perform({ batch: operation.batch.slice(0, 1) });
      return failing();
    };

    await expect(phone.shop.move(reservations, 'ready')).rejects.toThrow();
    phone.storage = working;
    await phone.restart();
    expect(reservations.map(shown)).toEqual(['confirmed', 'confirmed', 'confirmed']);
    expect(phone.sent).toEqual([]);
  });

  test('half a batch that could not be removed either goes once the storage works again', async () => {
    const { world, phone, reservations } = await openStall();
    phone.storage = async (operation, perform) => {
      if (operation.method === 'multiSet') perform({ batch: operation.batch.slice(0, 1) });
      return failing();
    };
    await expect(phone.shop.move(reservations, 'ready')).rejects.toThrow();
    expect(phone.disk.actions()).toHaveLength(1);

    phone.storage = working;
    await world.pass(1000);
    expect(phone.disk.actions()).toEqual([]);
  });
});

describe('promise 2: loaded first, written in turn', () => {
  test('actions after a restart line up behind the stored ones', async () => {
    const { phone, reservations, held, reconnect } = await openStall({ status: 'pending', count: 6 });
    phone.network = failing;
    for (const to of ['confirmed', 'ready', 'collected']) {
      await phone.shop.move(reservations, to);
      await phone.restart();
    }

    await reconnect();
    expect(await Promise.all(reservations.map(held))).toEqual(Array(6).fill('collected'));
    expect(phone.status.refused).toEqual([]);
  });

  test('a double tap queues one action', async () => {
    const { phone, first } = await openStall();
    const taps = await Promise.all([phone.shop.move([first], 'ready'), phone.shop.move([first], 'ready')]);
    expect(taps.map(({ count }) => count)).toEqual([1, 0]);
  });

  test('a queue that cannot be loaded keeps the shop shut, and is whole at the next try', async () => {
    const { phone, first } = await openStall();
    phone.network = failing;
    await phone.shop.move([first], 'ready');
    phone.storage = (operation, perform) =>
      String(operation.batch).includes('/queue/') ? failing() : working(operation, perform);
    await phone.restart();
    expect(phone.state.phase).toBe('failed');

    phone.storage = working;
    await phone.account.open();
    expect(phone.status.waiting).toHaveLength(1);
  });
});

describe('promise 3: one sender', () => {
  test('it sends one action at a time, in order, and starts again by itself', async () => {
    const { world, phone, reservations, held } = await openStall();
    phone.shop.setInView(false);
    phone.network = failing;
    for (const reservation of reservations) await phone.shop.move([reservation], 'collected');
    await world.settle();

    const line = gate();
    phone.requests = [];
    phone.network = (request, send) => line.opened.then(() => send(request));
    await world.pass(A_WHILE);
    expect(phone.sent).toHaveLength(1);
    void phone.shop.tryNow();
    await world.settle();
    expect(phone.sent).toHaveLength(1);

    line.open();
    await world.settle();
    expect(phone.sent.map(({ path }) => path.split('/')[2])).toEqual(reservations.map(({ id }) => id));
    expect(await held(reservations[2])).toBe('collected');
  });

  test('a move that can be undone is held back, and can no longer be undone once it is out', async () => {
    const { world, phone, first, shown, held } = await openStall();
    const slip = await phone.shop.move([first], 'collected', { undoable: true });
    await world.pass(UNDO_MS - 1);
    expect([await slip.undo(), shown(first), phone.sent]).toEqual([true, 'confirmed', []]);

    const meant = await phone.shop.move([first], 'ready', { undoable: true });
    await world.pass(UNDO_MS);
    expect([await meant.undo(), await held(first)]).toEqual([false, 'ready']);
  });
});

describe('promise 4: one key, one payload', () => {
  test('an action whose answer was lost takes effect once, and is no conflict', async () => {
    const { world, seller, phone, offer, first, reconnect } = await openStall();
    phone.network = (request, send) => send(request).then(failing);
    await phone.shop.move([first], 'cancelled', { reason: 'Hail' });
    const [{ id }] = phone.status.waiting;
    await world.pass(A_WHILE);
    await phone.restart();
    await reconnect();

    expect(phone.sent.length).toBeGreaterThan(2);
    for (const request of phone.sent)
      expect([keyOf(request), request.body]).toEqual([id, phone.sent[0].body]);
    expect((await seller.offer(offer)).stock).toBe(7);
    expect(phone.status).toMatchObject({ waiting: [], refused: [] });
  });
});

describe('promise 5: no last attempt', () => {
  const answering = (status, body) => async () => ({ status, body });

  test.each([
    ['no answer', failing],
    ['a 500', answering(500, { code: 'internal_error', message: '' })],
    ['a 429', answering(429, { code: 'too_many_attempts', message: '' })],
    ['a Wi-Fi login page', answering(200, '<h1>Free Wi-Fi</h1>')],
    ['a Wi-Fi portal’s JSON', answering(200, { captive: true })],
    ['a proxy’s 401 page', answering(401, '<h1>Log in</h1>')],
    ['a gateway’s own error', answering(403, { code: 403, message: 'Forbidden' })],
  ])('%s keeps the action, counts attempts and backs off to 30 s', async (_, network) => {
    const { world, phone, first, held, reconnect } = await openStall();
    phone.network = network;
    await phone.shop.move([first], 'collected');
    await world.pass(600_000);

    const pauses = phone.sent.slice(1).map(({ sentAt }, at) => (sentAt - phone.sent[at].sentAt) / 1000);
    expect(pauses).toEqual([1, 2, 4, 8, 16, ...Array(18).fill(30)]);
    expect(phone.disk.actions()).toMatchObject([{ attempts: 24, answer: null }]);
    expect(phone.status.offline).toBe(true);

    await reconnect();
    expect([await held(first), phone.status.offline]).toEqual(['collected', false]);
  });
});

describe('promise 6: a refusal ends that action alone', () => {
  test('a hand-over behind a refused confirmation is still sent', async () => {
    const { seller, phone, first, held, reconnect } = await openStall({ status: 'pending' });
    phone.network = failing;
    for (const to of ['confirmed', 'ready', 'collected']) await phone.shop.move([first], to);
    await seller.move(first, 'confirmed');

    await reconnect();
    expect(await held(first)).toBe('collected');
    expect(phone.status.refused).toMatchObject([{ payload: { to: 'confirmed' } }]);
  });

  test('the server wins, and the notice outlives restarts until it is dismissed', async () => {
    const { seller, phone, first, shown, reconnect } = await openStall();
    phone.network = failing;
    await phone.shop.move([first], 'collected');
    await seller.customerCancels(first);
    await reconnect();
    await phone.restart();
    expect([shown(first), phone.status.refused.length]).toEqual(['cancelled', 1]);

    await phone.shop.dismissNotices([phone.status.refused[0].id]);
    await phone.restart();
    expect([phone.status.refused, phone.disk.actions()]).toEqual([[], []]);
  });

  test('dismissing never removes an action that waits', async () => {
    const { phone, first } = await openStall();
    phone.network = failing;
    await phone.shop.move([first], 'collected');
    await phone.shop.dismissNotices([phone.status.waiting[0].id]);
    expect(phone.disk.actions()).toHaveLength(1);
  });
});
