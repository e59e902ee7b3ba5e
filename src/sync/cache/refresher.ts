import type { CancelTimer, Clock } from '../device';
import { createLane } from '../lane';

const POLL_MS = 10_000;

/** Runs `update` on demand and while the app is in view, never two at a time. */
export function createRefresher(update: () => Promise<void>, clock: Clock, signal: AbortSignal) {
  const inTurn = createLane();
  let upcoming: Promise<boolean> | null = null;
  let polling = false;
  let cancelPoll: CancelTimer | undefined;

  async function run() {
    upcoming = null;
    cancelPoll?.();
    if (signal.aborted) return false;
    const worked = await update().then(
      () => true,
      () => false,
    );
    if (polling && !signal.aborted) cancelPoll = clock.after(POLL_MS, () => void refresh());
    return worked;
  }

  /** Resolves after an update that started after this call, with whether it worked. */
  const refresh = () => (upcoming ??= inTurn(run));

  signal.addEventListener('abort', () => cancelPoll?.());

  return {
    refresh,
    idle: () => inTurn(() => undefined),
    setPolling(wanted: boolean) {
      polling = wanted;
      if (wanted) void refresh();
      else cancelPoll?.();
    },
  };
}
