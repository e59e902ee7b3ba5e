import { outcome } from '@test/server/client';
import { serverForFile } from '@test/server/testServer';
import { newSeller } from '@test/server/testShop';

const server = serverForFile();

test('an address gets one account, also when it is asked for twice at once', async () => {
  const answers = await Promise.all(
    ['Res@example.ch', 'res@example.ch '].map((email) =>
      server.operator.post('/operator/sellers', newSeller({ email })),
    ),
  );
  expect(answers.map(outcome).sort()).toEqual(['201', '409 email_taken']);
});

test('each wrong field of a new account is named', async () => {
  const wrong = newSeller({ email: 'res', password: 'short', canton: 'XX', shopName: undefined });
  const { status, body } = await server.operator.post('/operator/sellers', wrong);
  expect(status).toBe(422);
  expect(body.fields).toEqual({
    email: 'invalid',
    password: 'too_small',
    canton: 'invalid',
    shopName: 'required',
  });
});

test('the operator’s list shows who is locked', async () => {
  const { seller } = await server.openShop();
  await server.operator.put(`/operator/sellers/${seller.id}`, { locked: true });
  await server.operator.put(`/operator/sellers/${seller.id}`, { password: 'leaves-the-lock-alone' });
  expect((await server.operator.get('/operator/sellers')).body.items).toContainEqual({
    ...seller,
    locked: true,
  });
});

test('a seller changes settings one at a time, and nothing that the operator issued', async () => {
  const { phone } = await server.openShop();
  await phone.put('/me', { language: 'it', notifyNewReservation: false });
  const { body } = await phone.put('/me', {
    defaultLocation: ' Piazza Grande ',
    shopName: 'Mine',
    email: 'x@example.ch',
  });

  expect(body).toEqual({
    ...phone.tokens.seller,
    language: 'it',
    notifyNewReservation: false,
    defaultLocation: 'Piazza Grande',
  });
  expect((await phone.get('/me')).body).toEqual(body);
});
