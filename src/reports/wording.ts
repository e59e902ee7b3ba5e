import type { TFunction } from 'i18next';

import type { Formats } from '@/i18n/formats';
import type { Language } from '@domain/languages';

/** What a report needs to speak the app's language. */
export interface Wording {
  t: TFunction;
  format: Formats;
  language: Language;
}
