import { LIMITS } from '@domain/limits';
import { reservationSchema } from '@domain/schemas/reservation';
import { toIso } from '@domain/zurichTime';
import totals from '@test/cases/totals.json';
import { outcome } from '@test/server/client';
import { serverForFile, START } from '@test/server/testServer';

const server = serverForFile();
let shop, slot, offer;
beforeEach(async () => {
  shop = await server.openShop();
  slot = await shop.addSlot();
  offer = await shop.addOffer({ stock: 5 });
});
const line = ({ id }, quantity) => ({ offerId: id, quantity });

test('a reservation is pending, priced by the server, and takes its goods and its place', async () => {
  const { status, body } = await shop.reserve(slot, offer, { quantity: 2, totalRappen: 5, status: 'ready' });
  expect([status, body]).toEqual([201, reservationSchema.parse(body)]);
  expect(body).toMatchObject({
    status: 'pending',
    totalRappen: 900,
    code: expect.stringMatching(/^[^01ILO]{8}$/),
    qrToken: expect.stringMatching(/^[0-9a-f]{32}$/),
    items: [{ offerId: offer.id, nameSnapshot: 'Alpkäse', unit: 'piece', unitPriceRappen: 450, quantity: 2 }],
    history: [{ from: null, to: 'pending', by: 'customer', at: toIso(START), reason: null }],
  });
  expect([(await shop.readOffer(offer)).stock, (await shop.readSlot(slot)).booked]).toEqual([3, 1]);
});

test('totals are exact to the rappen, up to the largest that the limits allow', async () => {
  const largest = {
    items: [{ unitPriceRappen: LIMITS.priceRappen, quantity: 9999 }],
    totalRappen: 99_990_000_000,
  };
  for (const { items, totalRappen } of [...totals, largest]) {
    const lines = await Promise.all(
      items.map(async (item) =>
        line(await shop.addOffer({ unit: 'kg', priceRappen: item.unitPriceRappen }), item.quantity),
      ),
    );
    const { id } = await shop.addReservation(slot, offer, { items: lines });
    expect((await shop.phone.get(`/reservations/${id}`)).body.totalRappen).toBe(totalRappen);
  }
});

test.each([
  ['409 out_of_stock', { stock: 1 }, 2],
  ['409 offer_paused', { status: 'paused' }, 1],
  ['422 invalid_input', { unit: 'bunch' }, 1.5],
  ['422 invalid_input', { unit: 'kg' }, 0.0005],
])('%s on a later line (%j × %d) takes nothing at all', async (expected, wish, quantity) => {
  const other = await shop.addOffer(wish);
  const before = await shop.revision();
  expect(outcome(await shop.reserve(slot, offer, { items: [line(offer, 1), line(other, quantity)] }))).toBe(
    expected,
  );
  expect([await shop.readOffer(offer), await shop.readSlot(slot), await shop.revision()]).toEqual([
    offer,
    slot,
    before,
  ]);
});

test('two lines of one offer count together against its stock', async () => {
  const { body } = await shop.reserve(slot, offer, { items: [line(offer, 3), line(offer, 3)] });
  expect(body).toMatchObject({ code: 'out_of_stock', record: offer });

  const reservation = await shop.addReservation(slot, offer, { items: [line(offer, 3), line(offer, 2)] });
  expect((await shop.readOffer(offer)).stock).toBe(0);
  await shop.move(reservation, 'cancelled');
  expect((await shop.readOffer(offer)).stock).toBe(5);
});

test('a closed, full or ended slot takes no reservation, and the shop shows only what can be reserved', async () => {
  const [closed, full, open] = [
    await shop.addSlot(),
    await shop.addSlot({ capacity: 1 }),
    await shop.addSlot(),
  ];
  await shop.phone.put(`/slots/${closed.id}`, { state: 'closed' });
  await shop.addReservation(full, await shop.addOffer({ stock: 1 }));
  await shop.addOffer({ status: 'paused' });
  server.clock.time = Date.parse(slot.endsAt);

  const answers = await Promise.all([slot, closed, full].map((each) => shop.reserve(each, offer)));
  expect(answers.map(outcome)).toEqual(['409 slot_closed', '409 slot_closed', '409 slot_full']);
  expect((await server.operator.get(`/operator/sellers/${shop.seller.id}/shop`)).body).toEqual({
    offers: [offer],
    slots: [open],
  });
});
