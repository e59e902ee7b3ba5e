import { outcome } from '@test/server/client';
import { serverForFile } from '@test/server/testServer';
import { DAY, MINUTE, PASSWORD } from '@test/server/testShop';

const server = serverForFile();
const signIn = (email, password = PASSWORD) => server.anyone.post('/auth/sign-in', { email, password });
const refresh = ({ refreshToken }) => server.anyone.post('/auth/refresh', { refreshToken });

test('the case and outer spaces of the address do not matter', async () => {
  const { seller } = await server.openShop({ email: 'Vreni@Example.ch' });
  const { status, body } = await signIn('  VRENI@example.CH ');
  expect(status).toBe(200);
  expect((await server.anyone.as(body.accessToken).get('/me')).body).toEqual(body.seller);
  expect(body.seller).toMatchObject({ id: seller.id, email: 'vreni@example.ch', notifySlotReminder: true });
});

test('a password with an umlaut works from any keyboard', async () => {
  const { seller } = await server.openShop();
  await server.operator.put(`/operator/sellers/${seller.id}`, { password: 'Chäs und Brot'.normalize('NFC') });
  expect(outcome(await signIn(seller.email, 'Chäs und Brot'.normalize('NFD')))).toBe('200');
});

test('an unknown address and a wrong password get the same answer', async () => {
  const { seller } = await server.openShop();
  const wrong = await signIn(seller.email, 'not-the-password');
  expect(outcome(wrong)).toBe('401 wrong_credentials');
  expect(await signIn('nobody@example.ch')).toMatchObject({ status: 401, body: wrong.body });
});

test('only the right password learns that an account is locked', async () => {
  const { seller } = await server.openShop();
  await server.operator.put(`/operator/sellers/${seller.id}`, { locked: true });
  expect(outcome(await signIn(seller.email))).toBe('423 account_locked');
  expect(outcome(await signIn(seller.email, 'not-the-password'))).toBe('401 wrong_credentials');

  await server.operator.put(`/operator/sellers/${seller.id}`, { locked: false });
  expect(outcome(await signIn(seller.email))).toBe('200');
});

test.each([{ locked: true }, { password: 'another-password' }])(
  '%j ends the seller’s sign-ins',
  async (edit) => {
    const { seller, phone } = await server.openShop();
    const neighbour = await server.openShop();
    await server.operator.put(`/operator/sellers/${seller.id}`, edit);

    expect(outcome(await phone.get('/me'))).toBe('401 unauthorized');
    expect(outcome(await refresh(phone.tokens))).toBe('401 unauthorized');
    expect(outcome(await neighbour.phone.get('/me'))).toBe('200');
  },
);

test('an access token lasts 15 minutes, and a refresh can be repeated without harm', async () => {
  const { phone } = await server.openShop();
  server.clock.time += 15 * MINUTE;
  expect(outcome(await phone.get('/me'))).toBe('401 unauthorized');

  for (const { body } of await Promise.all([refresh(phone.tokens), refresh(phone.tokens)])) {
    expect(outcome(await server.anyone.as(body.accessToken).get('/me'))).toBe('200');
  }
});

test('a sign-in lasts until it goes unused for 90 days', async () => {
  const { phone } = await server.openShop();
  const outcomes = [];
  for (const days of [89, 89, 90]) {
    server.clock.time += days * DAY;
    outcomes.push(outcome(await refresh(phone.tokens)));
  }
  expect(outcomes).toEqual(['200', '200', '401 unauthorized']);
});

test('neither token does the other’s job', async () => {
  const { accessToken, refreshToken } = (await server.openShop()).phone.tokens;
  expect(outcome(await server.anyone.as(refreshToken).get('/me'))).toBe('401 unauthorized');
  expect(outcome(await refresh({ refreshToken: accessToken }))).toBe('401 unauthorized');
});

test('signing out ends that phone’s sign-in alone, and can be repeated', async () => {
  const shop = await server.openShop();
  const helper = await shop.signIn();
  const signOut = () =>
    server.anyone.post('/auth/sign-out', { refreshToken: shop.phone.tokens.refreshToken });

  expect([outcome(await signOut()), outcome(await signOut())]).toEqual(['204', '204']);
  expect(outcome(await shop.phone.get('/me'))).toBe('401 unauthorized');
  expect(outcome(await refresh(shop.phone.tokens))).toBe('401 unauthorized');
  expect(outcome(await helper.get('/me'))).toBe('200');
});

test('the database holds no token and no password, not even one typed as the address', async () => {
  const { seller } = await server.openShop();
  const { body } = await server.anyone
    .keyed('once')
    .post('/auth/sign-in', { email: seller.email, password: PASSWORD });
  await signIn(PASSWORD);

  const tables = await server.db.introspection.getTables();
  const stored = JSON.stringify(
    await Promise.all(tables.map(({ name }) => server.db.selectFrom(name).selectAll().execute())),
  );
  expect(stored).toContain(seller.email);
  for (const secret of [body.accessToken, body.refreshToken, PASSWORD]) expect(stored).not.toContain(secret);
});
