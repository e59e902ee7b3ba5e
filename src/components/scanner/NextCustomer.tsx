import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useShopView } from '@/hooks/useShop';
import type { ScanQuery } from '@/services/backend/sellerApi';
import { findScanned } from '@/sync/findReservations';

/** A code that came into view while another customer was being served. */
export function NextCustomer({ token, onOpen }: { token: string; onOpen: (query: ScanQuery) => void }) {
  const { t } = useTranslation();
  const name = useShopView((view) => findScanned(view.reservations, { token })?.customerName);
  return (
    <Banner
      icon={Users}
      title={t('scanner.next')}
      detail={name ?? t('scanner.anotherCode')}
      onPress={() => onOpen({ token })}
    />
  );
}
