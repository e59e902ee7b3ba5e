import { randomBytes, randomUUID } from 'node:crypto';

import { byId } from '@/sync/cache/workingSet';
import { customer } from '@dev/marketplace/customers';

import { marketForFile } from './market';
import { ANDROID } from './memoryDisk';
import { failing } from './phone';

const openStall = marketForFile();

describe('promise 11: what cannot be read is set aside and reported', () => {
  test.each([
    ['cut off', (text) => text.slice(0, 40)],
    ['from a later release', (text) => text.replace('"version":1', '"version":99')],
    ['of an unknown kind', (text) => text.replace('transition', 'refund')],
  ])('an action that is %s', async (_, damage) => {
    const { phone, reservations } = await openStall();
    phone.network = failing;
    await phone.shop.move(reservations, 'collected');
    const [key] = phone.disk.keys('/queue/');
    const damaged = damage(phone.disk.values.get(key));
    phone.disk.values.set(key, damaged);

    await phone.restart();
    await phone.restart();
    expect([phone.status.waiting.length, phone.status.unreadable.length]).toEqual([2, 1]);

    await phone.shop.dismissUnreadable();
    await phone.restart();
    expect(phone.status.unreadable).toEqual([]);
    await phone.account.signOut();
    expect([...phone.disk.values.values()]).toContain(damaged);
  });

  test.each(['/cache/index', '/cache/shards/'])(
    'a damaged %s is loaded from the server again',
    async (part) => {
      const { phone, reservations } = await openStall();
      phone.disk.values.set(phone.disk.keys(part).at(-1), '{"version":1,"data":{}}');
      await phone.restart();
      expect(phone.status.unreadable).toHaveLength(1);
      expect(phone.view.reservations).toEqual(byId(reservations));
    },
  );
});

describe('within Android’s limits', () => {
  /** Copies of a reservation with three items and three steps behind it, since placing thousands takes a minute. */
  async function withReservations(count: number) {
    const stall = await openStall({ count: 0 });
    const { world, seller, phone } = stall;
    const names = ['Berner Alpkäse AOP, 12 Monate', 'Sauerteigbrot aus dem Holzofen', 'Rüebli'];
    const offers = await Promise.all(names.map((name) => seller.addOffer({ name })));
    const items = offers.map(({ id }) => ({ offerId: id, quantity: 2 }));
    const today = await seller.reserve({ items, status: 'ready' });
    const model = await seller.reserve({ items, status: 'ready', slot: await seller.addSlot() });
    const copies = Array.from({ length: count - 2 }, (_, at) => ({
      ...model,
      ...customer(at),
      id: randomUUID(),
      qrToken: randomBytes(16).toString('hex'),
    }));

    phone.network = async (request, send) => {
      const answer = await send(request);
      answer.body.reservations.push(...copies);
      return answer;
    };
    await phone.shop.refresh();
    await world.settle();
    phone.network = failing;
    return { ...stall, today, copies };
  }

  test('5,000 reservations and 2,000 waiting actions open whole without a network', async () => {
    const { phone, copies } = await withReservations(5000);
    await phone.shop.move(copies.slice(0, 2000), 'collected');
    await phone.restart();

    expect([phone.view.reservations.size, phone.status.waiting.length]).toEqual([5000, 2000]);
    expect(phone.view.reservations.get(copies.at(-1).id)).toEqual(copies.at(-1));
    // SQLite needs room of its own, for its index and half-filled pages.
    expect(phone.disk.bytes()).toBeLessThan(ANDROID.totalBytes * 0.75);
  });

  test('of more than fit, those nearest to now are stored', async () => {
    const { phone, today } = await withReservations(12_000);
    expect(phone.view.reservations.size).toBe(12_000);
    await phone.restart();

    expect(phone.view.reservations.get(today.id)).toEqual(today);
    expect(phone.disk.bytes()).toBeLessThan(ANDROID.totalBytes / 2);
  });

  test('on a full phone the cache makes room for an action, and the queue still empties', async () => {
    const { phone, today, held, reconnect } = await withReservations(1000);
    phone.disk.capacity = phone.disk.bytes() * 0.9;
    await phone.shop.move([today], 'collected');

    await reconnect();
    expect([await held(today), phone.disk.actions()]).toEqual(['collected', []]);

    phone.network = failing;
    await phone.restart();
    expect(phone.view.reservations.get(today.id).status).toBe('collected');
  });
});
