import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { applyLanguage } from '@/i18n/language';
import { loadFonts } from '@/services/fonts';
import { keepAppOffline, takeUpWaitingRelease } from '@/services/offlineApp';
import { workingTab } from '@/stores/account';
import { usePreferences } from '@/stores/preferences';

async function startUp() {
  // A browser may refuse service workers, as in a private window.
  await takeUpWaitingRelease().catch(() => undefined);
  // Without ours, the system's font and the device's language still make a working app.
  await Promise.allSettled([loadFonts(), usePreferences.persist.rehydrate(), workingTab.claim()]);
  applyLanguage();
  keepAppOffline(() => workingTab.store.getState() === 'working');
}

/** Loads the fonts, the language and the sign-in, and says when the first screen can be drawn. */
export function useStartUp() {
  const [ready, setReady] = useState(false);
  const deviceLocales = useLocales();

  useEffect(() => {
    void startUp().then(() => setReady(true));
  }, []);

  // Android keeps the app running when the device's language changes.
  useEffect(() => applyLanguage(), [deviceLocales]);

  return ready;
}
