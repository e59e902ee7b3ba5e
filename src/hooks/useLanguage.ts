import { useSyncExternalStore } from 'react';

import { i18n } from '@/i18n/i18n';
import { pickLanguage } from '@domain/languages';

function subscribe(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => void i18n.off('languageChanged', onChange);
}

const readTag = () => i18n.language;

/** The language that the app is shown in. */
export function useLanguage() {
  return pickLanguage([useSyncExternalStore(subscribe, readTag)]);
}
