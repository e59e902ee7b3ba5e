import { create } from 'zustand';

/** Longer than the gap in a double tap, shorter than it takes to read a new button and aim at it. */
const GUARD_MS = 400;

/** True for a moment after a step, when what lies under the finger has changed. */
export const useTapGuard = create<boolean>(() => false);

let timer: ReturnType<typeof setTimeout> | undefined;

export function guardTaps() {
  useTapGuard.setState(true);
  clearTimeout(timer);
  timer = setTimeout(() => useTapGuard.setState(false), GUARD_MS);
}

/** Takes a step, unless this is the second half of a double tap or of a doubled key. */
export function oncePerTap(step: () => unknown) {
  if (useTapGuard.getState()) return;
  guardTaps();
  step();
}
