import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { PushSender } from './pushSender';

/** Loads a file or an installed package, both as seen from the working folder. */
export async function loadPushSender(name: string): Promise<PushSender> {
  const path = createRequire(resolve('package.json')).resolve(existsSync(name) ? resolve(name) : name);
  const exported = await import(pathToFileURL(path).href);
  const sender = [exported.default, exported].find((candidate) => typeof candidate?.send === 'function');
  if (!sender) throw new Error('It does not export a function send(message).');
  return sender;
}
