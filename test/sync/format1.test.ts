import mapValues from 'lodash/mapValues';

import format1 from './format1.json';
import { createPhone, failing, keyOf } from './phone';
import { createWorld } from './world';
import { HOUR } from '../server/testShop';

// The file is a phone's storage as the first release wrote it. Never edit it: make the code read it.
test('a queue and a cache in format 1 open whole', async () => {
  const world = await createWorld();
  const phone = createPhone(world, Object.entries(format1.stored));
  Object.assign(phone, { network: failing, clockError: HOUR });
  await phone.restart();

  const { workingSet, ...standing } = phone.shop.cache.getState();
  const lists = mapValues(workingSet, (part) => (part instanceof Map ? [...part.values()] : part));
  expect({ ...lists, ...standing }).toMatchObject(format1.cache);
  expect(phone.shop.now()).toBe(world.clock.now());
  expect([...phone.view.reservations.values()].map(({ status }) => status).sort()).toEqual([
    'cancelled',
    'cancelled',
    'ready',
  ]);
  expect(phone.status).toMatchObject({
    unreadable: [],
    refused: [{ payload: { to: 'collected' }, answer: { reservation: { status: 'cancelled' } } }],
  });

  phone.requests = [];
  phone.network = async (request) =>
    keyOf(request) ? { status: 200, body: { id: '', history: [] } } : failing();
  await world.pass(HOUR);
  expect(phone.sent.map(({ body }) => body)).toEqual([
    { to: 'cancelled', reason: 'Hail', at: '2027-03-05T08:00:00.000Z' },
    { state: 'closed' },
    { status: 'paused' },
    { language: 'it' },
  ]);
  for (const request of phone.sent) expect(Object.keys(format1.stored).join()).toContain(keyOf(request));
  await world.db.destroy();
});
