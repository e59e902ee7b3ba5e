import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShopNotLoaded } from '@/components/frame/ShopNotLoaded';
import { PastSlots } from '@/components/slots/PastSlots';
import { UpcomingSlots } from '@/components/slots/UpcomingSlots';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Screen } from '@/components/ui/Screen';
import { useShopView } from '@/hooks/useShop';

export default function SlotsScreen() {
  const { t } = useTranslation();
  const loaded = useShopView((view) => view.loaded);
  const [showsPast, setShowsPast] = useState(false);
  const slots = showsPast ? <PastSlots /> : <UpcomingSlots />;

  function planSlot() {
    setShowsPast(false);
    router.navigate('/slots/new');
  }

  return (
    <Screen
      list
      title={t('common.tabs.slots')}
      actions={<Button compact icon={Plus} label={t('slots.list.new')} onPress={planSlot} />}
      toolbar={
        <ChipRow label={t('slots.list.period')}>
          <Chip label={t('slots.list.upcoming')} selected={!showsPast} onPress={() => setShowsPast(false)} />
          <Chip label={t('slots.list.past')} selected={showsPast} onPress={() => setShowsPast(true)} />
        </ChipRow>
      }
    >
      {loaded ? slots : <ShopNotLoaded />}
    </Screen>
  );
}
