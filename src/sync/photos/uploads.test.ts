import { editorOn } from '@test/offers/phoneEditor';
import { plainPhoto } from '@test/offers/pictures';
import { A_WHILE, gate, marketForFile } from '@test/sync/market';
import { failing, working } from '@test/sync/phone';

const openStall = marketForFile();

const isUpload = ({ body }) => body instanceof FormData;
const forUploads = (fault) => (request, serve) => (isUpload(request) ? fault : working)(request, serve);
const loseAnswer = (request, serve) => serve(request).then(failing);

async function openStallWithPhotos(count, fault, picture?) {
  const stall = await openStall({ count: 1 });
  const { world, phone, seller, offer } = stall;
  const editor = editorOn(phone, offer);
  const ids = [];
  while (ids.length < count) ids.push(await editor.addPhoto(picture ?? (await plainPhoto('red')).buffer));
  phone.network = forUploads(fault);
  await editor.save();
  await world.settle();

  return {
    ...stall,
    ids,
    tries: () => phone.requests.filter(isUpload).length,
    uploads: () => [...phone.shop.uploads.store.getState().uploads.values()],
    arrived: async () => (await seller.offer(offer)).photos.map(({ id }) => id),
  };
}

test('Save does not wait for a photo, which shows its progress and leaves no file behind', async () => {
  const line = gate();
  const { world, phone, ids, uploads, arrived } = await openStallWithPhotos(2, async (request, serve) => {
    request.onUploadProgress(0.4);
    await line.opened;
    return serve(request);
  });
  expect(phone.shop.uploads.store.getState().sending).toEqual({ id: ids[0], progress: 0.4 });

  line.open();
  await world.pass(A_WHILE);
  expect([await arrived(), uploads(), phone.photos.size]).toEqual([ids, [], 0]);
});

test('a photo is retried 3 times, then waits through a restart and a sign-out for Retry', async () => {
  const { world, phone, seller, ids, tries, uploads, arrived } = await openStallWithPhotos(1, failing);
  await world.pass(A_WHILE);
  phone.network = working;
  await phone.restart();
  await phone.account.signOut();
  await phone.signIn(await world.marketplace.addSeller());
  expect(uploads()).toEqual([]);
  await phone.account.signOut();
  await phone.signIn(seller);
  await world.pass(A_WHILE);
  expect([tries(), uploads()]).toMatchObject([4, [{ uploadState: 'failed', problem: 'unreachable' }]]);

  await phone.shop.uploads.retry(ids);
  await world.pass(A_WHILE);
  expect(await arrived()).toEqual(ids);
});

test('an upload that a restart cut off goes on by itself', async () => {
  const { world, phone, ids, arrived } = await openStallWithPhotos(2, () => gate().opened);
  phone.network = working;
  await phone.restart();
  await world.pass(A_WHILE);
  expect(await arrived()).toEqual(ids);
});

test('lost answers make no duplicate and leave no failed mark', async () => {
  const { world, phone, ids, tries, uploads, arrived } = await openStallWithPhotos(1, loseAnswer);
  await world.pass(A_WHILE);
  expect(tries()).toBeGreaterThan(1);
  expect([await arrived(), uploads(), phone.photos.size]).toEqual([ids, [], 0]);
});

test('the cover stays first when it arrives last', async () => {
  let refusals = 4;
  const { world, phone, ids, arrived } = await openStallWithPhotos(3, (request, serve) =>
    refusals-- > 0 ? failing() : serve(request),
  );
  await world.pass(A_WHILE);
  expect(await arrived()).toEqual(ids.slice(1));

  await phone.shop.uploads.retry([ids[0]]);
  await world.pass(A_WHILE);
  expect(await arrived()).toEqual(ids);
});

test('a hand-over overtakes an upload, and the next photo waits for it', async () => {
  const [photoLine, actionLine] = [gate(), gate()];
  const slowly = (line) => (request, serve) => line.opened.then(() => serve(request));
  const { world, phone, first, held, ids, tries, arrived } = await openStallWithPhotos(2, slowly(photoLine));
  phone.network = slowly(actionLine);
  await phone.shop.move([first], 'collected');
  await world.settle();
  expect(phone.sent.at(-1).path).toContain('/transition');

  photoLine.open();
  await world.pass(1000);
  expect(tries()).toBe(1);
  actionLine.open();
  await world.pass(A_WHILE);
  expect([await held(first), await arrived()]).toEqual(['collected', ids]);
});

test('a photo that the server refuses fails at once, with the cause', async () => {
  const { world, tries, uploads } = await openStallWithPhotos(1, working, Buffer.from('Milk, rennet, salt'));
  await world.pass(A_WHILE);
  expect([tries(), uploads()]).toMatchObject([1, [{ uploadState: 'failed', problem: 'unsupported_image' }]]);
});

test('a photo removed while on its way does not come back', async () => {
  const line = gate();
  const { world, phone, offer, uploads, arrived } = await openStallWithPhotos(1, (request, serve) =>
    line.opened.then(() => serve(request)),
  );
  await editorOn(phone, offer).save({ photoIds: [] });
  line.open();
  await world.pass(A_WHILE);
  expect([await arrived(), uploads(), phone.photos.size]).toEqual([[], [], 0]);
});

test('an offer deleted on another phone takes its failed photos along', async () => {
  const { world, phone, seller, offer, first, uploads } = await openStallWithPhotos(1, failing);
  await seller.customerCancels(first);
  await world.pass(A_WHILE);
  await seller.api.delete(`/offers/${offer.id}`);
  await world.pass(A_WHILE);
  expect([uploads(), phone.photos.size]).toEqual([[], 0]);
});

test('an unreadable upload is set aside with its file, and the others go out', async () => {
  const { world, phone, ids, arrived } = await openStallWithPhotos(2, () => gate().opened);
  phone.disk.values.set(phone.disk.keys(`uploads/${ids[0]}`)[0], '{"version":1,"data":{}}');
  phone.network = working;
  await phone.restart();
  await world.pass(A_WHILE);
  expect(phone.status.unreadable).toEqual([expect.stringContaining(`uploads/${ids[0]}`)]);
  expect([await arrived(), phone.photos.size]).toEqual([[ids[1]], 1]);
});
