import { startStandIn } from './standIn';

let standIn, shop, token;

beforeEach(async () => {
  standIn = await startStandIn();
  shop = await standIn.marketplace.addSeller();
  token = (await shop.signIn()).accessToken;
});
afterEach(() => standIn.stop());

const call = (method, path, body, init) =>
  fetch(standIn.url + path, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    ...init,
  });
const confirm = ({ id }, init) =>
  call('POST', `/api/reservations/${id}/transition`, { to: 'confirmed' }, init);
const statusOf = async (reservation) => (await shop.reservation(reservation)).status;

test('its tokens are fixed, and keep sellers and sign-ins apart', async () => {
  expect(token).toBe('stand-in-access-2');
  const other = await standIn.marketplace.addSeller();
  await call('POST', '/api/auth/sign-out', { refreshToken: 'stand-in-refresh-1' });

  expect((await (await call('GET', '/api/me')).json()).id).toBe(shop.seller.id);
  expect((await other.api.get('/me')).id).toBe(other.seller.id);
});

test.each([
  ['offline', 'pending'],
  ['lost_answer', 'confirmed'],
])('%s drops the connection and leaves the reservation %s', async (fault, status) => {
  const reservation = await shop.reserve();
  standIn.switches.set({ fault });
  await expect(confirm(reservation)).rejects.toMatchObject({ message: 'fetch failed' });
  expect(await statusOf(reservation)).toBe(status);
});

test('timeout accepts a request, and neither acts nor answers', async () => {
  const reservation = await shop.reserve();
  standIn.switches.set({ fault: 'timeout' });
  await expect(confirm(reservation, { signal: AbortSignal.timeout(200) })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
  expect(await statusOf(reservation)).toBe('pending');
});

test.each([
  ['unauthorized', 401, /wrong_credentials/],
  ['locked', 423, /account_locked/],
  ['server_error', 500, /internal_error/],
  ['wifi_login', 200, /^<!doctype html>/],
])('%s answers a right password with %i', async (fault, status, body) => {
  await call('PUT', '/dev/switches', { fault });
  const answer = await call('POST', '/api/auth/sign-in', { email: shop.email, password: shop.password });
  expect([answer.status, await answer.text()]).toEqual([status, expect.stringMatching(body)]);
});

test('conflict refuses a write with the server’s record, and lets reads through', async () => {
  const reservation = await shop.reserve();
  standIn.switches.set({ fault: 'conflict', times: 2 });
  expect((await call('GET', '/api/slots')).status).toBe(200);

  const move = await confirm(reservation);
  expect([move.status, (await move.json()).record]).toEqual([409, reservation]);
  const toggle = await call('PUT', `/api/slots/${reservation.slotId}`, { state: 'closed' });
  expect((await toggle.json()).record).toMatchObject({ id: reservation.slotId, state: 'open' });
});

test('a fault can be held to some requests and a number of them', async () => {
  await call('PUT', '/dev/switches', { fault: 'server_error', only: 'GET /api/slots', times: 2 });
  const statuses = [];
  for (const list of ['slots', 'offers', 'slots', 'slots'])
    statuses.push((await call('GET', `/api/${list}`)).status);
  expect(statuses).toEqual([500, 200, 500, 200]);
});

test('latency holds back the seller’s routes, and not the operator’s', async () => {
  standIn.switches.set({ latencyMs: 500 });
  const operator = { headers: { Authorization: `Bearer ${standIn.operatorKey}` } };
  const answers = [call('GET', '/api/me'), call('GET', '/api/operator/sellers', undefined, operator)];
  expect((await Promise.race(answers)).url).toContain('/operator/');
  expect((await answers[0]).status).toBe(200);
});

test('a mistyped switch is refused by name', async () => {
  const answer = await call('PUT', '/dev/switches', { latency: 300 });
  expect([answer.status, await answer.text()]).toEqual([422, expect.stringContaining('latency')]);
});
