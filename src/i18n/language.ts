import { getLocales } from 'expo-localization';

import { usePreferences } from '@/stores/preferences';
import { pickLanguage, type Language } from '@domain/languages';

import { i18n } from './i18n';

/** Relabels the app in the language chosen on this phone, or else in the device's. */
export function applyLanguage() {
  const chosen = usePreferences.getState().language;
  const language = pickLanguage(chosen ? [chosen] : getLocales().map((locale) => locale.languageTag));
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function chooseLanguage(language: Language) {
  usePreferences.setState({ language });
  applyLanguage();
}
