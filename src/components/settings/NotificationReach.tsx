import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useShopView } from '@/hooks/useShop';
import { pushChannel } from '@/services/push/installedChannel';
import { openSystemSettings } from '@/services/systemSettings';
import { updatePushPermission, usePushPermission } from '@/stores/push';

/** Says so if the toggles promise more than this phone or this build can deliver. */
export function NotificationReach() {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const hasToken = useShopView((view) => view.seller.pushToken !== null);

  if (!pushChannel) return <Note text={t('settings.reach.noChannel')} />;
  switch (permission) {
    case null:
      return null;
    case 'in_app_only':
      return <Note text={t('settings.reach.inAppOnly')} />;
    case 'granted':
      return hasToken ? null : <Note text={t('settings.reach.remindersOnly')} />;
    case 'undecided':
      return (
        <Callout icon={Bell} message={t('settings.reach.undecided')}>
          <Button
            compact
            label={t('settings.reach.allow')}
            onPress={() => updatePushPermission({ ask: true })}
          />
        </Callout>
      );
    case 'denied':
      return (
        <Callout tone="warning" icon={BellOff} message={t('settings.reach.denied')}>
          <Button
            compact
            label={t('settings.reach.openSettings')}
            onPress={() => void openSystemSettings?.()}
          />
        </Callout>
      );
  }
}

function Note({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="muted">
      {text}
    </Text>
  );
}
