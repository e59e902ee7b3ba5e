import { startStandIn } from '@dev/standIn/standIn';

import { createHttpTransport } from './httpTransport';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());

test('any status is an answer, with its body and the server’s time', async () => {
  const answer = await createHttpTransport(server.apiUrl)({ method: 'GET', path: '/me' });
  expect(answer).toMatchObject({
    status: 401,
    body: { code: 'unauthorized' },
    date: expect.stringMatching(/GMT$/),
  });
});

test('nothing is sent for a sign-in that has ended', async () => {
  const request = { method: 'GET', path: '/health', signal: AbortSignal.abort() };
  await expect(createHttpTransport(server.apiUrl)(request)).rejects.toThrow();
});
