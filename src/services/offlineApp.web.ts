import { messageSW, Workbox } from 'workbox-window';

const CHANGE_OVER_MS = 2000;
const hasWorker = !__DEV__ && 'serviceWorker' in navigator;

/**
 * Restarts into a release that was installed earlier, unless another tab is at work. It comes before the
 * app's first request, because one that wakes the old worker makes Chrome put the change off for minutes.
 */
export async function takeUpWaitingRelease() {
  const waiting = hasWorker && (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!waiting || (await navigator.locks.query()).held?.length) return;

  const signal = AbortSignal.timeout(CHANGE_OVER_MS);
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload(), { signal });
  void messageSW(waiting, { type: 'SKIP_WAITING' });
  await new Promise((resolve) => signal.addEventListener('abort', resolve));
}

/** Installs the service worker. A new release never reloads the page on which the seller has begun to work. */
export function keepAppOffline(worksHere: () => boolean) {
  if (!hasWorker) return;

  let touched = false;
  for (const type of ['pointerdown', 'keydown', 'click', 'input']) {
    addEventListener(type, () => (touched = true), { capture: true, once: true });
  }

  const worker = new Workbox('/sw.js');
  worker.addEventListener('waiting', () => {
    worker.addEventListener('controlling', () => {
      if (!touched || !worksHere()) location.reload();
    });
    if (!touched && worksHere()) worker.messageSkipWaiting();
  });
  // Without the worker, only a start with no network fails. The next start tries again.
  worker.register().catch(() => undefined);
}
