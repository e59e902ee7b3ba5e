import memoize from 'lodash/memoize';
import { useDeferredValue, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@domain/languages';

const fixedTo = memoize((lng: Language) => i18n.cloneInstance({ lng }));

/** For screens that lie under Settings: they take a new language once Settings shows it. */
export function RelabelledLast({ children }: { children: ReactNode }) {
  const language = useDeferredValue(useLanguage());
  return <I18nextProvider i18n={fixedTo(language)}>{children}</I18nextProvider>;
}
