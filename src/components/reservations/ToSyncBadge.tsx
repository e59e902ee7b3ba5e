import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useSyncStatus } from '@/hooks/useShop';

/** Shows while the server has yet to hear what the seller did to this record. */
export function ToSyncBadge({ id }: { id: string }) {
  const { t } = useTranslation();
  const toSync = useSyncStatus((status) => status.toSync.has(id));
  return toSync ? <Badge dashed icon={RefreshCw} label={t('format.toSync')} /> : null;
}
