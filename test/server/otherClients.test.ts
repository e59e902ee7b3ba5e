import { outcome, succeeded } from './client';
import { serverForFile, startServer } from './testServer';

const server = serverForFile();
let shop, slot, reservation;
beforeEach(async () => {
  shop = await server.openShop();
  slot = await shop.addSlot();
  reservation = await shop.addReservation(slot, await shop.addOffer());
});

test('an optional field may come as null', async () => {
  expect(await shop.addSlot({ note: null, repeatWeeks: null })).toMatchObject({ note: '', seriesId: null });
  await succeeded(shop.move(reservation, 'confirmed', { reason: null, at: null }));
  await succeeded(shop.operator.put(`/operator/sellers/${shop.seller.id}`, { locked: null, password: null }));

  const scan = async (scanned) =>
    (await shop.phone.post('/scan', { token: null, code: null, ...scanned })).body;
  expect(await scan({ code: reservation.code })).toMatchObject({ verdict: 'valid' });
  expect(await scan({ token: reservation.qrToken })).toMatchObject({ verdict: 'valid' });
  expect(await scan({})).toMatchObject({ fields: { token: 'required' } });
});

test('an instant may come in any ISO 8601 spelling that names its zone', async () => {
  const endAt = async (endsAt) => (await shop.phone.put(`/slots/${slot.id}`, { endsAt })).body;
  for (const time of ['12:00:00Z', '12:00Z', '13:00+01:00', '13:00:00+0100', '04:00:00.000000-08:00']) {
    expect(await endAt(`2027-03-05T${time}`)).toMatchObject({ endsAt: '2027-03-05T12:00:00.000Z' });
  }
  expect(await endAt('2027-03-05T12:00:00')).toMatchObject({
    fields: { endsAt: 'invalid' },
    message: expect.stringContaining('with a zone'),
  });
});

test('a repeat is known whatever the case of its id', async () => {
  const confirm = (id) =>
    shop.phone.keyed('once').post(`/reservations/${id}/transition`, { to: 'confirmed' });
  const first = await succeeded(confirm(reservation.id.toUpperCase()));
  expect(await succeeded(confirm(reservation.id))).toEqual(first);
});

test('an operator key may be several words', async () => {
  const operatorKey = 'four words make one key';
  const other = await startServer({ operatorKey });
  expect(outcome(await other.anyone.as(operatorKey).get('/operator/sellers').finally(other.stop))).toBe(
    '200',
  );
});
