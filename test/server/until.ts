import { setTimeout } from 'node:timers/promises';

/** Waits for something that no answer announces. */
export async function until(holds: () => boolean | Promise<boolean>) {
  const signal = AbortSignal.timeout(30_000);
  while (!(await holds())) await setTimeout(5, null, { signal });
}
