import { randomUUID } from 'node:crypto';

import times from 'lodash/times';

import { outcome } from '@test/server/client';
import { smallJpeg } from '@test/server/pictures';
import { serverForFile } from '@test/server/testServer';

const server = serverForFile();
const ids = times(7, () => randomUUID());
const [first, second, third] = ids;
let shop, offer;
beforeEach(async () => {
  shop = await server.openShop();
  offer = await shop.addOffer();
});

const upload = async (id?) => shop.upload(offer, await smallJpeg(), id && { id });
const announce = (photoIds) => shop.phone.put(`/offers/${offer.id}`, { photoIds });
const remove = (id) => shop.phone.delete(`/offers/${offer.id}/photos/${id}`);
async function album() {
  const { photoIds, photos } = await shop.readOffer(offer);
  return { photoIds, arrived: photos.map((photo) => photo.id) };
}

test('the seller’s order holds whichever upload ends first', async () => {
  await announce([first, second, third]);
  await upload(third);
  expect(await album()).toEqual({ photoIds: [first, second, third], arrived: [third] });

  await upload(first);
  await upload(second);
  expect((await album()).arrived).toEqual([first, second, third]);
});

test('an order that leaves out a photo does not remove it', async () => {
  await upload(first);
  await upload(second);
  await announce([second, second]);
  expect(await album()).toEqual({ photoIds: [second, first], arrived: [second, first] });
});

test('of seven photos at once, six are taken, and repeating one of them makes no duplicate', async () => {
  const answers = await Promise.all(ids.map(upload));
  expect(answers.map(outcome).sort()).toEqual([...times(6, () => '201'), '409 too_many_photos']);

  const { body } = answers.find(({ status }) => status === 201);
  expect(await upload(body.id)).toMatchObject({ status: 201, body });
  expect((await album()).arrived).toHaveLength(6);
});

test('six announced photos do not block another one', async () => {
  await announce(ids.slice(0, 6));
  const { body } = await upload();
  expect(await album()).toEqual({ photoIds: [...ids.slice(0, 5), body.id], arrived: [body.id] });
});

test('a new cover announced for a full offer takes its place once there is room', async () => {
  for (const id of ids.slice(1)) await upload(id);
  await announce(ids.slice(0, 6));
  await remove(ids[6]);
  await upload(first);
  expect((await album()).arrived).toEqual(ids.slice(0, 6));
});

test('a withdrawn photo comes back neither by a late upload nor by an old order', async () => {
  await announce([first, second]);
  expect([outcome(await remove(first)), outcome(await remove(first))]).toEqual(['204', '204']);
  expect(outcome(await upload(first))).toBe('404 not_found');
  await announce([first, second]);
  expect(await album()).toEqual({ photoIds: [second], arrived: [] });
});

test('a photo is served without a token and cached for good, until it or its offer is deleted', async () => {
  const { body: removed } = await upload(first);
  const { body: kept } = await upload(second);
  expect(kept.url).not.toContain(second);

  await remove(first);
  expect(outcome(await server.anyone.follow(removed.url))).toBe('404 not_found');
  const { headers } = await server.anyone.follow(kept.url);
  expect([headers.get('Content-Type'), headers.get('Cache-Control')]).toEqual([
    'image/jpeg',
    'public, max-age=31536000, immutable',
  ]);

  await shop.phone.delete(`/offers/${offer.id}`);
  expect(outcome(await server.anyone.follow(kept.thumbnailUrl))).toBe('404 not_found');
});
