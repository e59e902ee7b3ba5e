import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Hono } from 'hono';

import { listen } from '@server/listen';

import type { Environment } from './run';

const HOST = '127.0.0.1';
const PATIENCE_MS = 60_000;

/** Starts a built `gerla serve` on a free port, and waits until it is healthy. */
export async function serveRelease(command: string, cwd: string, settings: Environment) {
  const { url, port, stop: freePort } = await listen(new Hono(), { port: 0, host: HOST });
  await freePort();

  const env = { ...process.env, HOST, PORT: String(port), ...settings };
  const child = spawn(process.execPath, [command, 'serve'], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function stop() {
    child.kill();
    await exit;
    return child.exitCode;
  }

  const deadline = Date.now() + PATIENCE_MS;
  while (!(await fetch(`${url}/api/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null || Date.now() > deadline) {
      throw new Error(`gerla serve did not start, and ended with ${await stop()}.`);
    }
    await sleep(10);
  }
  return { url, stop };
}
