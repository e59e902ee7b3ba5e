import { QueryClient } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';

import { createClient, type SignInEvents } from '@/services/backend/client';
import { createSellerApi } from '@/services/backend/sellerApi';
import type { Reservation } from '@domain/schemas/reservation';
import type { SignIn } from '@domain/schemas/seller';

import { createCacheStorage, type Snapshot } from './cache/cacheStorage';
import { fetchSnapshot } from './cache/fetchSnapshot';
import { createRefresher } from './cache/refresher';
import { type ById, byId, emptyWorkingSet, firstDayKept } from './cache/workingSet';
import { openConnection } from './connection';
import type { Device } from './device';
import { openDrafts } from './offers/drafts';
import { openUploads } from './photos/uploads';
import { createDeliver } from './queue/deliver';
import { openQueue } from './queue/queue';
import { createSender } from './queue/sender';
import { createSellerActions } from './sellerActions';
import { openShelf } from './shelf';
import { buildView } from './shopView';
import { watchSyncStatus } from './syncStatus';

/** The one object of a sign-in. It owns the client, the queue, the cache and all else stored for its seller. */
export async function openShop(device: Device, signIn: SignIn, events: SignInEvents) {
  const { transport, clock, newId } = device;
  const lifetime = new AbortController();
  const { signal } = lifetime;

  const shelf = await openShelf(device, signIn.seller.id);
  const connection = await openConnection(shelf, clock);
  const { now, onCall } = connection;
  const api = createSellerApi(createClient({ transport, signIn, signal, onCall, ...events }));
  // Whether the backend answers is ours to judge, not the phone's network state.
  const queries = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });

  const cacheStorage = createCacheStorage(shelf, newId);
  const queue = await openQueue({ shelf, clock, newId, now, signal, makeRoom: cacheStorage.makeRoom });
  // The server can replace a cache that will not load. Nothing can replace a queue, so that failure is thrown.
  const stored = await cacheStorage.load().catch(() => null);
  connection.notBefore(stored?.asOf ?? 0);
  const cache = createStore<Snapshot>(
    () =>
      stored ?? {
        workingSet: emptyWorkingSet(signIn.seller, firstDayKept(now())),
        revision: null,
        asOf: null,
      },
  );

  let uncached: ById<Reservation> = new Map();
  function currentView() {
    const { workingSet, asOf } = cache.getState();
    return buildView({ workingSet, loaded: asOf !== null, actions: queue.store.getState().onTop, uncached });
  }
  const view = createStore(currentView);
  const redraw = () => view.setState(currentView(), true);
  cache.subscribe((state, before) => state.workingSet !== before.workingSet && redraw());
  queue.store.subscribe((state, before) => state.onTop !== before.onTop && redraw());

  const deliver = createDeliver(api, (reservation) => {
    if (cache.getState().workingSet.reservations.has(reservation.id)) return;
    uncached = byId([reservation], uncached);
    redraw();
  });
  const refresher = createRefresher(catchUp, clock, signal);
  const sender = createSender({ queue, clock, signal, deliver, onDrained: () => void refresher.refresh() });

  const { refresh } = refresher;
  const files = device.photoFilesOf(signIn.seller.id);
  const drafts = await openDrafts(shelf, signal);
  const uploads = await openUploads({ shelf, files, api, queue, cache, clock, signal, refresh });

  async function catchUp(): Promise<void> {
    const covered = queue.answeredIds();
    const snapshot = await fetchSnapshot(cache.getState(), api, connection.answeredAt);
    if (signal.aborted) return;
    cache.setState(snapshot);
    sender.sendNow();
    await cacheStorage.save(snapshot, now());
    await queue.settle(covered);
  }

  /** Aborts all requests and timers, and resolves once nothing is being stored any more. */
  async function close() {
    lifetime.abort();
    queries.clear();
    await Promise.all([refresher.idle(), drafts.idle(), uploads.idle()]);
    await queue.release();
  }

  sender.sendNow();

  return {
    ...createSellerActions(queue, view.getState),
    view,
    status: watchSyncStatus({ queue, connection, cache, shelf, clock, signal }),
    /** Only what the server said. Screens read `view`. */
    cache,
    connection: connection.store,
    api,
    queries,
    now,
    newId,
    close,
    /** Aborted when the shop closes. */
    signal,
    refresh,
    drafts,
    uploads,
    photoFiles: files,
    dismissNotices: queue.dismiss,
    dismissUnreadable: shelf.markUnreadableReported,

    tryNow() {
      sender.sendNow();
      return refresher.refresh();
    },

    setInView(inView: boolean) {
      refresher.setPolling(inView);
      if (!inView) void queue.release();
    },

    /** Closes the shop and clears the customers' data. Waiting actions stay for this seller's return. */
    async leave() {
      await close();
      await cacheStorage.clear();
      await queue.forgetCustomers();
    },
  };
}

export type Shop = Awaited<ReturnType<typeof openShop>>;
