import difference from 'lodash/difference';
import union from 'lodash/union';
import without from 'lodash/without';

import { LIMITS } from '@domain/limits';
import type { Offer, Photo } from '@domain/schemas/offer';

const REMOVALS_REMEMBERED = 50;

export interface StoredPhoto extends Pick<Photo, 'id' | 'width' | 'height'> {
  /** Drawn by the server, so that a photo's URL cannot be guessed from the id that the app chose. */
  fileId: string;
}

/** An offer's photos. Uploads end in any order, so the seller's order is kept apart from what has arrived. */
export interface Album {
  order: string[];
  arrived: StoredPhoto[];
  /** Keeps an upload that ends late, or another phone's old order, from bringing a photo back. */
  removed: string[];
}

export const EMPTY_ALBUM: Album = { order: [], arrived: [], removed: [] };

export const findPhoto = (album: Album, id: string) => album.arrived.find((photo) => photo.id === id);

const arrivedInOrder = (album: Album) => album.order.flatMap((id) => findPhoto(album, id) ?? []);

/** Photos that the new order leaves out follow at its end. */
export const withOrder = (album: Album, ids: string[]): Album => ({
  ...album,
  order: union(
    difference(ids, album.removed),
    arrivedInOrder(album).map((photo) => photo.id),
  ),
});

export const withPhoto = (album: Album, photo: StoredPhoto): Album => ({
  ...album,
  order: union(album.order, [photo.id]),
  arrived: [...album.arrived, photo],
});

export const withoutPhoto = (album: Album, id: string): Album => ({
  order: without(album.order, id),
  arrived: album.arrived.filter((photo) => photo.id !== id),
  removed: union(album.removed, [id]).slice(-REMOVALS_REMEMBERED),
});

export const toPhoto = (offerId: string, { fileId, ...photo }: StoredPhoto): Photo => ({
  ...photo,
  offerId,
  url: `/api/photos/${fileId}/full.jpg`,
  thumbnailUrl: `/api/photos/${fileId}/thumbnail.jpg`,
  uploadState: 'uploaded',
});

/** `photoIds` names photos still on their way only as far as the offer has room for them. */
export function showAlbum(offerId: string, album: Album): Pick<Offer, 'photoIds' | 'photos'> {
  const awaited = album.order.filter((id) => !findPhoto(album, id));
  const room = LIMITS.photosPerOffer - album.arrived.length;
  return {
    photoIds: difference(album.order, awaited.slice(room)),
    photos: arrivedInOrder(album).map((photo) => toPhoto(offerId, photo)),
  };
}
