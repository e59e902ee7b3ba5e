import { useTranslation } from 'react-i18next';

import { AccountGroup } from '@/components/settings/AccountGroup';
import { AppGroup } from '@/components/settings/AppGroup';
import { LanguageGroup } from '@/components/settings/LanguageGroup';
import { NotificationReach } from '@/components/settings/NotificationReach';
import { NotificationToggles } from '@/components/settings/NotificationToggles';
import { SignOutButton } from '@/components/sync/SignOutButton';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} back="/">
      <AccountGroup />
      <SectionTitle title={t('settings.language')} />
      <LanguageGroup />
      <SectionTitle title={t('settings.notifications')} />
      <NotificationToggles />
      <NotificationReach />
      <SectionTitle title={t('settings.app')} />
      <AppGroup />
      <SignOutButton />
    </Screen>
  );
}
