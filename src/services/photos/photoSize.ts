import { LIMITS } from '@domain/limits';

interface Size {
  width: number;
  height: number;
}

const WANTED_BYTES = 500_000;
const QUALITY_PERCENT = { best: 80, least: 40, step: 10 };

export function scaledDown({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoLongSide / Math.max(width, height));
  const side = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: side(width), height: side(height) };
}

/** Most photos fit at once. Hay, wicker and wool take a lower quality, which their detail hides. */
export async function encodeSmall<Encoded extends { size: number }>(
  encode: (quality: number) => Promise<Encoded>,
) {
  for (let percent = QUALITY_PERCENT.best; ; percent -= QUALITY_PERCENT.step) {
    const encoded = await encode(percent / 100);
    if (encoded.size <= WANTED_BYTES || percent <= QUALITY_PERCENT.least) return encoded;
  }
}
