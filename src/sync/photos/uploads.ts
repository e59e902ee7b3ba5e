import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SellerApi } from '@/services/backend/sellerApi';
import type { PhotoFiles } from '@/services/photos/photo';

import type { Snapshot } from '../cache/cacheStorage';
import { type ById, byId } from '../cache/workingSet';
import type { CancelTimer, Clock } from '../device';
import { seal } from '../envelope';
import { createLane } from '../lane';
import type { Queue } from '../queue/queue';
import type { Shelf } from '../shelf';
import { decodeUpload, sendPhoto, type Upload } from './upload';

const FOLDER = 'uploads/';
/** One for each retry. */
const PAUSES_MS = [1000, 3000, 6000];
const UNTRIED = { uploadState: 'pending', attempts: 0, problem: null } as const;

interface UploadsState {
  /** In the order in which they go out. */
  uploads: ById<Upload>;
  sending: { id: string; progress: number } | null;
}

interface Options {
  shelf: Shelf;
  files: PhotoFiles;
  api: SellerApi;
  queue: Queue;
  cache: StoreApi<Snapshot>;
  clock: Clock;
  signal: AbortSignal;
  refresh(): Promise<boolean>;
}

/** Sends photos in the background, one at a time and only while no queued action needs the line. */
export async function openUploads({ shelf, files, api, queue, cache, clock, signal, refresh }: Options) {
  const loaded = await shelf.read(await shelf.names(FOLDER), decodeUpload);
  loaded.sort((one, other) => one.position - other.position);

  const store = createStore<UploadsState>(() => ({ uploads: byId(loaded), sending: null }));
  const all = () => [...store.getState().uploads.values()];
  const show = (changed: Upload[]) => store.setState(({ uploads }) => ({ uploads: byId(changed, uploads) }));
  const write = (changed: Upload[]) => shelf.write(changed.map((one) => [FOLDER + one.id, seal(one)]));
  const inTurn = createLane();
  let lastPosition = loaded.at(-1)?.position ?? 0;
  let cancelPause: CancelTimer | undefined;

  /** A change that cannot be stored costs no more than a repeat after the next start. */
  const update = (ids: readonly string[], change: Partial<Upload>) =>
    inTurn(async () => {
      if (signal.aborted) return;
      const changed = all().flatMap((upload) => (ids.includes(upload.id) ? { ...upload, ...change } : []));
      await write(changed).catch(() => undefined);
      show(changed);
    });

  const remove = (ids: readonly string[]) =>
    inTurn(async () => {
      if (signal.aborted || ids.length === 0) return;
      store.setState({ uploads: byId(all().filter(({ id }) => !ids.includes(id))) });
      await shelf.remove(ids.map((id) => FOLDER + id));
      await Promise.all(ids.map(files.remove));
    }).catch(() => undefined);

  async function attempt(upload: Upload) {
    const { id } = upload;
    const problem = await sendPhoto({ api, files }, upload, (progress) => {
      if (store.getState().sending?.id === id) store.setState({ sending: { id, progress } });
    });
    if (signal.aborted) return;
    // The photo or its offer was removed on another phone.
    if (problem === 'not_found') return remove([id]);
    if (problem === null) {
      await update([id], { uploadState: 'uploaded' });
      return void refresh().then((worked) => (worked ? remove([id]) : undefined));
    }

    const pause = problem === 'unreachable' && PAUSES_MS[upload.attempts];
    if (pause) cancelPause = clock.after(pause, sendNow);
    await update([id], { problem, attempts: upload.attempts + 1, uploadState: pause ? 'pending' : 'failed' });
  }

  function sendNext() {
    const upload = all().find(({ uploadState }) => uploadState === 'pending');
    if (!upload || store.getState().sending || cancelPause || queue.next() || signal.aborted) return;
    store.setState({ sending: { id: upload.id, progress: 0 } });
    void attempt(upload).then(() => {
      store.setState({ sending: null });
      sendNext();
    });
  }

  function sendNow() {
    cancelPause?.();
    cancelPause = undefined;
    sendNext();
  }

  // The file stands in for a photo until the cache has it, which also happens if every answer was lost.
  cache.subscribe(({ workingSet: { offers } }, before) => {
    const isOver = ({ id, offerId }: Upload) =>
      offers.get(offerId)?.photos.some((photo) => photo.id === id) ?? before.workingSet.offers.has(offerId);
    void remove(all().flatMap((upload) => (isOver(upload) ? upload.id : [])));
  });
  queue.store.subscribe(sendNext);
  signal.addEventListener('abort', () => cancelPause?.());
  sendNext();

  return {
    store,
    remove,
    idle: () => inTurn(() => undefined),
    retry: (ids: readonly string[]) => update(ids, UNTRIED).then(sendNow),

    /** Takes over kept files. Rejects if the phone could not store that. */
    add: (offerId: string, ids: readonly string[]) =>
      inTurn(async () => {
        const added = ids.map((id) => ({ id, offerId, position: ++lastPosition, ...UNTRIED }));
        await write(added);
        show(added);
        sendNext();
      }),
  };
}
