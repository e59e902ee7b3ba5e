import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { LIMITS } from '@domain/limits';

import type { PhotoProblem, PhotoSource } from './photo';

function problemOf({ width, height, mimeType }: ImagePickerAsset): PhotoProblem | undefined {
  if (width * height > LIMITS.photoPixels) return 'too_many_pixels';
  return mimeType === 'image/svg+xml' ? 'unsupported_image' : undefined;
}

/** The system's picker, which needs no permission. A browser and an old Android ignore the limit. */
export async function pickPhotos(selectionLimit: number): Promise<PhotoSource[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
  return (assets ?? []).map((asset) => ({ ...asset, problem: problemOf(asset) }));
}
