import { scanVerdict } from '@domain/scanVerdict';

import { A_WHILE, gate, marketForFile } from './market';
import { failing, keyOf, working } from './phone';

const openStall = marketForFile();

const onlyActions = (request, send) => (keyOf(request) ? send(request) : failing());

describe('promise 7: an old answer never overwrites a newer one', () => {
  test('a slow answer from /changes holds the next call back', async () => {
    const { world, seller, phone, first, shown } = await openStall();
    const slow = gate();
    await seller.move(first, 'ready');
    phone.network = (request, send) => send(request).finally(() => slow.opened);
    void phone.shop.refresh();
    await world.settle();

    phone.network = working;
    await seller.move(first, 'collected');
    void phone.shop.refresh();
    await world.settle();
    slow.open();
    await world.settle();
    expect(shown(first)).toBe('collected');
  });

  test('the answer to an action does not write the cache', async () => {
    const { world, phone, first, held } = await openStall();
    const before = phone.shop.cache.getState();
    phone.network = onlyActions;
    await phone.shop.move([first], 'ready');
    await world.settle();
    expect(await held(first)).toBe('ready');
    expect(phone.shop.cache.getState()).toBe(before);
  });

  test('after the server restarts, the lists are loaded again and the queue is kept', async () => {
    const { world, seller, phone, first, shown } = await openStall();
    phone.network = (request, send) => (keyOf(request) ? failing() : send(request));
    await phone.shop.move([first], 'ready');
    await world.restartServer();
    const later = await seller.reserve();

    expect(await phone.shop.refresh()).toBe(true);
    expect([shown(first), shown(later), phone.status.waiting.length]).toEqual(['ready', 'pending', 1]);
  });
});

describe('promise 8: stock and booked neither flicker nor count twice', () => {
  function watchFigures({ phone, offer, slot }) {
    const read = () =>
      `${phone.view.offers.get(offer.id).stock} left, ${phone.view.slots.get(slot.id).booked} booked`;
    const seen = new Set();
    phone.shop.view.subscribe(() => seen.add(read()));
    return { read, seen };
  }

  test('a cancellation counts once from the tap until the cache has it', async () => {
    const stall = await openStall();
    const { seen } = watchFigures(stall);
    await stall.phone.shop.move([stall.first], 'cancelled', { reason: 'Hail' });
    await stall.world.pass(A_WHILE);
    expect([...seen]).toEqual(['7 left, 2 booked']);
    expect(stall.phone.disk.actions()).toEqual([]);
  });

  test('changes that were asked for before the answer do not take the action off', async () => {
    const stall = await openStall();
    const { world, phone, first } = stall;
    const slow = gate();
    phone.network = (request, send) => send(request).finally(() => keyOf(request) || slow.opened);
    void phone.shop.refresh();
    await world.settle();

    const { seen } = watchFigures(stall);
    await phone.shop.move([first], 'cancelled', { reason: 'Hail' });
    await world.settle();
    slow.open();
    await world.settle();
    expect([...seen]).toEqual(['7 left, 2 booked']);
  });

  test('an answered action stays until the changes are stored', async () => {
    const stall = await openStall();
    const { world, phone, first } = stall;
    phone.storage = (operation, perform) =>
      String(operation.batch).includes('/cache/') ? failing() : working(operation, perform);
    await phone.shop.move([first], 'cancelled', { reason: 'Hail' });
    await world.settle();

    Object.assign(phone, { storage: working, network: failing });
    await phone.restart();
    expect(watchFigures(stall).read()).toBe('7 left, 2 booked');
  });

  test('the record of a conflict shows at once, and a cancellation on both sides counts once', async () => {
    const stall = await openStall();
    const { world, seller, phone, first } = stall;
    const { seen } = watchFigures(stall);
    await seller.customerCancels(first);
    phone.network = onlyActions;
    await phone.shop.move([first], 'cancelled', { reason: 'Hail' });
    await world.settle();
    expect(phone.view.reservations.get(first.id).history.at(-1).by).toBe('customer');

    await stall.reconnect();
    expect([...seen]).toEqual(['7 left, 2 booked']);
  });

  test('the lists are no snapshot, so the changes since the first of them always follow', async () => {
    const stall = await openStall();
    const { world, seller, phone } = stall;
    await world.restartServer();
    phone.network = async (request, send) => {
      if (request.path !== '/documents') return send(request);
      const answer = await send(request);
      await world.settle();
      await seller.reserve({ quantity: 2 });
      return answer;
    };
    await phone.shop.refresh();
    expect(watchFigures(stall).read()).toBe('3 left, 4 booked');
  });

  test('a waiting move that the status table refuses is skipped with its effects', async () => {
    const stall = await openStall();
    const { seller, phone, first, shown } = stall;
    phone.network = (request, send) => (keyOf(request) ? failing() : send(request));
    await phone.shop.move([first], 'cancelled', { reason: 'Hail' });
    await seller.move(first, 'collected');
    await phone.shop.refresh();
    expect([shown(first), watchFigures(stall).read()]).toEqual(['collected', '5 left, 3 booked']);
  });
});

describe('promise 12: a second scan', () => {
  test('a queued hand-over makes even the server’s copy read as already collected', async () => {
    const { seller, phone, first } = await openStall();
    phone.network = failing;
    const uncached = await seller.reserve({ status: 'ready' });
    await phone.shop.move([first, uncached], 'collected');
    await phone.restart();

    for (const scanned of [first, uncached]) {
      expect(scanVerdict(phone.view.current(scanned), seller.seller.id)).toBe('already_collected');
    }
  });
});

describe('"to sync"', () => {
  test.each([
    [300, false],
    [3000, true],
  ])('with answers that take %i ms, it shows: %s', async (latency, expected) => {
    const { world, phone, first } = await openStall();
    phone.network = (request, send) =>
      new Promise((resolve) => world.clock.after(latency, () => resolve(send(request))));
    let marked = false;
    phone.shop.status.subscribe(({ toSync }) => (marked ||= toSync.has(first.id)));

    await phone.shop.move([first], 'ready', { undoable: true });
    await world.pass(A_WHILE);
    expect([marked, phone.status.toSync.size]).toEqual([expected, 0]);
  });
});

test('a tap leaves every other reservation as it was, so no other row is drawn again', async () => {
  const { phone, first, reservations } = await openStall();
  phone.network = failing;
  await phone.shop.move([reservations[2], first], 'ready');
  const before = phone.view.reservations.get(first.id);
  await phone.shop.move([reservations[1]], 'ready');
  expect(phone.view.reservations.get(first.id)).toBe(before);
});
