import type { CancelTimer, Clock } from '../device';
import type { Answer, PendingAction } from './pendingAction';
import type { Queue } from './queue';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

interface Options {
  queue: Queue;
  clock: Clock;
  signal: AbortSignal;
  deliver(action: PendingAction): Promise<Answer>;
  onDrained(): void;
}

/** The one sender. It works through the queue in order, and there is no last attempt. */
export function createSender({ queue, clock, signal, deliver, onDrained }: Options) {
  let sending = false;
  let cancelPause: CancelTimer | undefined;

  async function attempt(action: PendingAction) {
    try {
      const answer = await deliver(action);
      if (!signal.aborted) await queue.recordAnswer(action.id, answer);
    } catch {
      if (signal.aborted) return;
      cancelPause = clock.after(Math.min(FIRST_PAUSE_MS * 2 ** action.attempts, LONGEST_PAUSE_MS), sendNow);
      await queue.countAttempt(action.id);
    }
  }

  const due = () => (cancelPause || signal.aborted ? undefined : queue.next());

  async function drain() {
    if (sending || !due()) return;
    sending = true;
    for (let action = due(); action; action = due()) await attempt(action);
    sending = false;
    if (!queue.next()) onDrained();
  }

  function sendNow() {
    cancelPause?.();
    cancelPause = undefined;
    void drain();
  }

  queue.store.subscribe(() => void drain());
  signal.addEventListener('abort', () => cancelPause?.());

  return { sendNow };
}
