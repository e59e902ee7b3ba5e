import sharp from 'sharp';

import { LIMITS } from '@domain/limits';
import { outcome, succeeded } from '@test/server/client';
import { plainPicture, smallJpeg } from '@test/server/pictures';
import { serverForFile } from '@test/server/testServer';

const server = serverForFile();
let shop, offer;
beforeEach(async () => {
  shop = await server.openShop();
  offer = await shop.addOffer();
});

async function store(file) {
  const photo = await succeeded(shop.upload(offer, await file));
  const { body } = await server.anyone.follow(photo.url);
  return { photo, bytes: body, metadata: await sharp(body).metadata() };
}

/** The colour of one pixel, each channel rounded to off or on. */
async function colourAt(bytes, left, top) {
  const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255)).join('');
}

/** By EXIF's table, the corner of the stored picture that is seen at the top left. From 5 on it lies on its side. */
const STORED_CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];

test.each([1, 2, 3, 4, 5, 6, 7, 8])('EXIF orientation %i comes out upright', async (orientation) => {
  const corner = {
    input: await plainPicture(20, 20, 'red').png().toBuffer(),
    gravity: STORED_CORNERS[orientation - 1],
  };
  const ground = orientation < 5 ? plainPicture(90, 60, 'blue') : plainPicture(60, 90, 'blue');
  const { photo, bytes, metadata } = await store(
    ground.composite([corner]).withMetadata({ orientation }).jpeg().toBuffer(),
  );

  expect([photo.width, photo.height, metadata.width, metadata.orientation]).toEqual([90, 60, 90, undefined]);
  expect(await colourAt(bytes, 5, 5)).toBe('100');
});

test('the GPS position and all other metadata are gone, from the thumbnail too', async () => {
  const exif = {
    IFD0: { Artist: 'Hof Sonnhalde' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 56/1 53/1' },
  };
  const file = await plainPicture(900, 600).withExif(exif).jpeg().toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();

  const { photo, metadata } = await store(file);
  const thumbnail = await sharp((await server.anyone.follow(photo.thumbnailUrl)).body).metadata();
  expect([metadata.exif, metadata.xmp, thumbnail.exif, thumbnail.width]).toEqual([
    undefined,
    undefined,
    undefined,
    400,
  ]);
});

test.each(['png', 'webp'])('a transparent %s becomes a white JPEG', async (format) => {
  const { bytes, metadata } = await store(plainPicture(40, 40, '#00000000').toFormat(format).toBuffer());
  expect([metadata.format, await colourAt(bytes, 20, 20)]).toEqual(['jpeg', '111']);
});

test('a print shop’s CMYK picture keeps its colour', async () => {
  const { bytes } = await store(
    plainPicture(40, 40, 'red').flatten().toColourspace('cmyk').jpeg().toBuffer(),
  );
  expect(await colourAt(bytes, 20, 20)).toBe('100');
});

test('a 48-megapixel photo is scaled to 1,600 px', async () => {
  const { photo, metadata } = await store(
    plainPicture(8000, 6000).jpeg({ optimiseCoding: false }).toBuffer(),
  );
  expect([photo.width, photo.height, metadata.width, metadata.height]).toEqual([1600, 1200, 1600, 1200]);
});

const paddedTo = async (size) => Buffer.concat([await smallJpeg()], size);

test('a file of exactly 20 MB is taken', async () => {
  expect((await store(paddedTo(LIMITS.photoBytes))).photo.width).toBe(30);
});

async function cutOff(format) {
  const noise = { width: 300, height: 300, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } };
  const whole = await sharp({ create: noise }).toFormat(format).toBuffer();
  return whole.subarray(0, whole.length / 2);
}

test.each([
  ['a truncated JPEG', '422 damaged_image', () => cutOff('jpeg')],
  ['a truncated PNG', '422 damaged_image', () => cutOff('png')],
  ['a truncated WebP', '422 damaged_image', () => cutOff('webp')],
  ['a text file named .jpg', '422 unsupported_image', () => 'Alpkäse, 2 kg'],
  ['an empty file', '422 unsupported_image', () => ''],
  ['an SVG', '422 unsupported_image', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a GIF', '422 unsupported_image', () => plainPicture(9, 9).gif().toBuffer()],
  ['a file one byte over 20 MB', '413 too_large', () => paddedTo(LIMITS.photoBytes + 1)],
  ['a file of 25 MB', '413 too_large', () => paddedTo(25 * 2 ** 20)],
  [
    'a picture over 60 megapixels',
    '413 too_many_pixels',
    () => plainPicture(10_000, 6001).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])('%s is refused with %s', async (_, expected, makeFile) => {
  expect(outcome(await shop.upload(offer, await makeFile()))).toBe(expected);
  expect(await shop.readOffer(offer)).toEqual(offer);
});
