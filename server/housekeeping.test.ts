import times from 'lodash/times';

import { outcome } from '@test/server/client';
import { serverForFile, START } from '@test/server/testServer';
import { DAY } from '@test/server/testShop';

import { clearExpired } from './housekeeping';

const server = serverForFile();

async function leftAfter(days) {
  server.clock.time = START + days * DAY;
  await clearExpired({ db: server.db, now: () => server.clock.time });
  const tables = ['accessTokens', 'signInFailures', 'signIns', 'idempotencyKeys'];
  return Promise.all(
    tables.map(async (table) => (await server.db.selectFrom(table).select('id').execute()).length),
  );
}

test('tokens, failed sign-ins and keys are cleared once they have expired, and no sooner', async () => {
  const { phone } = await server.openShop();
  expect(outcome(await phone.keyed('once').put('/me', { language: 'fr' }))).toBe('200');
  const failures = times(1200, (n) => ({ id: `${n}`, emailHash: '', network: '', expiresAt: START + 1 }));
  await server.db.insertInto('signInFailures').values(failures).execute();

  expect(await leftAfter(0)).toEqual([1, 1200, 1, 1]);
  expect(await leftAfter(1)).toEqual([0, 0, 1, 1]);
  expect(await leftAfter(91)).toEqual([0, 0, 0, 1]);
  expect(await leftAfter(100)).toEqual([0, 0, 0, 0]);
});
