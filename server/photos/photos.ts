import { LIMITS } from '@domain/limits';
import type { Photo } from '@domain/schemas/offer';

import { findPhoto, toPhoto, withoutPhoto, withPhoto } from './album';
import type { PreparedPhoto } from './preparePhoto';
import type { Database } from '../db/tables';
import type { Write } from '../db/write';
import { albumOf, requireOffer, toOffer, updateOffer } from '../offers/offers';
import { notFound, Refusal } from '../refusal';
import { randomSecret } from '../secrets';

export async function addPhoto(
  write: Write,
  { offerId, id }: Pick<Photo, 'offerId' | 'id'>,
  { full, thumbnail, width, height }: PreparedPhoto,
): Promise<Photo> {
  const offer = await requireOffer(write, offerId);
  const album = albumOf(offer);
  if (album.removed.includes(id)) throw new Refusal('not_found', 'This photo has been removed.');

  const repeated = findPhoto(album, id);
  if (repeated) return toPhoto(offerId, repeated);
  if (album.arrived.length >= LIMITS.photosPerOffer) {
    throw new Refusal('too_many_photos', `An offer holds at most ${LIMITS.photosPerOffer} photos.`, {
      record: toOffer(offer),
    });
  }

  const photo = { id, fileId: randomSecret(16), width, height };
  await write.db.insertInto('photoFiles').values({ id: photo.fileId, offerId, thumbnail, full }).execute();
  await updateOffer(write, offerId, { album: JSON.stringify(withPhoto(album, photo)) });
  return toPhoto(offerId, photo);
}

/** Also succeeds for a photo that was only announced, or is gone already. */
export async function removePhoto(write: Write, offerId: string, id: string) {
  const album = albumOf(await requireOffer(write, offerId));
  const photo = findPhoto(album, id);
  if (photo) await write.db.deleteFrom('photoFiles').where('id', '=', photo.fileId).execute();
  await updateOffer(write, offerId, { album: JSON.stringify(withoutPhoto(album, id)) });
}

export async function readPhotoFile(db: Database, fileId: string, size: 'full' | 'thumbnail') {
  const { jpeg } = await db
    .selectFrom('photoFiles')
    .select((eb) => eb.ref(size).as('jpeg'))
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow(() => notFound('photo'));
  return jpeg;
}
