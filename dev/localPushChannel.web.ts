import type { PushChannel, ReceivedPush } from '@/services/push/pushChannel';

/** A timer stands still while a laptop sleeps, and overflows after 24 days, so it looks at the clock anew. */
const LONGEST_WAIT_MS = 60_000;

const handlers = new Set<(push: ReceivedPush) => void>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();

/** A browser cannot schedule a notification. While the page is open, the app shows a reminder as a toast. */
export const pushChannel: PushChannel = {
  register: async () => null,
  permission: async () => 'in_app_only',

  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },

  async schedule(at, { id, ...content }) {
    function deliverWhenDue() {
      const left = at.getTime() - Date.now();
      if (left > 0) timers.set(id, setTimeout(deliverWhenDue, Math.min(left, LONGEST_WAIT_MS)));
      else handlers.forEach((handler) => handler({ ...content, source: 'reminder', tapped: false }));
    }
    clearTimeout(timers.get(id));
    deliverWhenDue();
  },

  async withdrawAllBut(ids) {
    for (const [id, timer] of timers) {
      if (ids.includes(id)) continue;
      clearTimeout(timer);
      timers.delete(id);
    }
  },
};
