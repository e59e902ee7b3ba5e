import { createStore } from 'zustand/vanilla';

import type { OfferForm } from '@domain/offerForm';
import type { Offer, OfferEdit } from '@domain/schemas/offer';

import { type ById, byId } from '../cache/workingSet';
import { seal } from '../envelope';
import { createLane } from '../lane';
import type { Shelf } from '../shelf';

const FOLDER = 'drafts/';

/** A save that went out under an idempotency key. */
export interface Attempt {
  key: string;
  edit: OfferEdit;
}

/** An editor's unsaved work. */
export interface Draft {
  /** The offer's. A new offer has it from the start, so that saving again makes no second one. */
  id: string;
  /** The offer that the seller started from, or null for a new one. */
  base: Offer | null;
  /** The offer that a new one duplicates. */
  copyOf: string | null;
  form: OfferForm;
  /** The photos whose files belong to this draft. */
  addedPhotoIds: string[];
  /** The server may or may not have carried these out. */
  unanswered: Attempt[];
}

function decodeDraft(data: unknown): Draft {
  const draft = data as Draft;
  const { name, description, price, stock, unit, category, photoIds } = draft.form;
  const whole =
    [draft.id, name, description, price, stock, unit, category].every((field) => typeof field === 'string') &&
    [photoIds, draft.addedPhotoIds, draft.unanswered].every(Array.isArray) &&
    typeof draft.base === 'object';
  if (!whole) throw new Error('Not a draft');
  return draft;
}

export async function openDrafts(shelf: Shelf, signal: AbortSignal) {
  const loaded = await shelf.read(await shelf.names(FOLDER), decodeDraft);
  const store = createStore<ById<Draft>>(() => byId(loaded));
  const inTurn = createLane();

  /** Shows at once, so that typing never waits. Rejects if the phone could not store it. */
  async function set(id: string, draft: Draft | null) {
    if (signal.aborted) return;
    const drafts = new Map(store.getState());
    if (draft) drafts.set(id, draft);
    else drafts.delete(id);
    store.setState(drafts, true);
    await inTurn(() => (draft ? shelf.write([[FOLDER + id, seal(draft)]]) : shelf.remove([FOLDER + id])));
  }

  return {
    store,
    keep: (draft: Draft) => set(draft.id, draft),
    remove: (id: string) => set(id, null),
    idle: () => inTurn(() => undefined),
  };
}
