import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

import { useShopView } from './useShop';

const LIKELIEST_FIRST = ['reservations', 'index', 'slots', 'offers'];
/** Leaves room for a tap between two tabs. */
const PAUSE_MS = 100;

/** The tabs to draw before the seller asks for them. They come one at a time, after the first screen. */
export function usePreloadedTabs(afterwards: () => void) {
  const loaded = useShopView((view) => view.loaded);
  const inView = useIsFocused();
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (!loaded || !inView) return;
    const drawNext = () => startTransition(() => setCount(count + 1));
    const timer = setTimeout(count < LIKELIEST_FIRST.length ? drawNext : afterwards, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [loaded, inView, count, afterwards]);

  return LIKELIEST_FIRST.slice(0, count);
}
