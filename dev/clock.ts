import { AsyncLocalStorage } from 'node:async_hooks';

import type { Instant } from '@domain/zurichTime';

/** A running clock for the server that can be set and moved. */
export function createClock() {
  const visit = new AsyncLocalStorage<number>();
  let visitors = 0;
  let offset = 0;

  return {
    now: () => visit.getStore() ?? Date.now() + offset,
    set(instant: Instant) {
      offset = new Date(instant).getTime() - Date.now();
    },
    advance(ms: number) {
      offset += ms;
    },
    /** Only `work` sees that time, so requests that arrive meanwhile are not disturbed. */
    async at<Result>(instant: Instant, work: () => Promise<Result>) {
      visitors++;
      try {
        return await visit.run(new Date(instant).getTime(), work);
      } finally {
        // Each storage left enabled slows every promise of the process, and is never collected.
        if (--visitors === 0) visit.disable();
      }
    },
  };
}

export type Clock = ReturnType<typeof createClock>;
