import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT = path.resolve(__dirname, '..');

export type Environment = Record<string, string | undefined>;

const PARENT = process.ppid;
const PARENT_CHECK_MS = 200;

/** Expo's CLI then asks no server anything. */
const EXPO_ON_ITS_OWN = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program in the project's folder with its output in view, and throws if it fails. */
export async function run(program: string, args: string[], env: Environment = {}) {
  const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env } });
  const endChild = () => child.kill();
  process.once('exit', endChild);
  const [code, signal] = await once(child, 'exit');
  process.off('exit', endChild);
  if (code !== 0) throw new Error(`${[program, ...args].join(' ')} ended with ${code ?? signal}.`);
}

/** Through Node itself, which needs no shell on any system. */
const tool =
  (entry: string, settings: Environment = {}) =>
  (args: string[], env: Environment = {}) =>
    run(process.execPath, [require.resolve(entry), ...args], { ...settings, ...env });

export const expo = tool('expo/bin/cli', EXPO_ON_ITS_OWN);
export const runJest = tool('jest/bin/jest');
export const playwright = tool('@playwright/test/cli');
export const npm = tool(process.env.npm_execpath ?? 'npm');

/** npm signals only the shell that it puts in between, which ends without passing anything on. */
async function orphaned() {
  while (process.ppid === PARENT) await sleep(PARENT_CHECK_MS, null, { ref: false });
}

export function stopSignal() {
  // Not `once`: npm repeats a Ctrl+C that the terminal has already delivered.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  return Promise.race([signalled, orphaned()]);
}

/** A script's entry point: a failure ends the process with its message. */
export function script(main: () => Promise<unknown>) {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
