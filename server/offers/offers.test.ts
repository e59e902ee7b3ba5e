import { randomUUID } from 'node:crypto';

import { offerSchema } from '@domain/schemas/offer';
import { outcome } from '@test/server/client';
import { serverForFile } from '@test/server/testServer';

const server = serverForFile();
let shop, slot;
beforeEach(async () => {
  shop = await server.openShop();
  slot = await shop.addSlot();
});
const edit = ({ id }, change) => shop.phone.put(`/offers/${id}`, change);

test('a name and a price make an offer', async () => {
  const offer = await shop.addOffer();
  expect(offer).toEqual(offerSchema.parse(offer));
  expect(offer).toMatchObject({
    unit: 'piece',
    category: 'other',
    status: 'active',
    stock: null,
    photos: [],
  });
  expect(await shop.list('/offers')).toEqual([offer]);
});

test.each([
  [{ status: 'paused' }, { name: 'required', priceRappen: 'required' }],
  [
    { name: ' A ', priceRappen: 4.5 },
    { name: 'too_small', priceRappen: 'invalid' },
  ],
  [
    { name: 'Brot\u0000', priceRappen: 450, stock: 10_000 },
    { name: 'invalid', stock: 'too_large' },
  ],
])('%j is refused field by field', async (wrong, fields) => {
  const { status, body } = await edit({ id: randomUUID() }, wrong);
  expect([status, body.fields]).toEqual([422, fields]);
  expect(await shop.list('/offers')).toEqual([]);
});

test('a new name, price and unit leave the deductions and the reservations alone', async () => {
  const offer = await shop.addOffer({ stock: 10, description: 'From the alp' });
  const reservation = await shop.addReservation(slot, offer, { quantity: 3 });

  const { body } = await edit(offer, { name: 'Hobelkäse', priceRappen: 900, unit: 'kg' });
  expect(body).toMatchObject({ name: 'Hobelkäse', stock: 7, description: 'From the alp' });
  expect(await shop.list('/reservations')).toEqual([reservation]);
});

test('a stock that has moved since the edit began refuses the whole edit, and shows the figure', async () => {
  const offer = await shop.addOffer({ stock: 10 });
  await shop.addReservation(slot, offer, { quantity: 2 });

  const refused = await edit(offer, { name: 'Mutschli', stock: 20, baseStock: 10 });
  expect(outcome(refused)).toBe('409 stock_changed');
  expect(refused.body.record).toEqual(await shop.readOffer(offer));
  expect(refused.body.record).toMatchObject({ name: 'Alpkäse', stock: 8 });
  expect(outcome(await edit(offer, { stock: 20, baseStock: null }))).toBe('409 stock_changed');
  expect((await edit(offer, { stock: null, baseStock: 8 })).body.stock).toBeNull();
});

test('a sale too small to move the whole number is noticed too', async () => {
  const offer = await shop.addOffer({ unit: 'kg', stock: 12 });
  await shop.addReservation(slot, offer, { quantity: 0.35 });

  expect(outcome(await edit(offer, { stock: 15, baseStock: 12, baseStockThousandths: 12_000 }))).toBe(
    '409 stock_changed',
  );
  expect((await edit(offer, { name: 'Raclette' })).body).toMatchObject({
    stock: 12,
    stockThousandths: 11_650,
  });
  expect((await edit(offer, { unit: 'piece' })).body).toMatchObject({ stock: 12, stockThousandths: 12_000 });
});

test('an offer sent back as it was read keeps its weighed rest, which only a new count rounds', async () => {
  const offer = await shop.addOffer({ unit: 'kg', stock: 12 });
  await shop.addReservation(slot, offer, { quantity: 0.35 });

  expect((await edit(offer, await shop.readOffer(offer))).body.stockThousandths).toBe(11_650);
  expect((await edit(offer, { stock: 12, baseStock: 12 })).body.stockThousandths).toBe(12_000);
});

test('an offer cannot be deleted while open reservations hold it, and then stays deleted', async () => {
  const offer = await shop.addOffer();
  await shop.addReservation(slot, await shop.addOffer({ name: `"offerId":"${offer.id}"` }));
  const pending = await shop.addReservation(slot, offer);
  const ready = await shop.addReservation(slot, offer, { through: ['confirmed', 'ready'] });
  const remove = () => shop.phone.delete(`/offers/${offer.id}`);

  expect((await remove()).body).toMatchObject({ code: 'offer_reserved', openReservations: 2, record: offer });
  await shop.move(pending, 'cancelled');
  await shop.move(ready, 'collected');
  expect(outcome(await remove())).toBe('204');

  expect(outcome(await edit(offer, { name: 'Back again', priceRappen: 100 }))).toBe('404 not_found');
  expect(await shop.readOffer(offer)).toBeUndefined();
});
