import { icons } from '@iconify-json/fluent-emoji-flat';
import sharp from 'sharp';

const TINTS = { straw: '#FEF3C7', crust: '#FFEDD5', meadow: '#DCFCE7', berry: '#FEE2E2', sky: '#DBEAFE' };
const SIDE = 800;

export type Picture = [emoji: string, tint: keyof typeof TINTS];

/** One of Microsoft's Fluent Emoji (MIT) on a soft tint, as a JPEG. */
export function drawPicture(...[emoji, tint]: Picture): Promise<Buffer> {
  const icon = icons.icons[emoji];
  if (!icon) throw new Error(`Fluent Emoji has no picture named ${emoji}.`);

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="-8 -8 48 48">${icon.body}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: TINTS[tint] }).jpeg({ quality: 92 }).toBuffer();
}
