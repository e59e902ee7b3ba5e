import { outcome } from '@test/server/client';
import { serverForFile } from '@test/server/testServer';
import { until } from '@test/server/until';

const send = jest.fn();
const server = serverForFile({ pushSender: { send } });
let shop, slot, offer;
beforeEach(async () => {
  send.mockReset();
  shop = await server.openShop();
  slot = await shop.addSlot();
  offer = await shop.addOffer({ stock: 5 });
  await shop.phone.put('/me', { pushToken: 'own-phone' });
});

async function sent(count) {
  await until(() => send.mock.calls.length >= count);
  return send.mock.calls.map(([message]) => message);
}

test.each([
  ['en', 'New reservation', '{{day}} $&, CHF 4.50. Pick-up on 05.03.2027 at 10:00.'],
  ['de', 'Neue Reservation', '{{day}} $&, CHF 4.50. Abholung am 05.03.2027 um 10:00.'],
  ['fr', 'Nouvelle réservation', '{{day}} $&, 4.50 CHF. Retrait le 05.03.2027 à 10:00.'],
  ['it', 'Nuova prenotazione', '{{day}} $&, CHF 4.50. Ritiro il 05.03.2027 alle 10:00.'],
])('a new reservation is announced in %s, with the name as it was typed', async (language, title, body) => {
  await shop.phone.put('/me', { language });
  const { id } = await shop.addReservation(slot, offer, { customerName: '{{day}} $&' });

  const [message] = await sent(1);
  const data = { kind: 'new_reservation', reservationId: id, url: `/reservations/${id}` };
  expect({ ...message, body: message.body.replace(/\s/g, ' ') }).toEqual({
    token: 'own-phone',
    title,
    body,
    data,
  });
});

test('the sender is called after the commit, and neither for a refusal nor for a repeat', async () => {
  send.mockImplementation(({ data }) => server.operator.get(`/operator/reservations/${data.reservationId}`));
  const reserveOnce = () =>
    server.operator.keyed(slot.id).post('/operator/reservations', shop.order(slot, offer));
  await shop.reserve(slot, offer, { quantity: 6 });
  await reserveOnce();
  await sent(1);
  expect((await send.mock.results[0].value).body.status).toBe('pending');

  const { body } = await reserveOnce();
  await server.operator.post(`/operator/reservations/${body.id}/cancel`);
  expect((await sent(2)).map(({ title }) => title)).toEqual(['New reservation', 'Reservation cancelled']);
  expect((await send.mock.results[1].value).body.status).toBe('cancelled');
});

test('each toggle silences its own kind, and other moves are never announced', async () => {
  await shop.phone.put('/me', { notifyNewReservation: false, notifyCancelledReservation: false });
  await shop.addReservation(slot, offer, { through: ['cancelled'] });
  await shop.addReservation(slot, offer, { through: ['confirmed'] });
  await shop.phone.put('/me', { notifyCancelledReservation: true });
  const { id } = await shop.addReservation(slot, offer, { through: ['confirmed', 'cancelled'] });

  expect(await sent(1)).toMatchObject([{ data: { kind: 'cancelled_reservation', reservationId: id } }]);
});

test('every signed-in phone is told once, and a token ends with the sign-in that last set it', async () => {
  const register = async (pushToken, owner = shop) => {
    const phone = await owner.signIn();
    await phone.put('/me', { pushToken });
    return phone;
  };
  await register('helper');
  await register('helper');
  await (await register('cleared')).put('/me', { pushToken: null });
  await server.anyone.post('/auth/sign-out', (await register('signed-out')).tokens);
  await register('handed-on');
  await register('handed-on', await server.openShop());

  await shop.addReservation(slot, offer);
  expect((await sent(2)).map(({ token }) => token).sort()).toEqual(['helper', 'own-phone']);
});

test('a sender that never answers does not hold up the reservation', async () => {
  send.mockReturnValue(new Promise(() => {}));
  expect(outcome(await shop.reserve(slot, offer))).toBe('201');
  await sent(1);
  expect(await shop.list('/reservations')).toHaveLength(1);
});

test('a sender that throws is logged without what it was sent, and the reservation stands', async () => {
  send.mockImplementation((message) => {
    throw new Error(`Could not send ${JSON.stringify(message)}`);
  });
  expect(outcome(await shop.reserve(slot, offer))).toBe('201');

  await until(() => server.logs.join().includes('push failed'));
  expect(server.logs.join()).not.toMatch(/own-phone|Müller/);
  expect(await shop.list('/reservations')).toHaveLength(1);
});
