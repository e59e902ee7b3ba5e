import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import { formOf, type OfferForm, type OfferValues } from '@domain/offerForm';
import type { Offer } from '@domain/schemas/offer';

import { createLane } from '../lane';
import type { Shop } from '../shop';
import type { Draft } from './drafts';
import { sendOffer, withStockOf } from './sendOffer';

const holdsWork = ({ form, base, unanswered }: Draft) =>
  unanswered.length > 0 || !isEqual(form, formOf(base));

/** One visit to the editor. Its draft is stored for as long as it holds unsaved work. */
export function startEditing(shop: Shop, opening: Draft) {
  const { api, drafts, uploads, photoFiles, newId } = shop;
  const inTurn = createLane();
  let draft = opening;
  let ended = false;

  async function change(part: Partial<Draft>) {
    draft = { ...draft, ...part };
    if (!ended) await (holdsWork(draft) ? drafts.keep(draft) : drafts.remove(draft.id));
  }

  async function end() {
    ended = true;
    await drafts.remove(draft.id);
  }

  async function save(values: OfferValues) {
    const { id, base, unanswered, addedPhotoIds } = draft;
    // A phone with no room for a draft can still publish.
    const remember = (attempts: Draft['unanswered']) =>
      change({ unanswered: attempts }).catch(() => undefined);
    await sendOffer(shop, { id, base, unanswered, values, remember });

    const announced = [base, ...unanswered.map(({ edit }) => edit)].flatMap((sent) => sent?.photoIds ?? []);
    const removed = difference([...new Set(announced)], values.photoIds);
    await Promise.all(removed.map((photoId) => api.deletePhoto(id, photoId, newId())));
    await uploads.remove(removed);
    await uploads.add(id, addedPhotoIds);
    draft = { ...draft, addedPhotoIds: [] };
    await end();
    await shop.refresh();
  }

  return {
    draft: () => draft,

    async setForm(form: OfferForm) {
      const dropped = difference(draft.addedPhotoIds, form.photoIds);
      await change({ form, addedPhotoIds: difference(draft.addedPhotoIds, dropped) });
      await Promise.all(dropped.map(photoFiles.remove));
    },

    /** Keeps the file of a photo that the form already names. */
    async keepPhoto(id: string, uri: string) {
      await photoFiles.keep(id, uri);
      const stillWanted = !ended && draft.form.photoIds.includes(id);
      await (stillWanted ? change({ addedPhotoIds: [...draft.addedPhotoIds, id] }) : photoFiles.remove(id));
    },

    /** The seller has seen this stock, so the next save may replace it. */
    acceptStock: (current: Offer) => change({ base: withStockOf(current, draft.base) }),

    /** Rescues the work on an offer that was deleted meanwhile. */
    async turnIntoNewOffer() {
      const { id } = draft;
      await change({ id: newId(), base: null, unanswered: [] });
      await drafts.remove(id);
    },

    /** Resolves once the server has the offer. Its new photos follow in the background. */
    save: (values: OfferValues) => inTurn(() => save(values)),

    async discard() {
      await end();
      // A save that is still under way may yet need the files.
      await inTurn(() => Promise.all(draft.addedPhotoIds.map(photoFiles.remove)));
    },
  };
}

export type Editing = ReturnType<typeof startEditing>;
