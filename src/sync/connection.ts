import { createStore } from 'zustand/vanilla';

import type { Contact } from '@/services/backend/client';

import type { Clock } from './device';
import { seal } from './envelope';
import type { Shelf } from './shelf';

const OFFSET = 'clock-offset';
/** A `Date` header has whole seconds, and healthy clocks differ a little. */
const TOLERANCE_MS = 3000;

/** What the calls to the backend reveal: whether it answers, and what time it is there. */
export async function openConnection(shelf: Shelf, clock: Clock) {
  const [storedOffset = 0] = await shelf.read([OFFSET], (data) => {
    if (typeof data !== 'number') throw new Error('Not an offset');
    return data;
  });
  const store = createStore(() => ({ offline: false, offset: storedOffset }));
  let callsStarted = 0;
  let latestEnded = 0;
  let earliest = 0;
  let lastStamp: number | undefined;
  const now = () => Math.max(clock.now() + store.getState().offset, earliest);

  /** The server stamped its answer at some moment between `sentAt` and now. */
  function correctClock(serverTime: number, sentAt: number) {
    earliest = 0;
    lastStamp = serverTime;
    const [least, most] = [serverTime - clock.now(), serverTime - sentAt];
    const fits = (candidate: number) => candidate > least - TOLERANCE_MS && candidate < most + TOLERANCE_MS;
    if (fits(store.getState().offset)) return;
    const offset = fits(0) ? 0 : Math.round((least + most) / 2);
    store.setState({ offset });
    // Without it, only a start with no network falls back on the phone's clock.
    shelf.write([[OFFSET, seal(offset)]]).catch(() => undefined);
  }

  return {
    store,
    /** The server's time, also on a phone whose clock is wrong. */
    now,
    /** When the server stamped its last answer. Unlike `now`, it holds if the phone's clock jumped meanwhile. */
    answeredAt: () => lastStamp ?? now(),

    /** A flat battery can reset a clock by years. Until the server answers, the last known time is closer. */
    notBefore(instant: number) {
      earliest = instant;
    },

    onCall() {
      const number = ++callsStarted;
      const sentAt = clock.now();
      return ({ answered, date = '' }: Contact) => {
        if (Date.parse(date)) correctClock(Date.parse(date), Math.min(sentAt, clock.now()));
        // A call that hung since before the signal came back says nothing about now.
        if (number < latestEnded) return;
        latestEnded = number;
        if (store.getState().offline === answered) store.setState({ offline: !answered });
      };
    },
  };
}

export type Connection = Awaited<ReturnType<typeof openConnection>>;
