import pLimit from 'p-limit';
import sharp from 'sharp';

import { LIMITS } from '@domain/limits';

import { fileTooLarge, Refusal } from '../refusal';

const THUMBNAIL_LONG_SIDE = 400;

/** How JPEG, PNG and WebP files begin, in hexadecimal. Nothing else gets as far as a decoder. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

/** One photo at a time on one thread, with nothing kept: uploads must not crowd out hand-overs. */
const inTurn = pLimit(1);
sharp.concurrency(1);
sharp.cache(false);

const refuseImage = (code: 'unsupported_image' | 'damaged_image', message: string) =>
  new Refusal(code, message, { fields: { file: code } });

function refuseAsDamaged(): never {
  throw refuseImage('damaged_image', 'The picture is damaged or incomplete.');
}

/** sharp writes no metadata unless asked to, so a farm's GPS position stays behind. */
const toJpeg = (bytes: Buffer, longSide: number) =>
  // Many cameras write files that draw a harmless warning, on which sharp would fail by default.
  sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimised coding saves a few per cent, but holds the whole picture, and every thread then keeps that memory.
    .jpeg({ quality: 82, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);

/** Checks an upload by its content, and makes an upright, scaled JPEG and a thumbnail of it. */
export async function preparePhoto(file: Blob) {
  if (file.size > LIMITS.photoBytes) throw fileTooLarge(LIMITS.photoBytes);
  const bytes = Buffer.from(await file.arrayBuffer());
  if (!SIGNATURES.test(bytes.toString('hex', 0, 12))) {
    throw refuseImage('unsupported_image', 'The file is not a JPEG, PNG or WebP picture.');
  }

  const size = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(refuseAsDamaged);
  if (size.width * size.height > LIMITS.photoPixels) {
    throw new Refusal(
      'too_many_pixels',
      `The picture is over the limit of ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }

  return inTurn(async () => {
    const { data, info } = await toJpeg(bytes, LIMITS.photoLongSide);
    const thumbnail = await toJpeg(data, THUMBNAIL_LONG_SIDE);
    return { full: data, thumbnail: thumbnail.data, width: info.width, height: info.height };
  });
}

export type PreparedPhoto = Awaited<ReturnType<typeof preparePhoto>>;
