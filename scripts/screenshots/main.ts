import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import kebabCase from 'lodash/kebabCase';
import unzip from 'lodash/unzip';
import sharp from 'sharp';

import { lightColors } from '@/constants/colors';

import { ROOT, script } from '../run';
import { LOOKS, openStudio } from './studio';

type Studio = Awaited<ReturnType<typeof openStudio>>;

const GAP = 32;

const README_PICTURES = [
  {
    name: 'market-day',
    look: LOOKS.light,
    scenes: ['/', '/reservations', '/reservations/:reservation', '/scan'],
  },
  { name: 'planning', look: LOOKS.light, scenes: ['/slots', '/slots/:slot', '/offers', '/offers/:offer'] },
  {
    name: 'dark',
    look: { ...LOOKS.dark, locale: 'fr-CH' },
    scenes: ['/', '/offers', '/documents', '/settings'],
  },
];

async function saveSideBySide(pictures: Buffer[], name: string) {
  const file = path.join(ROOT, name);
  const background = lightColors.divider;
  await mkdir(path.dirname(file), { recursive: true });
  await sharp(pictures, { join: { across: pictures.length, shim: GAP, background } })
    .extend({ top: GAP, right: GAP, bottom: GAP, left: GAP, background })
    .toFile(file);
  console.log(file);
}

async function remakeReadmePictures(studio: Studio) {
  for (const { name, look, scenes } of README_PICTURES) {
    const pictures = await studio.shoot(scenes, { ...look, deviceScaleFactor: 1.5 });
    await saveSideBySide(pictures, `docs/screenshots/${name}.png`);
  }
}

async function showInEveryLook(studio: Studio, scenes: string[]) {
  const byLook: Buffer[][] = [];
  for (const look of Object.values(LOOKS)) byLook.push(await studio.shoot(scenes, look));
  for (const [index, pictures] of unzip(byLook).entries()) {
    await saveSideBySide(pictures, `.cache/screenshots/${kebabCase(scenes[index]) || 'dashboard'}.png`);
  }
}

script(async () => {
  const scenes = process.argv.slice(2);
  const studio = await openStudio();
  try {
    await (scenes.length > 0 ? showInEveryLook(studio, scenes) : remakeReadmePictures(studio));
  } finally {
    await studio.close();
  }
});
