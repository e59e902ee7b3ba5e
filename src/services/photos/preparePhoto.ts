import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoSource } from './photo';
import { encodeSmall, scaledDown } from './photoSize';

const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif)$/;

/** The manipulator reads only local files. */
const onThisPhone = async (uri: string) =>
  uri.startsWith('http') ? (await File.downloadFileAsync(uri, Paths.cache, { idempotent: true })).uri : uri;

/** An upright, scaled copy without metadata. The system decodes it, so HEIC works. Rejects if it cannot. */
export async function preparePhoto({ uri, mimeType = '' }: PhotoSource): Promise<string> {
  // Android's JPEG turns transparency black. WebP keeps it for the server, which lays it on white.
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(await onThisPhone(uri));
  // 48 megapixels take 200 MB, too much to leave to the garbage collector while the next photo waits.
  const held: { release(): void }[] = [context];
  try {
    // Measured once it is upright, since a picker may report the sides as they are stored.
    const upright = await context.renderAsync();
    held.push(upright);
    const scaled = await context.resize(scaledDown(upright)).renderAsync();
    held.push(scaled);
    const file = await encodeSmall(
      async (compress) => new File((await scaled.saveAsync({ format, compress })).uri),
    );
    return file.uri;
  } finally {
    for (const image of held) image.release();
  }
}
