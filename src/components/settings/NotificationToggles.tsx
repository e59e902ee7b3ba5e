import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { useShop, useShopView } from '@/hooks/useShop';
import { useStoreAction } from '@/hooks/useStoreAction';
import { updatePushPermission } from '@/stores/push';
import { changeSetting } from '@/sync/changeSetting';

const TOGGLES = ['notifyNewReservation', 'notifyCancelledReservation', 'notifySlotReminder'] as const;

export function NotificationToggles() {
  const { t } = useTranslation();
  const shop = useShop();
  const store = useStoreAction();
  const seller = useShopView((view) => view.seller);

  function turn(name: (typeof TOGGLES)[number], on: boolean) {
    void store(changeSetting(shop, name, on));
    if (on) updatePushPermission({ ask: true });
  }

  return (
    <Group>
      {TOGGLES.map((name) => {
        const title = t(`settings.toggle.${name}`);
        const toggle = <Toggle label={title} value={seller[name]} onValueChange={(on) => turn(name, on)} />;
        return <Row key={name} title={title} control={toggle} />;
      })}
    </Group>
  );
}
