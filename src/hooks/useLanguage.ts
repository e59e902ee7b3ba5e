import { useTranslation } from 'react-i18next';

import { pickLanguage } from '@domain/languages';

/** The language that the app is shown in. */
export const useLanguage = () => pickLanguage([useTranslation().i18n.language]);
