import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import sharp from 'sharp';

import { lightColors } from '@/constants/colors';
import { mark } from '@/constants/mark';

interface Picture {
  file: string;
  pixels: number;
  /** The share of the picture's side that the mark takes. Masks crop what lies outside their safe zone. */
  markShare: number;
  ground?: 'square' | 'rounded';
}

const PICTURES: Picture[] = [
  { file: 'assets/icon.png', pixels: 1024, markShare: 0.68, ground: 'square' },
  { file: 'assets/adaptive-foreground.png', pixels: 1024, markShare: 0.48 },
  { file: 'assets/adaptive-background.png', pixels: 1024, markShare: 0, ground: 'square' },
  { file: 'assets/splash.png', pixels: 512, markShare: 1 },
  { file: 'assets/favicon.png', pixels: 96, markShare: 0.82, ground: 'rounded' },
  { file: 'public/icons/icon-192.png', pixels: 192, markShare: 0.68, ground: 'rounded' },
  { file: 'public/icons/icon-512.png', pixels: 512, markShare: 0.68, ground: 'rounded' },
  { file: 'public/icons/maskable-512.png', pixels: 512, markShare: 0.6, ground: 'square' },
];

function toSvg({ pixels, markShare, ground }: Picture) {
  const margin = (pixels * (1 - markShare)) / 2;
  const corner = ground === 'rounded' ? pixels * 0.22 : 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
    <linearGradient id="hero" x2="1" y2="1">
      <stop stop-color="${lightColors.heroStart}"/><stop offset="1" stop-color="${lightColors.heroEnd}"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${corner}" fill="${ground ? 'url(#hero)' : 'none'}"/>
    <path d="${mark.path}" transform="translate(${margin} ${margin}) scale(${(pixels * markShare) / mark.side})"
      fill="none" stroke="${lightColors.onDark}" stroke-width="${mark.strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

async function draw(picture: Picture) {
  const image = sharp(Buffer.from(toSvg(picture)));
  // The App Store refuses an icon that has an alpha channel.
  if (picture.ground === 'square') image.removeAlpha();
  await mkdir(dirname(picture.file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(picture.file);
  console.log(picture.file);
}

void Promise.all(PICTURES.map(draw));
