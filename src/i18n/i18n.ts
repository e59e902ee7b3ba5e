import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES } from '@domain/languages';
import { catalogues } from '@locales/catalogues';

import { declareLanguage } from './platform';

/** Components use `useTranslation`, which also redraws them. `i18n.t` is for code outside React. */
export const i18n = createInstance();

i18n.on('languageChanged', declareLanguage);

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: catalogues[language] }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React draws every string as text. Whoever puts one into HTML escapes it there.
  interpolation: { escapeValue: false },
});
