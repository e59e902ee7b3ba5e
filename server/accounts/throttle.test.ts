import { outcome, tally } from '@test/server/client';
import { serverForFile } from '@test/server/testServer';
import { MINUTE, PASSWORD } from '@test/server/testShop';

const signIn = (server, from, email, password = PASSWORD) =>
  server.anyone.with({ 'X-Forwarded-For': from }).post('/auth/sign-in', { email, password });

describe('behind one proxy', () => {
  const server = serverForFile({ proxyHops: 1 });

  test('a guesser gets ten tries, however fast, and locks nobody else out', async () => {
    const { seller, phone } = await server.openShop();
    expect(await tally(30, () => signIn(server, '192.0.2.1', seller.email, 'guess'))).toEqual({
      '401 wrong_credentials': 10,
      '429 too_many_attempts': 20,
    });

    server.clock.time += 5 * MINUTE;
    const luckyGuess = await signIn(server, '192.0.2.1', seller.email);
    expect(outcome(luckyGuess)).toBe('429 too_many_attempts');
    expect(luckyGuess.headers.get('Retry-After')).toBe('600');
    expect(outcome(await phone.get('/me'))).toBe('200');
    expect(outcome(await signIn(server, '192.0.2.2', seller.email))).toBe('200');

    server.clock.time += 10 * MINUTE;
    expect(outcome(await signIn(server, '192.0.2.1', seller.email))).toBe('200');
  });

  test('sign-ins that succeed are not counted', async () => {
    const { seller } = await server.openShop();
    expect(await tally(30, () => signIn(server, '192.0.2.3', seller.email))).toEqual({ 200: 30 });
  });

  test('one network cannot go through many accounts', async () => {
    const outcomes = await tally(105, (n) => signIn(server, '192.0.2.4', `seller${n}@example.ch`));
    expect(outcomes['429 too_many_attempts']).toBe(5);
  });

  test('guessing from many networks leaves each two tries, and the seller still gets in', async () => {
    const { seller } = await server.openShop();
    await tally(50, (n) => signIn(server, `198.51.100.${n}`, seller.email, 'guess'));
    const outcomes = await tally(5, () => signIn(server, '192.0.2.5', seller.email, 'guess'));
    expect(outcomes['401 wrong_credentials']).toBe(2);
    expect(outcome(await signIn(server, '192.0.2.6', seller.email))).toBe('200');
  });

  test.each([
    ['addresses that the client claims', (n) => `203.0.113.${n}, 192.0.2.7`],
    ['the addresses of one IPv6 line', (n) => `2001:db8:0:7::${n + 1}`],
  ])('%s count as one', async (_, address) => {
    const { seller } = await server.openShop();
    const outcomes = await tally(11, (n) => signIn(server, address(n), seller.email, 'guess'));
    expect(outcomes['429 too_many_attempts']).toBe(1);
  });
});

describe('with no proxy declared', () => {
  const server = serverForFile();

  test('X-Forwarded-For is not believed', async () => {
    const outcomes = await tally(11, (n) => signIn(server, `192.0.2.${n}`, 'vreni@example.ch'));
    expect(outcomes['429 too_many_attempts']).toBe(1);
  });
});
