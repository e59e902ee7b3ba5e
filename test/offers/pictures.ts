import sharp from 'sharp';

const COLOURS = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  white: [255, 255, 255],
  black: [0, 0, 0],
};
export type Colour = keyof typeof COLOURS;

export const canvas = (background: Colour | 'transparent', width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 4, background } });

export const asFile = (name: string, buffer: Buffer, mimeType = 'image/jpeg') => ({ name, mimeType, buffer });

export const plainPhoto = async (colour: Colour) =>
  asFile(`${colour}.jpg`, await canvas(colour).jpeg().toBuffer());

/** The colour of a picture's top left corner, which tells the tests' photos apart. */
export async function cornerOf(picture: Buffer) {
  const corner = await sharp(picture).extract({ left: 2, top: 2, width: 1, height: 1 }).raw().toBuffer();
  const isNear = (rgb: number[]) =>
    rgb.every((value, channel) => Math.abs(value - corner.readUInt8(channel)) < 40);
  return Object.entries(COLOURS).find(([, rgb]) => isNear(rgb))?.[0];
}
