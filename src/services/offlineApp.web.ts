import { Workbox } from 'workbox-window';

/**
 * Installs the service worker. A new release removes the old one's files and so needs a reload:
 * it takes over only while the seller has not touched the page, and otherwise waits for the next start.
 */
export function keepAppOffline(mayRestart: () => boolean) {
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  let touched = false;
  for (const type of ['pointerdown', 'keydown', 'click', 'input']) {
    addEventListener(type, () => (touched = true), { capture: true, once: true });
  }

  const worker = new Workbox('/sw.js');
  worker.addEventListener('waiting', () => {
    worker.addEventListener('controlling', () => location.reload());
    if (!touched && mayRestart()) worker.messageSkipWaiting();
  });
  // Without the worker, only a start with no network fails. The next start tries again.
  worker.register().catch(() => undefined);
}
