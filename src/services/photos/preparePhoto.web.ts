import type { PhotoSource } from './photo';
import { encodeSmall, scaledDown } from './photoSize';

/** On a canvas, since expo-image-manipulator scales in JavaScript here, which freezes the page for seconds. */
export async function preparePhoto({ uri }: PhotoSource): Promise<string> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = scaledDown(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');

  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  return URL.createObjectURL(
    await encodeSmall((quality) => canvas.convertToBlob({ type: 'image/jpeg', quality })),
  );
}
