import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import { until } from './until';
import { serverBundle } from '../../scripts/releaseBuild';
import { type Environment, ROOT } from '../../scripts/run';

/** The `gerla` command as a release bundles it, in a folder of its own. It sees only the settings given here. */
export async function installGerla() {
  // Inside the project, where the bundle finds its packages.
  await mkdir(join(ROOT, '.cache'), { recursive: true });
  const folder = await mkdtemp(join(ROOT, '.cache/gerla-'));
  const outfile = join(folder, 'gerla.js');
  await build({ ...serverBundle, outfile });
  const started = new Map<ChildProcess, Promise<unknown>>();

  function start(line: string, settings: Environment) {
    const env = { NODE_ENV: 'production' as const, PORT: '0', ...settings };
    const child = spawn(process.execPath, [outfile, ...line.split(' ')], { cwd: folder, env });
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (chunk) => (output.stdout += chunk));
    child.stderr.on('data', (chunk) => (output.stderr += chunk));
    const ended = once(child, 'close').then(() => ({ code: child.exitCode, ...output }));
    started.set(child, ended);
    return { child, output, ended };
  }

  return {
    folder,

    run(line: string, { input, ...settings }: Environment = {}) {
      const { child, ended } = start(line, settings);
      child.stdin.end(input);
      return ended;
    },

    async serve(settings: Environment = {}) {
      const { child, output, ended } = start('serve', settings);
      const loggedUrl = () => /"url":"(.+?)"/.exec(output.stdout)?.[1];
      await until(() => child.exitCode !== null || loggedUrl() !== undefined);
      const url = loggedUrl();
      if (!url) throw new Error((await ended).stderr);

      function stop(signal: NodeJS.Signals = 'SIGTERM') {
        child.kill(signal);
        return ended;
      }
      return { url, pid: child.pid, output, stop };
    },

    async remove() {
      for (const child of started.keys()) child.kill('SIGKILL');
      await Promise.all(started.values());
      await rm(folder, { recursive: true });
    },
  };
}

export type Gerla = Awaited<ReturnType<typeof installGerla>>;
