import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';

import { createAccount } from '@/sync/account';
import type { Shop } from '@/sync/shop';

import { createMemoryDisk } from './memoryDisk';
import type { World } from './world';
import { memoryPhotoFiles } from '../offers/memoryPhotoFiles';

// A shop's requests and timers all listen to one signal, which Node would take for a leak.
setMaxListeners(30);

const never = () => new Promise(() => {});

/** For `phone.network` and `phone.storage`, which each get an operation and the means to carry it out. */
export const working = async (operation, perform) => perform(operation);
export const failing = async () => Promise.reject(new Error('Out of order'));

/** The real sync code on a phone whose network, storage, clock and battery are in a test's hands. */
export function createPhone(world: World, stored?: Iterable<[string, string]>) {
  const disk = createMemoryDisk(stored);
  const photos = new Map<string, Blob>();
  const photoFilesOf = memoryPhotoFiles(photos);
  let power = { on: false };

  function boot() {
    const life = (power = { on: true });
    /** Code that was running when the phone died never gets past its next await. */
    const whileOn = (work) => (life.on ? work().finally(() => life.on || never()) : never());
    const onDisk = (method) => (batch?) =>
      whileOn(() => phone.storage({ method, batch }, (done) => life.on && disk[method](done.batch)));

    const storage = {
      getAllKeys: onDisk('getAllKeys'),
      multiGet: onDisk('multiGet'),
      multiSet: onDisk('multiSet'),
      multiRemove: onDisk('multiRemove'),
    };
    const secrets = {
      read: async (key) => (await storage.multiGet([key]))[0][1],
      write: (key, value) => storage.multiSet([[key, value]]),
      remove: (key) => storage.multiRemove([key]),
    };
    const transport = (request) =>
      whileOn(() => {
        phone.requests.push({ ...request, sentAt: world.clock.now() });
        return new Promise((resolve, reject) => {
          request.signal?.addEventListener('abort', reject);
          phone
            .network(request, world.serve)
            .then(resolve, reject)
            .finally(() => request.signal?.removeEventListener('abort', reject));
        });
      });
    const clock = {
      now: () => world.clock.now() + phone.clockError,
      after: (ms, run) => world.clock.after(ms, () => life.on && run()),
    };

    const account = createAccount({ storage, transport, clock, newId: randomUUID, photoFilesOf }, secrets);
    account.store.subscribe((state) => {
      phone.onAccount(state);
      state.shop?.setInView(true);
    });
    return account;
  }

  const phone = {
    disk,
    photos,
    network: working,
    storage: working,
    clockError: 0,
    requests: [],
    account: null as ReturnType<typeof createAccount>,
    onAccount(_state) {},

    get state() {
      return phone.account.store.getState();
    },
    get shop(): Shop {
      return phone.state.shop;
    },
    get view() {
      return phone.shop.view.getState();
    },
    get status() {
      return phone.shop.status.getState();
    },
    /** The requests that carried an action. */
    get sent() {
      return phone.requests.filter(keyOf);
    },

    switchOff: () => void (power.on = false),
    /** Dies on the spot, and starts again. */
    async restart() {
      phone.switchOff();
      phone.account = boot();
      void phone.account.open();
      await world.settle();
    },
    async signIn({ email, password }) {
      await phone.account.signIn({ email, password });
      await world.settle();
    },
  };
  return phone;
}

export const keyOf = (request) => request.headers?.['Idempotency-Key'];

export type Phone = ReturnType<typeof createPhone>;
