/** A clock that stands still until it is moved. */
export function createVirtualClock(start: number) {
  let time = start;
  const timers = new Set<{ at: number; run: () => void }>();

  return {
    now: () => time,

    rewind() {
      time = start;
      timers.clear();
    },

    after(ms: number, run: () => void) {
      const timer = { at: time + ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Moves on to the next timer and runs it, or to `limit` if none comes before. Says whether one ran. */
    step(limit: number) {
      const [next] = [...timers].filter(({ at }) => at <= limit).sort((one, other) => one.at - other.at);
      time = next?.at ?? limit;
      timers.delete(next);
      next?.run();
      return next !== undefined;
    },
  };
}
