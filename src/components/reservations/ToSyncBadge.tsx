import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useSyncStatus } from '@/hooks/useShop';

/** Shows while the server has yet to hear what the seller did to this record. */
export function ToSyncBadge({ id }: { id: string }) {
  return useSyncStatus((status) => status.toSync.has(id)) ? <Waiting /> : null;
}

function Waiting() {
  const { t } = useTranslation();
  return <Badge dashed icon={RefreshCw} label={t('format.toSync')} />;
}
