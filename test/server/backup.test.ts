import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { outcome, succeeded } from './client';
import { gerlaForEachTest, serveShop } from './installedGerla';
import { smallJpeg } from './pictures';
import { createTestDatabase } from './testDatabase';
import { PDF } from './testShop';

const gerla = gerlaForEachTest();

async function serveFullShop() {
  const running = await serveShop(gerla);
  const { shop, slot, offer } = running;
  await shop.addReservation(slot, offer, { through: ['confirmed'] });
  await succeeded(shop.upload(offer, await smallJpeg()));
  await Promise.all([1, 2, 3].map(() => succeeded(shop.issueDocument())));
  return running;
}

/** All that a seller can read, with each link replaced by the file behind it. */
async function everythingOf({ list, phone }) {
  const [offers, slots, reservations, documents] = await Promise.all(
    ['/offers', '/slots', '/reservations', '/documents'].map(list),
  );
  const download = async (link) => (await succeeded(phone.follow(link))).toString('latin1');
  for (const document of documents) document.fileUrl = await download(document.fileUrl);
  expect(documents.map(({ fileUrl }) => fileUrl)).toEqual([PDF, PDF, PDF]);
  return { offers, slots, reservations, documents, photo: await download(offers[0].photos[0].url) };
}

test('a backup of a running server restores everything, and tells a phone that was ahead to load anew', async () => {
  const { server, serveAgain, shop, slot, offer } = await serveFullShop();
  const saved = await everythingOf(shop);
  expect(await gerla.run('backup friday.db')).toMatchObject({ code: 0 });
  expect(statSync(join(gerla.folder, 'friday.db')).mode & 0o777).toBe(0o600);

  await shop.addReservation(slot, offer);
  const ahead = await shop.revision();
  await server.stop();
  await serveAgain({ DATABASE_URL: 'file:friday.db' });
  expect(await everythingOf(shop)).toEqual(saved);

  // The counter passes the phone's again, so only the epoch can tell the two histories apart.
  await Promise.all([shop.addOffer(), shop.addOffer()]);
  expect(outcome(await shop.phone.get(`/changes?since=${ahead}`))).toBe('410 revision_gone');
  expect(await gerla.run('backup friday.db')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('exists already'),
  });
});

test('copy moves everything to an empty database, sign-ins and used keys included', async () => {
  const { server, serveAgain, shop, slot, offer } = await serveFullShop();
  const reserveOnce = () =>
    succeeded(shop.operator.keyed('order-1').post('/operator/reservations', shop.order(slot, offer)));
  const reservation = await reserveOnce();
  const before = await everythingOf(shop);
  await server.stop();

  const target = await createTestDatabase('file:new.db');
  try {
    expect(await gerla.run(`copy file:gerla.db ${target.url}`)).toMatchObject({ code: 0 });
    expect((await gerla.run(`copy file:gerla.db ${target.url}`)).stderr).toContain('already holds sellers');

    await serveAgain({ DATABASE_URL: target.url });
    expect(await reserveOnce()).toEqual(reservation);
    expect(await everythingOf(shop)).toEqual(before);
  } finally {
    await target.drop();
  }
});

test.each(['backup friday.db', 'copy file:gerla.db file:new.db'])(
  '%s makes nothing out of a missing database',
  async (line) => {
    expect(await gerla.run(line)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('gerla.db, which does not exist'),
    });
    expect(readdirSync(gerla.folder)).toEqual(['gerla.js']);
  },
);

test('a missing folder and an empty source are named as the cause', async () => {
  await gerla.run('seller list');
  expect((await gerla.run('backup saved/friday.db')).stderr).toContain('The folder saved does not exist');
  expect((await gerla.run('copy file:gerla.db file:new.db')).stderr).toContain('holds no sellers');
});
