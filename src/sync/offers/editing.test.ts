import { editorOn } from '@test/offers/phoneEditor';
import { plainPhoto } from '@test/offers/pictures';
import { A_WHILE, gate, marketForFile } from '@test/sync/market';
import { failing, keyOf, working } from '@test/sync/phone';

import { movedStockIn } from './sendOffer';

const openStall = marketForFile();
const HONEY = { name: 'Honig', price: '16.50', stock: '10' };

const loseAnswer = (request, serve) => serve(request).then(failing);
const photo = async () => (await plainPhoto('red')).buffer;

async function saveInVain(phone, editor, part, fault) {
  phone.network = fault;
  await expect(editor.save(part)).rejects.toThrow('unreachable');
  phone.network = working;
}

test('only what was changed is sent, and a stock goes with the figure it began from', async () => {
  const { phone, offer } = await openStall({ count: 0 });
  await editorOn(phone, offer).save({ name: 'Zopf', price: '7,6', stock: ' 5 ' });
  await editorOn(phone, offer).save();
  await editorOn(phone, offer).save({ stock: '' });
  expect(phone.sent.map(({ body }) => body)).toEqual([
    { name: 'Zopf' },
    { stock: null, baseStock: 5, baseStockThousandths: 5000 },
  ]);
});

describe.each([
  ['that never arrived', failing],
  ['whose answer was lost', loseAnswer],
])('after a save %s', (_, fault) => {
  test('a restart keeps the key until the form changes, and one offer results', async () => {
    const { phone, seller } = await openStall({ count: 0 });
    await saveInVain(phone, editorOn(phone), HONEY, fault);
    await phone.restart();
    await saveInVain(phone, editorOn(phone), {}, fault);
    await editorOn(phone).save({ name: 'Waldhonig', stock: '12' });

    const [first, repeat, edited] = phone.sent.map(keyOf);
    expect([repeat === first, edited === first]).toEqual([true, false]);
    const honeys = (await seller.offers()).filter(({ priceRappen }) => priceRappen === 1650);
    expect(honeys).toMatchObject([{ name: 'Waldhonig', stock: 12 }]);
    expect(phone.disk.keys('/drafts/')).toEqual([]);
  });

  test('changes that the seller takes back are taken back on the server', async () => {
    const { phone, seller, offer } = await openStall({ count: 0 });
    const editor = editorOn(phone, offer);
    await editor.addPhoto(await photo());
    await saveInVain(phone, editor, { price: '76', stock: '50' }, fault);
    await editor.save({ price: '7.60', stock: '5', photoIds: [] });
    expect(await seller.offer(offer)).toMatchObject({ priceRappen: 760, stock: 5, photoIds: [] });
  });
});

test('a new offer’s stock does not jump back over a sale made while its answer was lost', async () => {
  const { phone, seller } = await openStall({ count: 0 });
  const editor = editorOn(phone);
  await saveInVain(phone, editor, HONEY, loseAnswer);
  await seller.reserve({ offer: editor.draft(), quantity: 2 });

  const current = await editor.save({ name: 'Waldhonig' }).catch(movedStockIn);
  expect(current.stock).toBe(8);
  await editor.acceptStock(current);
  await editor.save({ stock: '8' });
  expect(await seller.offer(current)).toMatchObject({ name: 'Waldhonig', stock: 8 });
});

test('a resumed draft keeps its own changes and follows the offer in all else', async () => {
  const { world, phone, seller, offer } = await openStall({ count: 0 });
  const before = editorOn(phone, offer);
  await before.type({ name: 'Zopf' });
  const own = await before.addPhoto(await photo());
  await phone.account.signOut();
  await seller.reserve({ offer, quantity: 2 });
  const helpers = await seller.addPhoto(offer, await photo());
  await phone.signIn(seller);

  const editor = editorOn(phone, offer);
  expect(editor.form()).toMatchObject({ name: 'Zopf', stock: '3' });
  await editor.save();
  await world.pass(A_WHILE);
  expect(await seller.offer(offer)).toMatchObject({ name: 'Zopf', stock: 3, photos: [{ id: own }, helpers] });
});

test('the work on an offer that was deleted meanwhile becomes a new offer', async () => {
  const { world, phone, seller, offer } = await openStall({ count: 0 });
  const editor = editorOn(phone, offer);
  const id = await editor.addPhoto(await photo());
  await seller.api.delete(`/offers/${offer.id}`);
  await expect(editor.save({ name: 'Zopf' })).rejects.toThrow('not_found');

  await editor.turnIntoNewOffer();
  await editor.save();
  await world.pass(A_WHILE);
  expect(await seller.offers()).toMatchObject([{ name: 'Zopf', stock: 5, photos: [{ id }] }]);
  expect(phone.disk.keys('/drafts/')).toEqual([]);
});

test('leaving during a slow save loses none of its photos', async () => {
  const { world, phone, seller, offer } = await openStall({ count: 0 });
  const editor = editorOn(phone, offer);
  const id = await editor.addPhoto(await photo());
  const line = gate();
  phone.network = (request, serve) => line.opened.then(() => serve(request));
  void editor.save();
  await world.settle();
  void editor.discard();
  await world.settle();

  line.open();
  await world.pass(A_WHILE);
  expect((await seller.offer(offer)).photos).toMatchObject([{ id }]);
});

test('a discarded draft leaves nothing behind, and an unreadable one is set aside', async () => {
  const { phone } = await openStall({ count: 0 });
  const editor = editorOn(phone);
  await editor.addPhoto(await photo());
  await editor.discard();
  expect([phone.disk.keys('/drafts/'), phone.photos.size]).toEqual([[], 0]);

  await editorOn(phone).type(HONEY);
  const [key] = phone.disk.keys('/drafts/');
  phone.disk.values.set(key, phone.disk.values.get(key).replace('"version":1', '"version":2'));
  await phone.restart();
  expect(phone.status.unreadable).toEqual([expect.stringMatching(/^drafts\//)]);
  expect(editorOn(phone).form().name).toBe('');
});
