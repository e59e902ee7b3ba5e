import { createStore } from 'zustand/vanilla';

import { toIso } from '@domain/zurichTime';

import type { CancelTimer, Device } from '../device';
import { seal } from '../envelope';
import { createLane } from '../lane';
import type { Shelf } from '../shelf';
import {
  type Answer,
  decodeAction,
  type Intent,
  isRefused,
  isWaiting,
  type PendingAction,
} from './pendingAction';

export const UNDO_MS = 5000;
export const QUEUE_FOLDER = 'queue/';
const ERASE_AGAIN_MS = 1000;

interface QueueState {
  actions: readonly PendingAction[];
  /** What lies on top of the cache. It keeps its identity through changes that no screen could show. */
  onTop: readonly PendingAction[];
  /** Stored, but kept from the sender while the seller can still undo them. */
  held: readonly string[];
}

interface Options extends Pick<Device, 'clock' | 'newId'> {
  shelf: Shelf;
  now(): number;
  /** From then on the storage may be another tab's, so no action is taken. */
  signal: AbortSignal;
  /** Frees storage after a failed write: the queue matters more than the cache. */
  makeRoom(): Promise<void>;
}

const nameOf = (action: PendingAction) => QUEUE_FOLDER + action.id;
const unsettled = (actions: readonly PendingAction[]) =>
  actions.filter((action) => !(isRefused(action) && action.answer.settled));
const isOpenNotice = (action: PendingAction) =>
  isRefused(action) && !(action.answer.settled && action.answer.dismissed);

/**
 * The stored queue, one entry for each action, so that a tap costs the same however many wait.
 * It exists only once loaded, and all its changes take turns in one lane.
 */
export async function openQueue({ shelf, clock, newId, now, signal, makeRoom }: Options) {
  const loaded = await shelf.read(await shelf.names(QUEUE_FOLDER), decodeAction);
  loaded.sort((one, other) => one.position - other.position);

  const store = createStore<QueueState>(() => ({ actions: loaded, onTop: unsettled(loaded), held: [] }));
  const inTurn = createLane();
  let lastPosition = loaded.at(-1)?.position ?? 0;
  let cancelRelease: CancelTimer | undefined;

  async function save(actions: readonly PendingAction[]) {
    const entries = actions.map((action) => [nameOf(action), seal(action)] as const);
    await shelf.write(entries).catch(async () => {
      await makeRoom();
      await shelf.write(entries);
    });
  }

  function find(ids: readonly string[]) {
    const wanted = new Set(ids);
    return store.getState().actions.filter(({ id }) => wanted.has(id));
  }

  function replacing(changed: readonly PendingAction[], removed: readonly PendingAction[] = []) {
    const byId = new Map([...store.getState().actions, ...changed].map((action) => [action.id, action]));
    for (const { id } of removed) byId.delete(id);
    return [...byId.values()];
  }

  /** Stores a change, and only then shows it. */
  async function commit(
    changed: readonly PendingAction[],
    removed: readonly PendingAction[],
    held = store.getState().held,
  ) {
    if (changed.length + removed.length === 0) return;
    await save(changed);
    await shelf.remove(removed.map(nameOf));
    const actions = replacing(changed, removed);
    store.setState({ actions, onTop: unsettled(actions), held });
  }

  /** A batch can fail halfway. The seller hears that none of it was saved, so no restart may find a part. */
  async function erase(unsaved: readonly PendingAction[]): Promise<void> {
    await shelf
      .remove(unsaved.map(nameOf))
      .catch(() =>
        clock.after(ERASE_AGAIN_MS, () => void inTurn(() => (signal.aborted ? undefined : erase(unsaved)))),
      );
  }

  /** For what a restart may forget at no cost: the action would go out again under the same key. */
  async function note(changed: readonly PendingAction[]) {
    await save(changed).catch(() => undefined);
    store.setState({ actions: replacing(changed) });
  }

  /** An accepted action ends once it is settled; a refused one must also have been dismissed. */
  const finish = (ids: readonly string[], step: 'settled' | 'dismissed') =>
    inTurn(() => {
      const marked = find(ids)
        .filter((action) => step === 'settled' || isRefused(action))
        .map((action) =>
          isRefused(action) ? { ...action, answer: { ...action.answer, [step]: true } } : action,
        );
      return commit(
        marked.filter(isOpenNotice),
        marked.filter((action) => !isOpenNotice(action)),
      );
    });

  const release = () =>
    inTurn(() => {
      cancelRelease?.();
      store.setState({ held: [] });
    });

  return {
    store,
    release,
    settle: (ids: readonly string[]) => finish(ids, 'settled'),
    dismiss: (ids: readonly string[]) => finish(ids, 'dismissed'),

    /** `plan` runs in its turn, so it sees every earlier action. Rejects if storing fails. */
    add: (plan: () => Intent[], { undoable = false } = {}) =>
      inTurn(async () => {
        if (signal.aborted) throw new Error('The queue is closed');
        const createdAt = toIso(now());
        const added = plan().map((intent) => ({
          ...intent,
          id: newId(),
          position: ++lastPosition,
          createdAt,
          attempts: 0,
          answer: null,
        }));
        const ids = added.map(({ id }) => id);
        if (ids.length === 0) return ids;

        await commit(added, [], undoable ? ids : []).catch(async (error: unknown) => {
          await erase(added);
          throw error;
        });
        cancelRelease?.();
        if (undoable) cancelRelease = clock.after(UNDO_MS, () => void release());
        return ids;
      }),

    /** False if the actions are no longer held, and so may have gone out. */
    undo: (ids: readonly string[]) =>
      inTurn(async () => {
        if (store.getState().held !== ids) return false;
        await commit([], find(ids), []);
        return true;
      }),

    /** Calls `listener` once these actions can no longer be undone. */
    onHoldEnd(ids: readonly string[], listener: () => void) {
      if (store.getState().held !== ids) return listener();
      const stop = store.subscribe(({ held }) => {
        if (held === ids) return;
        stop();
        listener();
      });
    },

    next() {
      const { actions, held } = store.getState();
      const first = actions.find(isWaiting);
      return first && !held.includes(first.id) ? first : undefined;
    },

    countAttempt: (id: string) =>
      inTurn(() => note(find([id]).map((action) => ({ ...action, attempts: action.attempts + 1 })))),

    recordAnswer: (id: string, answer: Answer) =>
      inTurn(() => {
        const answered = find([id]).map((action) => ({ ...action, answer }));
        return answer.accepted ? note(answered) : commit(answered, []);
      }),

    /** The answered actions that a `/changes` starting now will cover. None leaves ahead of one that waits. */
    answeredIds() {
      const onTop = unsettled(store.getState().actions);
      const firstWaiting = onTop.findIndex(isWaiting);
      return onTop.slice(0, firstWaiting < 0 ? undefined : firstWaiting).map(({ id }) => id);
    },

    /** Takes the customers' details out of the notices, which stay. */
    forgetCustomers: () =>
      inTurn(() => {
        const notices = store.getState().actions.filter(isRefused);
        return commit(
          notices.map((action) => ({ ...action, answer: { ...action.answer, reservation: undefined } })),
          [],
        );
      }),
  };
}

export type Queue = Awaited<ReturnType<typeof openQueue>>;
