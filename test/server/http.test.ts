import { outcome } from './client';
import { describeRoutes, stockShop } from './routeCatalogue';
import { serverForFile, startServer } from './testServer';
import { OPERATOR_KEY, PASSWORD } from './testShop';

const server = serverForFile();

async function postRaw(body, type = 'application/json') {
  const init = { method: 'POST', headers: { 'Content-Type': type }, body, duplex: 'half' };
  const response = await fetch(`${server.url}/api/auth/sign-in`, init);
  return outcome({ status: response.status, body: await response.json() });
}

test.each(['/health', '/me', '/no-such-route'])(
  '%s answers with the server’s time, uncached, to any origin',
  async (path) => {
    const { headers } = await server.anyone.get(path);
    expect(Object.fromEntries(headers)).toMatchObject({
      date: 'Fri, 05 Mar 2027 08:00:00 GMT',
      'cache-control': 'no-store',
      'content-type': 'application/json',
      'access-control-allow-origin': '*',
      'access-control-expose-headers': expect.stringContaining('Date, Retry-After'),
      'x-content-type-options': 'nosniff',
    });
  },
);

test('a browser on another origin may send a token and a key', async () => {
  const { status, headers } = await server.anyone
    .with({
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Headers': 'authorization,idempotency-key',
    })
    .call('OPTIONS', '/me');
  expect([status, headers.get('Access-Control-Allow-Headers')]).toEqual([
    204,
    'authorization,idempotency-key',
  ]);
  expect(headers.get('Access-Control-Allow-Methods')).toContain('PUT');
});

test('a body that is not JSON is 400, and one that is too large 413, with or without a declared length', async () => {
  expect(await postRaw('{"email":')).toBe('400 malformed_body');
  expect(await postRaw('email=a', 'application/x-www-form-urlencoded')).toBe('400 malformed_body');
  expect(await postRaw(Buffer.from('{"email":"käthi"}', 'latin1'))).toBe('400 malformed_body');
  expect(await postRaw('[]')).toBe('422 invalid_input');

  const oversized = JSON.stringify({ email: 'x'.repeat(70_000) });
  expect(await postRaw(oversized)).toBe('413 too_large');
  expect(await postRaw(new Blob([oversized]).stream())).toBe('413 too_large');
});

test('a broken upload is 400', async () => {
  const shop = await server.openShop();
  const broken = shop.phone.with({ 'Content-Type': 'multipart/form-data; boundary=cut' });
  expect(outcome(await broken.post(`/offers/${(await shop.addOffer()).id}/photos`, '--cut'))).toBe(
    '400 malformed_body',
  );
});

test('large answers are compressed, and small ones are not', async () => {
  const shop = await server.openShop();
  const since = await shop.revision();
  await Promise.all([1, 2, 3, 4].map(() => shop.addOffer({ description: 'Alpkäse '.repeat(100) })));
  const encodingOf = async (path, phone = shop.phone) =>
    (await phone.get(path)).headers.get('Content-Encoding');

  expect(await encodingOf('/offers')).toBe('gzip');
  expect(await encodingOf(`/changes?since=${since}`)).toBe('gzip');
  expect(await encodingOf(`/changes?since=${await shop.revision()}`)).toBeNull();
  expect(await encodingOf('/offers', shop.phone.with({ 'Accept-Encoding': 'identity' }))).toBeNull();
});

test('the OpenAPI document carries the limits that requests are checked by', async () => {
  const { body } = await server.anyone.get('/openapi.json');
  const { requestBody, responses, security } = body.paths['/offers/{id}'].put;
  expect(requestBody.content['application/json'].schema.properties.name).toMatchObject({
    minLength: 2,
    maxLength: 80,
  });
  expect([Object.keys(responses), security]).toEqual([['200', '404', '409', 'default'], [{ seller: [] }]]);
  expect(body.paths['/reservations'].get.parameters.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['status', 'date', 'q', 'cursor']),
  );
});

test('the OpenAPI document names the records, and its patterns take real values', async () => {
  const { body } = await server.anyone.get('/openapi.json');
  expect(body.paths['/me'].get.responses[200].content['application/json'].schema).toEqual({
    $ref: '#/components/schemas/Seller',
  });
  expect(body.components.schemas.Reservation.type).toBe('object');
  expect('käthi@example.ch').toMatch(new RegExp(body.components.schemas.Seller.properties.email.pattern));
});

test('a client made from the OpenAPI document has a name for each call, and takes a scan without a reservation', async () => {
  const { paths, components } = (await server.anyone.get('/openapi.json')).body;
  const names = Object.values(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(names).toEqual([...new Set(names.filter(Boolean))]);

  const { reservation } = paths['/scan'].post.responses[200].content['application/json'].schema.properties;
  expect(reservation).toEqual({ anyOf: [{ $ref: '#/components/schemas/Reservation' }, { type: 'null' }] });
  expect(components.schemas.Seller.properties.canton.enum).toContain('BE');
  expect(components.schemas.PickupSlot.properties.startsAt).toEqual({ type: 'string', format: 'date-time' });
});

test('every request is logged as JSON, without tokens, passwords or customer details', async () => {
  const shop = await stockShop(server, 'Zbinden');
  await shop.phone.get('/reservations?q=Zbinden');
  await server.anyone.follow(shop.document.fileUrl);
  for (const { access, send, valid } of await describeRoutes(server, shop)) {
    await send(access === 'operator' ? server.operator : shop.phone, valid);
  }

  expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      method: 'DELETE',
      route: '/api/slots/:id',
      status: 409,
      code: 'slot_reserved',
      client: '127.0.0.1',
    }),
  );
  const { accessToken, refreshToken } = shop.phone.tokens;
  const { customerName, customerPhone, qrToken, code } = shop.reservation;
  const links = [shop.document.fileUrl.split('=').at(-1), shop.photo.url];
  for (const secret of [
    accessToken,
    refreshToken,
    PASSWORD,
    OPERATOR_KEY,
    customerName,
    customerPhone,
    qrToken,
    code,
    ...links,
  ]) {
    expect(server.logs.join()).not.toContain(secret);
  }
});

test('without its database a server is unhealthy, and tells the log but not the caller why', async () => {
  const failing = await startServer();
  await failing.db.destroy();
  const { status, body } = await failing.anyone.get('/health').finally(failing.stop);

  expect([status, body]).toEqual([
    500,
    { code: 'internal_error', message: 'The server could not handle the request.' },
  ]);
  expect(failing.logs.join()).toContain('destroyed');
});
