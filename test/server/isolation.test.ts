import { outcome } from './client';
import { describeRoutes, stockShop } from './routeCatalogue';
import { serverForFile, startServer } from './testServer';
import { OPERATOR_KEY } from './testShop';

const server = serverForFile();
let owner, stranger, routes;
beforeAll(async () => {
  owner = await stockShop(server, 'Hof Sonnhalde');
  stranger = await server.openShop({ shopName: 'Fromagerie Rey' });
  routes = await describeRoutes(server, owner);
});

const routesFor = (access) => routes.filter((route) => route.access === access);

async function expectAll(chosen, client, expected) {
  expect(chosen.length).toBeGreaterThan(5);
  for (const { name, send, valid } of chosen)
    expect([name, outcome(await send(client, valid))]).toEqual([name, expected]);
}

test('only sign-in, health and the unguessable links are public', () => {
  expect(
    routesFor('public')
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'GET /documents/{id}/file',
    'GET /health',
    'GET /photos/{fileId}/{name}',
    'POST /auth/refresh',
    'POST /auth/sign-in',
    'POST /auth/sign-out',
  ]);
});

test('every seller route needs a seller’s token', async () => {
  for (const client of [server.anyone, server.anyone.as('made-up'), server.operator]) {
    await expectAll(routesFor('seller'), client, '401 unauthorized');
  }
});

test('every operator route needs the whole key', async () => {
  for (const client of [server.anyone, server.anyone.as(OPERATOR_KEY.slice(0, -1)), owner.phone]) {
    await expectAll(routesFor('operator'), client, '401 unauthorized');
  }
});

test('a server without a key has no operator', async () => {
  const keyless = await startServer({ operatorKey: undefined });
  try {
    for (const token of ['', 'undefined'])
      await expectAll(routesFor('operator'), keyless.anyone.as(token), '401 unauthorized');
  } finally {
    await keyless.stop();
  }
});

test('another seller’s record is not found on any route, and stays as it was', async () => {
  const before = await owner.revision();
  const byId = routesFor('seller').filter(({ name }) => name.includes('{id}'));
  await expectAll(byId, stranger.phone, '404 not_found');
  expect(outcome(await stranger.phone.put(`/offers/${owner.offer.id}`, { status: 'paused' }))).toBe(
    '404 not_found',
  );
  expect(await owner.revision()).toBe(before);
});

test('lists, search and changes hold nothing of another seller’s', async () => {
  const lists = [
    '/offers',
    '/slots',
    '/documents',
    `/reservations?slotId=${owner.slot.id}`,
    '/reservations?q=sonnhalde',
  ];
  for (const path of lists) expect(await stranger.list(path)).toEqual([]);

  const since = await stranger.revision();
  await stranger.phone.put('/me', { language: 'fr' });
  await owner.phone.delete(`/offers/${(await owner.addOffer()).id}`);
  await owner.phone.delete(`/slots/${(await owner.addSlot()).id}`);
  const { revision, seller, deleted, ...records } = await stranger.changesSince(since);
  expect([...Object.values(records), ...Object.values(deleted)].flat()).toEqual([]);
});

test('scanning another seller’s code says so and shows nothing', async () => {
  for (const scanned of [{ token: owner.reservation.qrToken }, { code: owner.reservation.code }]) {
    expect((await stranger.phone.post('/scan', scanned)).body).toEqual({
      verdict: 'wrong_seller',
      reservation: null,
    });
  }
});

test('another seller’s photo or offer cannot be drawn into one’s own records', async () => {
  const other = await server.openShop();
  const offer = await other.addOffer({ photoIds: [owner.photo.id] });
  expect(offer.photos).toEqual([]);
  await other.phone.delete(`/offers/${offer.id}/photos/${owner.photo.id}`);
  expect(outcome(await server.anyone.follow(owner.photo.url))).toBe('200');

  expect(outcome(await other.reserve(await other.addSlot(), owner.offer))).toBe('404 not_found');
});
