import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';

import { ERROR_STATUS } from '@domain/errorCodes';

import { describeRoutes, stockShop } from './routeCatalogue';
import { serverForFile } from './testServer';

const server = serverForFile();
const SEED = 20_270_305;
const RUNS_PER_FIELD = 10;
const PRIVATE = 'Neighbour’s own';

const NUL_IN_A_NAME = 'Käthi\u0000Müller';
const BOUNDARIES = [
  ...[undefined, null, true, [], [null], {}, JSON.parse('{"__proto__":{"locked":true}}')],
  ...[0, -1, 0.0005, 1.5, 500, 501, 9999, 10_000, 2 ** 31, 2 ** 53, 1e308, '1e999', '9'.repeat(15)],
  ...[
    '',
    ' ',
    '\ud800',
    '🧀'.repeat(40),
    'ﷺ'.repeat(120),
    'a '.repeat(60),
    'x'.repeat(4096),
    "' or 1=1 --",
    '%_\\',
    '$1',
  ],
  ...['1970-01-01', '2027-02-30', '2999-12-31', '0000-01-01T00:00:00Z', '1970-01-01T00:00:00+14:00'],
  ...['2027-03-28T01:00:00Z', '2999-12-31T23:59:59.999999-12:00', '9999-12-31T23:59:59-12:00'],
];

/** The path of every part of a value, nested ones included. */
function partsOf(value, path) {
  const isNested = typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
  return isNested
    ? Object.keys(value).flatMap((key) => [[...path, key], ...partsOf(value[key], [...path, key])])
    : [];
}

let shop, neighbour, routes, untouched;
beforeEach(async () => {
  shop = await stockShop(server, 'Hof Sonnhalde');
  neighbour = await stockShop(server, PRIVATE);
  untouched = await neighbour.revision();
  routes = (await describeRoutes(server, shop)).map((route) => ({
    ...route,
    parts: partsOf(route.valid, []).filter(
      (path) => path.length > 1 || (path[0] === 'body' && route.valid.body),
    ),
  }));
});

async function expectSoundAnswer(route, changes) {
  const request = cloneDeep(route.valid);
  for (const [path, value] of changes) set(request, path, cloneDeep(value));
  const { status, body } = await route.send(
    route.access === 'operator' ? server.operator : shop.phone,
    request,
  );

  const isSound = status < 300 || (status < 500 && ERROR_STATUS[body.code] === status);
  expect({ route: route.name, changes, status, isSound }).toMatchObject({ isSound: true });
  if (route.access !== 'operator')
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`${PRIVATE}|${neighbour.seller.id}`));
}

test('a NUL in any field of any route is never a server error', async () => {
  for (const route of routes) {
    for (const path of route.parts) await expectSoundAnswer(route, [[path, NUL_IN_A_NAME]]);
  }
});

test('malformed and boundary input never causes a server error, and never reaches another seller', async () => {
  const { offer, slot, reservation, photo, document } = neighbour;
  const foreign = [
    offer.id,
    slot.id,
    reservation.id,
    reservation.code,
    reservation.qrToken,
    photo.id,
    document.id,
    untouched,
  ];

  for (const route of routes.filter(({ parts }) => parts.length > 0)) {
    const value = fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom(...BOUNDARIES) },
      { weight: route.access === 'operator' ? 0 : 2, arbitrary: fc.constantFrom(...foreign) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
      { weight: 1, arbitrary: fc.oneof(fc.double(), fc.array(fc.uuid())) },
    );
    const changes = fc.array(fc.tuple(fc.constantFrom(...route.parts), value), {
      minLength: 1,
      maxLength: 2,
    });
    await fc.assert(
      fc.asyncProperty(changes, (chosen) => expectSoundAnswer(route, chosen)),
      { seed: SEED, numRuns: route.parts.length * RUNS_PER_FIELD },
    );
  }
  expect(await neighbour.revision()).toBe(untouched);
}, 180_000);
