import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { filesUnder } from './files';
import { expo, ROOT, type Environment } from './run';
import { addServiceWorker } from './serviceWorker';

export const DEMO_WEB = path.join(ROOT, '.cache/demo-web');

export const DEMO_SETTINGS = { GERLA_PUSH_CHANNEL: './dev/localPushChannel' };
/** A build that talks to the server that serves it, whatever the shell or a .env file says. */
export const OWN_BACKEND = { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1' };

const INPUTS = [
  'app',
  'assets',
  'domain',
  'locales',
  'public',
  'scripts',
  'src',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

/** Both the demo's and the release's web app are made here. */
export async function exportWeb(folder: string, settings: Environment = {}) {
  await expo(['export', '--platform', 'web', '--output-dir', folder], settings);
  await addServiceWorker(folder);
}

function fingerprint(settings: Environment) {
  const pushChannel = filesUnder(path.join(ROOT, 'dev')).filter((file) => file.includes('localPushChannel'));
  const sources = INPUTS.flatMap((input) => filesUnder(path.join(ROOT, input)));
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of [...sources, ...pushChannel]) {
    if (!/\.test\.tsx?$/.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Skips `make` if it last filled the folder from the same sources and settings. */
export async function unlessUnchanged(folder: string, settings: Environment, make: () => Promise<void>) {
  const stamp = path.join(ROOT, '.cache', `${path.basename(folder)}.stamp`);
  const current = fingerprint(settings);
  if ([folder, stamp].every(existsSync) && (await readFile(stamp, 'utf8')) === current) return;

  await rm(stamp, { force: true });
  await make();
  await mkdir(path.dirname(stamp), { recursive: true });
  await writeFile(stamp, current);
}

/** The web app of the demo and the journeys. */
export function buildDemoWeb(apiUrl?: string) {
  const settings = { ...DEMO_SETTINGS, ...OWN_BACKEND, EXPO_PUBLIC_API_URL: apiUrl };
  return unlessUnchanged(DEMO_WEB, settings, () => exportWeb(DEMO_WEB, settings));
}
