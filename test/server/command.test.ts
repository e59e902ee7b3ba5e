import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createClient, outcome, succeeded } from './client';
import { gerlaForEachTest } from './installedGerla';
import { PASSWORD, PDF } from './testShop';

const gerla = gerlaForEachTest();
const ADD = 'seller add --email Vreni@example.ch --shop-name Sonnhalde --canton be';
const DOCUMENT = '--file march.pdf --type statement --period-start 2027-03-01 --period-end 2027-03-31';

async function run(line, input?) {
  const { code, stdout, stderr } = await gerla.run(line, { input });
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  return stdout;
}

test('an operator manages an account and its documents while the server runs', async () => {
  const anyone = createClient((await gerla.serve()).url);
  const signIn = (password) => anyone.post('/auth/sign-in', { email: 'vreni@example.ch', password });

  await run(ADD, `\ufeff${PASSWORD}\r\n`);
  const { accessToken, seller } = await succeeded(signIn(PASSWORD));

  writeFileSync(join(gerla.folder, 'march.pdf'), PDF);
  await run(`document add vreni@example.ch ${DOCUMENT} --amount-rappen -125050`);
  expect((await anyone.as(accessToken).get('/documents')).body.items).toMatchObject([
    { amountRappen: -125_050 },
  ]);

  await run('seller lock VRENI@example.ch');
  expect(outcome(await anyone.as(accessToken).get('/me'))).toBe('401 unauthorized');
  expect(await run('seller list')).toBe(`${seller.id}\tlocked\tBE\tvreni@example.ch\tSonnhalde\n`);

  await run(`seller unlock ${seller.id}`);
  await run('seller password vreni@example.ch', 'without a line break');
  expect(outcome(await signIn('without a line break'))).toBe('200');
  expect((await gerla.run('seller lock res@example.ch')).stderr).toContain('no seller res@example.ch');
});

test.each([
  [`${ADD} --password ${PASSWORD}`, undefined, "unknown option '--password'"],
  [ADD, undefined, 'No password was given'],
  [ADD, 'short', 'The password: It needs at least 8 characters.'],
  [`${ADD} --canton Bern`, undefined, '--canton: It must be one of AG, AI'],
  [ADD, `${PASSWORD} \r\n`, 'ends with a space'],
  [ADD, Buffer.from('grüezi-mitenand', 'latin1'), 'not UTF-8'],
  ['seller lock vreni@example.ch', undefined, 'gerla.db, which does not exist'],
  ['copy file://gerla.db file:new.db', undefined, '<from> must be file:PATH'],
])('“%s” with the input %j fails with its cause', async (line, input, cause) => {
  expect(await gerla.run(line, { input })).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
