import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { Overview } from '@/components/dashboard/Overview';
import { ShopNotLoaded } from '@/components/frame/ShopNotLoaded';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useShop, useShopView } from '@/hooks/useShop';

export default function DashboardScreen() {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const today = useToday();
  const shopName = useShopView((view) => view.seller.shopName);
  const loaded = useShopView((view) => view.loaded);

  return (
    <Screen
      title={shopName}
      eyebrow={format.longDay(today)}
      onRefresh={shop.tryNow}
      actions={
        <>
          <IconButton
            icon={FileText}
            label={t('dashboard.documents')}
            onPress={() => router.navigate('/documents')}
          />
          <IconButton
            icon={Settings}
            label={t('dashboard.settings')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    >
      {loaded ? <Overview /> : <ShopNotLoaded />}
    </Screen>
  );
}
