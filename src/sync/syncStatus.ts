import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Snapshot } from './cache/cacheStorage';
import type { Connection } from './connection';
import type { CancelTimer, Clock } from './device';
import { isRefused, isWaiting, type PendingAction, type RefusedAction } from './queue/pendingAction';
import type { Queue } from './queue/queue';
import { sameItems } from './sameItems';
import type { Shelf } from './shelf';

/** On a good connection an action is answered well within this, so "to sync" never flashes. */
const GRACE_MS = 1500;

export interface SyncStatus {
  /** The backend is not answering, whatever the phone says about its network. */
  offline: boolean;
  /** When the server last confirmed the data. */
  asOf: number | null;
  waiting: readonly PendingAction[];
  /** The ids of the records to mark "to sync". */
  toSync: ReadonlySet<string>;
  /** The refusals that the seller has not dismissed. */
  refused: readonly RefusedAction[];
  /** The names of stored data that was set aside. */
  unreadable: readonly string[];
}

interface Sources {
  queue: Queue;
  connection: Connection;
  cache: StoreApi<Snapshot>;
  shelf: Shelf;
  clock: Clock;
  signal: AbortSignal;
}

export function watchSyncStatus({ queue, connection, cache, shelf, clock, signal }: Sources) {
  const store = createStore<SyncStatus>(() => ({
    offline: false,
    asOf: null,
    waiting: [],
    toSync: new Set(),
    refused: [],
    unreadable: [],
  }));
  /** Actions up to this position have had their grace. */
  let overdueUpTo = 0;
  let cancelGrace: CancelTimer | undefined;

  function update() {
    const { actions, held } = queue.store.getState();
    const { offline } = connection.store.getState();
    const waiting = actions.filter(isWaiting);
    const refused = actions.filter(isRefused).filter(({ answer }) => !answer.dismissed);

    // Held actions are always the last ones, and are not late.
    const newest = waiting[waiting.length - held.length - 1];
    if (newest && newest.position > overdueUpTo && !signal.aborted) {
      cancelGrace ??= clock.after(GRACE_MS, () => {
        cancelGrace = undefined;
        overdueUpTo = newest.position;
        update();
      });
    }
    const stuck = offline || waiting.some(({ attempts }) => attempts > 0);
    const late = waiting.filter(({ position }) => stuck || position <= overdueUpTo);

    store.setState((before) => ({
      offline,
      asOf: cache.getState().asOf,
      waiting,
      toSync: new Set(late.map(({ recordId }) => recordId)),
      refused: sameItems(before.refused, refused) ? before.refused : refused,
      unreadable: shelf.unreadable.getState().names,
    }));
  }

  for (const source of [queue.store, connection.store, cache, shelf.unreadable]) source.subscribe(update);
  signal.addEventListener('abort', () => cancelGrace?.());
  update();
  return store;
}
