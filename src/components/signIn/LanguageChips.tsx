import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useLanguage } from '@/hooks/useLanguage';
import { chooseLanguage } from '@/i18n/language';
import { LANGUAGES } from '@domain/languages';

export function LanguageChips() {
  const { t } = useTranslation();
  const shown = useLanguage();
  return (
    <ChipRow wrap label={t('signIn.language')}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={language.toUpperCase()}
          aria-label={t('format.languageName', { lng: language })}
          selected={language === shown}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </ChipRow>
  );
}
