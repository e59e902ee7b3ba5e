import { randomUUID } from 'node:crypto';

import times from 'lodash/times';

import { succeeded } from './client';
import { gerlaForEachTest, serveShop } from './installedGerla';
import { until } from './until';

const gerla = gerlaForEachTest();
const KILLS = 20;
const CUSTOMERS_AT_ONCE = 4;

test('a hand-over is still there after the server is killed and restarted', async () => {
  const { server, serveAgain, shop, offer, slot } = await serveShop(gerla);
  const reservation = await shop.addReservation(slot, offer, { through: ['confirmed', 'collected'] });
  await server.stop('SIGKILL');
  await serveAgain();

  const { body } = await shop.phone.post('/scan', { token: reservation.qrToken });
  expect(body).toEqual({ verdict: 'already_collected', reservation });
});

test('killed twenty times under writes, SQLite keeps every acknowledged write, whole and once', async () => {
  const { server: first, serveAgain, shop, offer } = await serveShop(gerla);
  const acknowledged = new Map();
  const cutOff = [];

  /** False once the server is gone. The write that was cut off is kept, to be sent again under its key. */
  async function write(client, path, body) {
    const keyed = client.keyed(randomUUID());
    const send = () => keyed.post(path, body);
    const answer = await send().catch(() => void cutOff.push(send));
    if (!answer) return false;
    expect(answer.status).toBeLessThan(300);
    acknowledged.set(answer.body.id, answer.body);
    return answer.body;
  }

  async function keepWriting(slot) {
    for (;;) {
      const placed = await write(shop.operator, '/operator/reservations', shop.order(slot, offer));
      if (!placed || !(await write(shop.phone, `/reservations/${placed.id}/transition`, { to: 'confirmed' })))
        return;
    }
  }

  let server = first;
  for (let round = 0; round < KILLS; round++) {
    const slot = await shop.addSlot();
    const enough = acknowledged.size + 2 + (round % 5);
    const writers = times(CUSTOMERS_AT_ONCE, () => keepWriting(slot));
    await until(() => acknowledged.size >= enough);
    await Promise.all([server.stop('SIGKILL'), ...writers]);

    server = await serveAgain();
    for (const send of cutOff.splice(0)) {
      const reservation = await succeeded(send());
      acknowledged.set(reservation.id, reservation);
    }
  }

  const stored = await shop.list('/reservations?limit=1000');
  expect(new Map(stored.map((reservation) => [reservation.id, reservation]))).toEqual(acknowledged);
  expect((await shop.readOffer(offer)).stock).toBe(9999 - stored.length);
  expect((await shop.list('/slots')).reduce((sum, { booked }) => sum + booked, 0)).toBe(stored.length);
}, 180_000);
