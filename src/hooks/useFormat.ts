import memoize from 'lodash/memoize';

import { createFormats } from '@/i18n/formats';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@domain/languages';

import { useLanguage } from './useLanguage';

const formatsIn = memoize((language: Language) => createFormats(language, i18n.getFixedT(language)));

export const useFormat = () => formatsIn(useLanguage());
