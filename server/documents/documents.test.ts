import { LIMITS } from '@domain/limits';
import { outcome, succeeded } from '@test/server/client';
import { serverForFile } from '@test/server/testServer';
import { MINUTE, PDF } from '@test/server/testShop';

const server = serverForFile();
let shop, statement;
beforeEach(async () => {
  shop = await server.openShop();
  statement = await succeeded(shop.issueDocument());
});

test('documents are listed latest period first, with amounts of any size and sign', async () => {
  const february = {
    type: 'credit_note',
    periodStart: '2027-02-01',
    periodEnd: '2027-02-28',
    amountRappen: -(2 ** 32),
  };
  await shop.issueDocument(february);
  expect(await shop.list('/documents')).toMatchObject([february, statement]);
});

test('a link opens the PDF in the browser, without a header and under a name to file it by', async () => {
  const { headers, body } = await server.anyone.follow(statement.fileUrl);
  expect([headers.get('Content-Type'), body.toString()]).toEqual(['application/pdf', PDF]);
  expect(headers.get('Content-Disposition')).toBe(
    'inline; filename="2027-01_Statement_Hof-Sonnhalde_CHF4218.35.pdf"',
  );
  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('an altered link is refused, also one pointed at another seller’s document', async () => {
  const foreign = await succeeded((await server.openShop()).issueDocument());
  for (const altered of [
    statement.fileUrl.replace(statement.id, foreign.id),
    statement.fileUrl.replace('expires=1', 'expires=2'),
    statement.fileUrl.slice(0, -1),
    statement.fileUrl.split('?')[0],
  ]) {
    expect(outcome(await shop.phone.follow(altered))).toBe('403 link_invalid');
  }
});

test('a link expires after ten minutes, and the seller gets a fresh one', async () => {
  server.clock.time += 10 * MINUTE;
  expect(outcome(await server.anyone.follow(statement.fileUrl))).toBe('403 link_expired');
  const { body } = await shop.phone.get(`/documents/${statement.id}`);
  expect(outcome(await server.anyone.follow(body.fileUrl))).toBe('200');
});

test.each([
  ['file', {}, '<html>An invoice</html>'],
  ['amountRappen', { amountRappen: '12.50' }, PDF],
  ['amountRappen', { amountRappen: '' }, PDF],
  ['periodEnd', { periodEnd: '2026-12-31' }, PDF],
])('a wrong %s is refused (%j)', async (field, fields, file) => {
  expect((await shop.issueDocument(fields, file)).body.fields).toEqual({ [field]: 'invalid' });
});

test('a PDF over the limit is refused', async () => {
  const oversized = Buffer.concat([Buffer.from(PDF)], LIMITS.documentBytes + 1);
  expect(outcome(await shop.issueDocument({}, oversized))).toBe('413 too_large');
});
