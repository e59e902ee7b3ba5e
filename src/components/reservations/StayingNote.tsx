import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { MoveQuestion } from '@/hooks/reservations/useMoves';
import { STATUSES } from '@domain/statusTable';

const NAMES_SHOWN = 6;

/** Says which of the chosen reservations a step leaves as they are, by the status that stands in its way. */
export function StayingNote({ reservations, to }: Pick<MoveQuestion, 'reservations' | 'to'>) {
  const { t } = useTranslation();
  if (reservations.length === 0) return null;

  const byStatus = groupBy(reservations, 'status');
  const lines = STATUSES.flatMap((status) => {
    const all = byStatus[status]?.map(({ customerName }) => customerName);
    if (!all) return [];
    const first = all.slice(0, NAMES_SHOWN).join(', ');
    const more = all.length - NAMES_SHOWN;
    const names = more > 0 ? t('reservations.andMore', { names: first, more }) : first;
    return t('reservations.namesInStatus', { status: t(`reservations.status.${status}`), names });
  });

  return (
    <Callout
      tone="warning"
      title={t(`reservations.staying.${to}`, { count: reservations.length })}
      message={lines.join('\n')}
    />
  );
}
