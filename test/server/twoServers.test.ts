import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { outcome, succeeded, tally } from './client';
import { createTestDatabase, POSTGRES_URL } from './testDatabase';
import { startServer } from './testServer';
import { PASSWORD } from './testShop';
import { until } from './until';

const CUSTOMERS = 200;
const STOCK = 45;
const CAPACITY = 30;

/** A phone that loads nothing but `/changes`, from each server in turn. */
async function follow(shop, servers) {
  const held = { offers: {}, slots: {}, reservations: {} };
  let revision = await shop.revision();
  let polls = 0;

  async function poll() {
    const changes = await succeeded(
      shop.phone.at(servers[polls++ % 2].url).get(`/changes?since=${revision}`),
    );
    revision = changes.revision;
    for (const kind of Object.keys(held)) Object.assign(held[kind], keyBy(changes[kind], 'id'));

    // Every answer is one snapshot, so the sums hold after each, not only at the end.
    const live = Object.values(held.reservations).filter(({ status }) => status !== 'cancelled');
    const lines = live.flatMap(({ items }) => items);
    for (const { id, stock } of Object.values(held.offers)) {
      expect(stock).toBe(
        STOCK -
          sumBy(
            lines.filter(({ offerId }) => offerId === id),
            'quantity',
          ),
      );
      expect(stock).toBeGreaterThanOrEqual(0);
    }
    for (const { id, booked } of Object.values(held.slots)) {
      expect(booked).toBe(live.filter(({ slotId }) => slotId === id).length);
      expect(booked).toBeLessThanOrEqual(CAPACITY);
    }
  }
  return { held, poll };
}

(POSTGRES_URL ? describe : describe.skip)('two servers started at once on one PostgreSQL', () => {
  let database, servers;
  beforeAll(async () => {
    database = await createTestDatabase();
    servers = await Promise.all(times(2, () => startServer({ databaseUrl: database.url })));
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
  });

  /** Sends one request to both servers at once, under one key. */
  async function sendTwice(client, path, body) {
    const keyed = client.keyed(randomUUID());
    const answers = await Promise.all(servers.map(({ url }) => keyed.at(url).post(path, body)));
    for (const answer of answers)
      expect(outcome(answer)).toMatch(/^(20[01]|409 (out_of_stock|slot_full|invalid_transition))$/);
    const [done, repeat = done] = answers.filter(({ status }) => status < 300).map((answer) => answer.body);
    expect(repeat).toEqual(done);
    return done;
  }

  test('200 customers at once oversell nothing, nothing is done twice, and a reader misses nothing', async () => {
    const shop = await servers[0].openShop();
    const reader = await follow(shop, servers);
    const offers = await Promise.all(times(3, () => shop.addOffer({ stock: STOCK })));
    const slots = await Promise.all(times(2, () => shop.addSlot({ capacity: CAPACITY })));

    const reserve = (n) => {
      // Lines in opposite orders are what would deadlock on the offers' rows.
      const items = [offers[n % 3], offers[(n + 1 + (n % 2)) % 3]].map(({ id }) => ({
        offerId: id,
        quantity: 1,
      }));
      return sendTwice(
        shop.operator,
        '/operator/reservations',
        shop.order(slots[n % 2], offers[0], { items }),
      );
    };
    async function settle(reservation) {
      if (!reservation) return [];
      const move = (to) => sendTwice(shop.phone, `/reservations/${reservation.id}/transition`, { to });
      await move('confirmed');
      const race = await Promise.all([
        move('collected'),
        sendTwice(shop.operator, `/operator/reservations/${reservation.id}/cancel`, {}),
      ]);
      expect(race.filter(Boolean)).toHaveLength(1);
      return race.filter(Boolean);
    }

    // Some have reserved already, so that hand-overs and cancellations run from the first moment.
    const early = await Promise.all(times(30, reserve));
    let isBusy = true;
    const rush = Promise.all(times(CUSTOMERS, async (n) => settle(early[n] ?? (await reserve(n))))).finally(
      () => (isBusy = false),
    );
    while (isBusy) await reader.poll();
    const settled = keyBy((await rush).flat(), 'id');
    await reader.poll();

    expect(Object.keys(settled).length).toBeGreaterThanOrEqual(2 * CAPACITY);
    expect(reader.held.reservations).toEqual(settled);
    for (const [kind, held] of Object.entries(reader.held))
      expect(keyBy(await shop.list(`/${kind}`), 'id')).toEqual(held);
  }, 120_000);

  test('links, sign-outs and the count of guesses hold on both', async () => {
    const shop = await servers[0].openShop();
    const { fileUrl } = await succeeded(shop.issueDocument());
    expect(outcome(await servers[1].anyone.follow(fileUrl))).toBe('200');

    await servers[1].anyone.post('/auth/sign-out', shop.phone.tokens);
    expect(outcome(await shop.phone.get('/me'))).toBe('401 unauthorized');

    const signIn = (n, password) =>
      servers[n % 2].anyone.post('/auth/sign-in', { email: shop.seller.email, password });
    await tally(10, (n) => signIn(n, 'guess'));
    expect(await tally(2, (n) => signIn(n, PASSWORD))).toEqual({ '429 too_many_attempts': 2 });
  });

  test('a server recovers by itself from lost connections and from another’s migration', async () => {
    const { phone } = await servers[0].openShop();
    const isServing = async () => (await tally(10, () => phone.get('/me')))[200] === 10;

    await sql`alter table sellers add column "fromNextRelease" text`.execute(servers[1].db);
    await until(isServing);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(servers[1].db);
    await until(isServing);
    expect(outcome(await phone.put('/me', { language: 'fr' }))).toBe('200');
  });
});
