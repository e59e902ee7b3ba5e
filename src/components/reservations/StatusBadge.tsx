import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/colors';
import type { Status } from '@domain/statusTable';

export const STATUS_TONES: Record<Status, Tone> = {
  pending: 'warning',
  confirmed: 'info',
  ready: 'success',
  collected: 'neutral',
  cancelled: 'danger',
  no_show: 'missed',
};

export function StatusBadge({ status, count }: { status: Status; count?: number }) {
  const { t } = useTranslation();
  const word = t(`format.status.${status}`);
  return <Badge tone={STATUS_TONES[status]} label={count === undefined ? word : `${word} · ${count}`} />;
}
