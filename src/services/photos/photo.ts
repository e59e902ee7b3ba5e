import type { ErrorCode } from '@domain/errorCodes';

/** A picture on its way into an offer. */
export interface PhotoSource {
  uri: string;
  fileName?: string | null;
  mimeType?: string;
  /** 0 or less if the gallery found no picture in the file. */
  width?: number;
  /** Set where the gallery already shows that the file cannot be used. */
  problem?: PhotoProblem;
}

export type PhotoProblem = Extract<ErrorCode, 'unsupported_image' | 'damaged_image' | 'too_many_pixels'>;

/** One seller's photos that only this phone has, by their ids. */
export interface PhotoFiles {
  /** Takes a prepared photo over from a place that the system may clear. */
  keep(id: string, uri: string): Promise<void>;
  /** Where an image view finds it. Null if the file is gone. */
  address(id: string): Promise<string | null>;
  /** The file as `FormData` takes it. Null if it is gone. */
  formPart(id: string): Promise<Blob | null>;
  remove(id: string): Promise<void>;
}
