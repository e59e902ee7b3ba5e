// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

/** A phone's screen reader takes its voice from the system, so there is nobody to tell. */
export function declareLanguage(_language: string) {}
