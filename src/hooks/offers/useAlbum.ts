import { useEffect, useEffectEvent, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { fileAddress } from '@/services/backend/address';
import { haptics } from '@/services/haptics';
import type { PhotoProblem, PhotoSource } from '@/services/photos/photo';
import { pickPhotos } from '@/services/photos/pickPhotos';
import { preparePhoto } from '@/services/photos/preparePhoto';
import { createLane } from '@/sync/lane';
import type { Editing } from '@/sync/offers/editing';
import type { Opening } from '@/sync/offers/opening';
import type { Upload } from '@/sync/photos/upload';
import { LIMITS } from '@domain/limits';
import type { OfferForm, OfferValues } from '@domain/offerForm';
import type { Photo } from '@domain/schemas/offer';

import { useShop, useShopView } from '../useShop';
import { useUploads } from './useUploads';

/** A photo of an offer. One that is neither on the server nor being prepared is a file on a phone. */
export interface AlbumPhoto {
  id: string;
  arrived?: Photo;
  /** The original, which stands in while it is being prepared. */
  preview?: string;
  upload?: Upload;
}

interface RefusedPhoto {
  fileName?: string | null;
  problem: PhotoProblem | 'too_many_photos' | 'not_stored' | 'not_copied';
}

const whyUnreadable = ({ width = 1 }: PhotoSource): RefusedPhoto['problem'] =>
  width > 0 ? 'damaged_image' : 'unsupported_image';

/** The editor's photos. Their order is a field of the form, so nothing reaches the server before Save. */
export function useAlbum(
  editing: Editing,
  { draft, photosToCopy }: Opening,
  { control, getValues, setValue }: UseFormReturn<OfferForm, unknown, OfferValues>,
) {
  const { newId } = useShop();
  const ids = useWatch({ control, name: 'photoIds' });
  const arrived = useShopView((view) => view.offers.get(draft.id)?.photos);
  const uploads = useUploads(draft.id);
  const [previews, setPreviews] = useState<Record<string, string | undefined>>({});
  const [refused, setRefused] = useState<RefusedPhoto[]>([]);
  // One at a time: six decoded photos at once would not fit a small phone's memory.
  const [inTurn] = useState(createLane);

  const arrange = (order: string[]) => setValue('photoIds', order);
  const others = (id: string) => getValues('photoIds').filter((other) => other !== id);
  const room = () => LIMITS.photosPerOffer - getValues('photoIds').length;

  function refuse(problem: RefusedPhoto['problem'], source?: PhotoSource) {
    haptics.error();
    setRefused((before) => [...before, { problem, fileName: source?.fileName }]);
  }

  async function prepare(id: string, source: PhotoSource, unreadable: RefusedPhoto['problem']) {
    const problem = await preparePhoto(source).then(
      (uri) => editing.keepPhoto(id, uri).catch(() => 'not_stored' as const),
      () => unreadable,
    );
    if (problem) {
      arrange(others(id));
      refuse(problem, source);
    }
    setPreviews((before) => ({ ...before, [id]: undefined }));
  }

  function add(sources: PhotoSource[], explain = whyUnreadable) {
    setRefused([]);
    for (const source of sources) {
      if (source.problem || room() === 0) {
        refuse(source.problem ?? 'too_many_photos', source);
      } else {
        const id = newId();
        setPreviews((before) => ({ ...before, [id]: source.uri }));
        arrange([...others(id), id]);
        void inTurn(() => prepare(id, source, explain(source)));
      }
    }
  }

  const copyPhotos = useEffectEvent(() =>
    add(
      photosToCopy.map(({ url }) => ({ uri: fileAddress(url) })),
      () => 'not_copied',
    ),
  );
  useEffect(() => {
    if (photosToCopy.length > 0) void inTurn(() => copyPhotos());
  }, [photosToCopy, inTurn]);

  return {
    photos: ids.map((id): AlbumPhoto => ({
      id,
      arrived: arrived?.find((photo) => photo.id === id),
      preview: previews[id],
      upload: uploads.find((upload) => upload.id === id),
    })),
    refused,
    arrange,
    add: (source: PhotoSource) => add([source]),
    pick: () => void pickPhotos(room()).then(add, () => refuse('unsupported_image')),
    makeCover: (id: string) => arrange([id, ...others(id)]),
    remove: (id: string) => arrange(others(id)),

    /** Resolves once no photo is being prepared, with whether all of them could be used. */
    async prepared() {
      const before = room();
      return (await inTurn(room)) <= before;
    },
  };
}

export type Album = ReturnType<typeof useAlbum>;
