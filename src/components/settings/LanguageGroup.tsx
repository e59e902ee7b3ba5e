import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { useLanguage } from '@/hooks/useLanguage';
import { chooseLanguage } from '@/i18n/language';
import { LANGUAGES } from '@domain/languages';

export function LanguageGroup() {
  const { t } = useTranslation();
  const shown = useLanguage();
  return (
    <Group role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          title={t('format.languageName', { lng: language })}
          selected={language === shown}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </Group>
  );
}
