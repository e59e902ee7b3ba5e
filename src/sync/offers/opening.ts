import isEqual from 'lodash/isEqual';

import { formOf, type OfferForm } from '@domain/offerForm';
import type { Offer, Photo } from '@domain/schemas/offer';

import type { Shop } from '../shop';
import type { Draft } from './drafts';
import { withStockOf } from './sendOffer';

/** An offer to edit, one to duplicate, or neither for a new one. */
export interface EditorSource {
  id?: string;
  copyOf?: string;
}

export interface Opening {
  draft: Draft;
  resumed: boolean;
  photosToCopy: Photo[];
}

/** What the seller left alone follows the offer, which may have changed since the draft was stored. */
function upToDate(draft: Draft, offer: Offer | undefined): Draft {
  const { base, form } = draft;
  if (!base || !offer) return draft;
  const started: Record<string, unknown> = { ...formOf(base) };
  const changed: Partial<OfferForm> = Object.fromEntries(
    Object.entries(form).filter(([field, value]) => !isEqual(value, started[field])),
  );
  // A changed stock or album is still judged against the one that the seller saw.
  const current = changed.stock === undefined ? offer : withStockOf(base, offer);
  return {
    ...draft,
    base: changed.photoIds ? { ...current, photoIds: base.photoIds } : current,
    form: { ...formOf(offer), ...changed },
  };
}

/** The app may have been closed while a photo was being prepared, or just after the uploads took its file. */
function withSettledPhotos(draft: Draft, isHandedOver: (photoId: string) => boolean): Draft {
  const known = [...(draft.base?.photoIds ?? []), ...draft.addedPhotoIds];
  return {
    ...draft,
    form: { ...draft.form, photoIds: draft.form.photoIds.filter((id) => known.includes(id)) },
    addedPhotoIds: draft.addedPhotoIds.filter((id) => !isHandedOver(id)),
  };
}

/** What the editor starts with: the stored draft if there is one. Null if there is no such offer. */
export function openingOf(
  shop: Shop,
  source: EditorSource,
  nameCopy: (name: string) => string,
): Opening | null {
  const { id, copyOf = null } = source;
  const { offers } = shop.view.getState();

  const stored = [...shop.drafts.store.getState().values()].find((draft) =>
    id ? draft.id === id : !draft.base && draft.copyOf === copyOf,
  );
  if (stored) {
    const offer = offers.get(stored.id);
    const isHandedOver = (photoId: string) =>
      shop.uploads.store.getState().uploads.has(photoId) ||
      !!offer?.photos.some((photo) => photo.id === photoId);
    return {
      draft: upToDate(withSettledPhotos(stored, isHandedOver), offer),
      resumed: true,
      photosToCopy: [],
    };
  }

  const fresh = (part: Partial<Draft>, photosToCopy: Photo[] = []): Opening => ({
    draft: {
      id: shop.newId(),
      base: null,
      copyOf,
      form: formOf(null),
      addedPhotoIds: [],
      unanswered: [],
      ...part,
    },
    resumed: false,
    photosToCopy,
  });
  const offerId = id ?? copyOf;
  if (!offerId) return fresh({});
  const offer = offers.get(offerId);
  if (!offer) return null;
  if (id) return fresh({ id, base: offer, form: formOf(offer) });

  const form = {
    ...formOf(offer),
    name: nameCopy(offer.name),
    stock: String(offer.stock ?? ''),
    photoIds: [],
  };
  return fresh({ form }, offer.photos);
}
