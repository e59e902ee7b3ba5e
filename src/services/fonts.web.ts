import { loadAsync } from 'expo-font';

import { fontFiles } from '@/constants/fontFiles';

/** A browser redraws text when its font arrives, or uses its own, so start-up waits for neither. */
export function loadFonts() {
  loadAsync(fontFiles).catch(() => undefined);
  return Promise.resolve();
}
