import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { build, type BuildOptions } from 'esbuild';

import { filesUnder } from './files';
import { ROOT, type Environment } from './run';
import { exportWeb } from './webBuild';

export const RELEASE = path.join(ROOT, 'dist');

const COMPRESSIBLE = /\.(css|html|js|json|svg|ttf|wasm|webmanifest)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

export const serverBundle = {
  absWorkingDir: ROOT,
  entryPoints: ['server/cli/main.ts'],
  outfile: path.join(RELEASE, 'gerla.js'),
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
} satisfies BuildOptions;

async function precompress(file: string) {
  const plain = await readFile(file);
  for (const [ending, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${ending}`, await compress(plain));
  }
}

export async function buildReleaseWeb(folder: string, settings?: Environment) {
  await exportWeb(folder, settings);
  await Promise.all(
    filesUnder(folder)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
}

export async function buildRelease() {
  await rm(RELEASE, { recursive: true, force: true });
  await build(serverBundle);
  await buildReleaseWeb(path.join(RELEASE, 'web'));
}
