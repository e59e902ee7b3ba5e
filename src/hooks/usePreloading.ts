import BottomSheet from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';
import { Calendar } from 'react-native-calendars';

import { useShopView } from './useShop';

const TABS = ['reservations', 'index', 'slots', 'offers'];
/** Metro evaluates a module on its first use. For these large ones, this is that use. */
const LIBRARIES = [() => BottomSheet, () => zodResolver, () => Calendar];
/** Leaves room for a tap between two steps. */
const PAUSE_MS = 100;

/** After the first screen, readies the tabs and then the libraries, one at a time. Returns the tabs to draw. */
export function usePreloading() {
  const loaded = useShopView((view) => view.loaded);
  const inView = useIsFocused();
  const [step, setStep] = useState(0);

  useEffect(() => {
    if (!loaded || !inView || step === TABS.length + LIBRARIES.length) return;
    const timer = setTimeout(() => {
      LIBRARIES[step - TABS.length]?.();
      startTransition(() => setStep(step + 1));
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [loaded, inView, step]);

  return TABS.slice(0, Math.min(step, TABS.length));
}
