import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { zurichDay } from '@domain/zurichTime';

import { useShop } from './useShop';

const readers = new Set<() => void>();
let stopTicking: (() => void) | undefined;

function startTicking() {
  const tick = () => readers.forEach((read) => read());
  const timer = setInterval(tick, 1000);
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

function subscribe(read: () => void) {
  if (readers.size === 0) stopTicking = startTicking();
  readers.add(read);
  return () => {
    readers.delete(read);
    if (readers.size === 0) stopTicking?.();
  };
}

/** Something that follows from the time. It is read every second, and redraws the caller only if it differs. */
export function useClock<Value>(read: (now: number) => Value): Value {
  const { now } = useShop();
  const readSteadily = useShallow(read);
  return useSyncExternalStore(subscribe, () => readSteadily(now()));
}

/** Rolls over at Zurich's midnight. */
export const useToday = () => useClock(zurichDay);
