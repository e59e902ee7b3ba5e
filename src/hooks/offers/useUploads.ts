import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Offer } from '@domain/schemas/offer';

import { useShop } from '../useShop';

/** An offer's photos that the server does not have yet. */
export const useUploads = (offerId: string) =>
  useStore(
    useShop().uploads.store,
    useShallow(({ uploads }) =>
      [...uploads.values()].filter(
        (upload) => upload.offerId === offerId && upload.uploadState !== 'uploaded',
      ),
    ),
  );

/** What share of the photo has gone out. */
export const useUploadProgress = (photoId: string) =>
  useStore(useShop().uploads.store, ({ sending }) => (sending?.id === photoId ? sending.progress : 0));

/** The first photo that this phone can show. */
export function useCover({ photoIds, photos: [first] }: Offer) {
  const id = useStore(useShop().uploads.store, ({ uploads }) =>
    photoIds.find((photoId) => photoId === first?.id || uploads.has(photoId)),
  );
  return id ? { id, arrived: id === first?.id ? first : undefined } : undefined;
}
