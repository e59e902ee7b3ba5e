import { NavigationContext } from 'expo-router/react-navigation';
import { use, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** Enough for the screen in view to be painted first. */
const CATCH_UP_MS = 100;

const behind = new Set<() => void>();

function catchUp() {
  const redraws = [...behind];
  behind.clear();
  for (const redraw of redraws) redraw();
}

function redrawSoon(redraw: () => void) {
  if (behind.size === 0) requestAnimationFrame(() => setTimeout(catchUp, CATCH_UP_MS));
  behind.add(redraw);
}

/** Like Zustand's `useStore`, but a tap never waits for the screens that are mounted out of view. */
export function useScreenStore<State, Part>(store: StoreApi<State>, select: (state: State) => Part) {
  const screen = use(NavigationContext);
  const subscribe = (redraw: () => void) => {
    const stops = [
      store.subscribe(() => (screen?.isFocused() === false ? redrawSoon(redraw) : redraw())),
      screen?.addListener('focus', redraw),
    ];
    return () => stops.forEach((stop) => stop?.());
  };
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
