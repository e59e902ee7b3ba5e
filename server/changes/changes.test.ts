import { changesSchema } from '@domain/schemas/changes';
import { outcome } from '@test/server/client';
import { smallJpeg } from '@test/server/pictures';
import { serverForFile } from '@test/server/testServer';

const server = serverForFile();
const NOTHING = {
  offers: [],
  slots: [],
  reservations: [],
  documents: [],
  deleted: { offers: [], slots: [] },
};
let shop, slot, offer, reservation, since;
beforeEach(async () => {
  shop = await server.openShop();
  slot = await shop.addSlot();
  offer = await shop.addOffer({ stock: 5 });
  reservation = await shop.addReservation(slot, offer);
  since = await shop.revision();
});

test('an idle poll brings the seller and nothing else', async () => {
  expect(await shop.changesSince(since)).toEqual({
    ...NOTHING,
    revision: since,
    seller: shop.phone.tokens.seller,
  });
});

test('every kind of change arrives once, with its effects', async () => {
  const [spareOffer, spareSlot] = [await shop.addOffer(), await shop.addSlot()];
  await shop.phone.delete(`/offers/${spareOffer.id}`);
  await shop.phone.delete(`/slots/${spareSlot.id}`);
  const { body: cancelled } = await shop.move(reservation, 'cancelled');
  const { body: document } = await shop.issueDocument();
  const { body: seller } = await shop.phone.put('/me', { language: 'fr', pushToken: 'phone-1' });

  const changes = await shop.changesSince(since);
  expect(changes).toEqual(changesSchema.parse(changes));
  expect(changes).toEqual({
    revision: await shop.revision(),
    seller,
    offers: [offer],
    slots: [slot],
    reservations: [cancelled],
    documents: [document],
    deleted: { offers: [spareOffer.id], slots: [spareSlot.id] },
  });
  expect(await shop.changesSince(changes.revision)).toMatchObject(NOTHING);
});

test('a photo that arrives or goes changes its offer', async () => {
  const { body: photo } = await shop.upload(offer, await smallJpeg());
  const withPhoto = await shop.changesSince(since);
  expect(withPhoto).toMatchObject({ ...NOTHING, offers: [{ photos: [photo] }] });

  await shop.phone.delete(`/offers/${offer.id}/photos/${photo.id}`);
  expect((await shop.changesSince(withPhoto.revision)).offers).toMatchObject([{ photos: [] }]);
});

test('a moved slot brings its reservations along, and a closed one does not', async () => {
  await shop.phone.put(`/slots/${slot.id}`, { state: 'closed' });
  expect((await shop.changesSince(since)).reservations).toEqual([]);
  await shop.phone.put(`/slots/${slot.id}`, { startsAt: '2027-03-05T08:30:00Z' });
  expect((await shop.changesSince(since)).reservations).toEqual([reservation]);
});

test.each([
  ['missing', () => ''],
  ['malformed', () => 'yesterday'],
  ['from another epoch', () => `0${since}`],
  ['ahead of the server', () => `${since}0`],
])('a revision that is %s is gone', async (_, revision) => {
  expect(outcome(await shop.phone.get(`/changes?since=${revision()}`))).toBe('410 revision_gone');
});
