import { refusalOf } from '@/services/backend/failure';
import type { SellerApi } from '@/services/backend/sellerApi';
import type { PhotoFiles } from '@/services/photos/photo';
import type { ErrorCode } from '@domain/errorCodes';
import type { Photo } from '@domain/schemas/offer';

/** Only `unreachable` is tried again unasked. */
export type UploadProblem = ErrorCode | 'unreachable' | 'file_gone';

/** A saved offer's photo that the cache does not hold yet. */
export interface Upload extends Pick<Photo, 'id' | 'offerId' | 'uploadState'> {
  position: number;
  attempts: number;
  problem: UploadProblem | null;
}

export function decodeUpload(data: unknown): Upload {
  const upload = data as Upload;
  const whole =
    [upload.id, upload.offerId, upload.uploadState].every((field) => typeof field === 'string') &&
    [upload.position, upload.attempts].every(Number.isInteger);
  if (!whole) throw new Error('Not an upload');
  return upload;
}

/** Sends a photo once, and resolves with what stood in its way. Its id keeps a repeat from making a duplicate. */
export async function sendPhoto(
  { api, files }: { api: SellerApi; files: PhotoFiles },
  { id, offerId }: Upload,
  onProgress: (fraction: number) => void,
): Promise<UploadProblem | null> {
  try {
    const file = await files.formPart(id);
    if (!file) return 'file_gone';
    const form = new FormData();
    form.append('id', id);
    form.append('file', file);
    await api.uploadPhoto(offerId, form, onProgress);
    return null;
  } catch (error) {
    return refusalOf(error)?.code ?? 'unreachable';
  }
}
