import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import QRCode from 'qrcode';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const QR_SIDE = 132;
const QR_TOP = 100;
const DARK_GREY = 48;
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

const film = (brightness: Buffer) =>
  Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    NO_COLOUR,
  ]);

async function photographQr(text: string) {
  const left = (WIDTH - QR_SIDE) / 2;
  const background = { r: DARK_GREY, g: DARK_GREY, b: DARK_GREY };
  return sharp(await QRCode.toBuffer(text, { margin: 2, scale: 8 }))
    .resize(QR_SIDE)
    .extend({ left, right: left, top: QR_TOP, bottom: HEIGHT - QR_TOP - QR_SIDE, background })
    .extractChannel('green')
    .raw()
    .toBuffer();
}

/**
 * A one-frame film that Chromium plays in a loop as its camera. It reads the file for every frame,
 * so writing over it in place changes what a running camera sees.
 */
export function createCamera() {
  const folder = mkdtempSync(path.join(tmpdir(), 'gerla-camera-'));
  const file = path.join(folder, 'camera.y4m');
  const nothing = film(Buffer.alloc(WIDTH * HEIGHT, DARK_GREY));
  const play = (frame: Buffer) => writeFileSync(file, frame, { flag: 'r+' });
  writeFileSync(file, nothing);

  return {
    chromiumArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    show: async (text: string) => play(film(await photographQr(text))),
    clear: () => play(nothing),
    remove: () => rmSync(folder, { recursive: true }),
  };
}

export type Camera = ReturnType<typeof createCamera>;
