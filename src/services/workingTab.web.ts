import { createStore } from 'zustand/vanilla';

import type { TabState, TabWork } from './workingTab';

const NAME = 'gerla.workingTab';
/** A tab that the browser has put to sleep never lets go, and loses the lock after this long. */
const HANDOVER_MS = 3000;

/** Tabs share one storage, so only the one that holds the Web Lock works. The others wait in line. */
export function createWorkingTab(work: TabWork) {
  const store = createStore<TabState>(() => 'elsewhere');
  const otherTabs = new BroadcastChannel(NAME);
  let place: AbortController | undefined;
  let letGo: (() => void) | undefined;

  async function hold(onOpen?: () => void) {
    const asked = new Promise<void>((resolve) => (letGo = resolve));
    store.setState('working');
    await work.open();
    onOpen?.();
    await asked;
    store.setState('elsewhere');
    await work.close();
    waitInLine();
  }

  /** A request fails when its lock is stolen, or when it leaves the line. */
  function request(options: LockOptions, whenGranted: (lock: Lock | null) => unknown) {
    navigator.locks.request(NAME, options, whenGranted).catch(() => options.signal?.aborted || letGo?.());
  }

  function waitInLine() {
    place = new AbortController();
    request({ signal: place.signal }, () => hold());
  }

  otherTabs.onmessage = () => letGo?.();

  return {
    store,

    /** Resolves once the work is open here, or known not to be. */
    claim: () =>
      new Promise<void>((resolve) => {
        // Browsers keep locks, like the camera and random ids, from pages on plain http.
        if (!('locks' in navigator)) return resolve(store.setState('insecure'));
        request({ ifAvailable: true }, (lock) => (lock ? hold(resolve) : resolve(waitInLine())));
      }),

    /** Asks again and again, since the lock may first pass through tabs that have waited longer. */
    takeOver() {
      store.setState('takingOver');
      const asking = setInterval(() => otherTabs.postMessage('let go'), 100);
      const stealing = setTimeout(() => {
        place?.abort();
        request({ steal: true }, () => hold());
      }, HANDOVER_MS);
      const unsubscribe = store.subscribe(() => {
        clearInterval(asking);
        clearTimeout(stealing);
        unsubscribe();
      });
    },
  };
}
