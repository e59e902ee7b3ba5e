import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { PickUp } from '@domain/pickUp';
import { takingsOf, type TakingsKind } from '@domain/takings';

import { SumRow } from './SumRow';

const SALES = ['paidOnline', 'takenAtPickUp', 'stillToCome', 'total'] as const;

export function Takings({ reservations }: Pick<PickUp, 'reservations'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const takings = takingsOf(reservations);
  const row = (kind: TakingsKind | 'total', ...remarks: string[]) => ({
    label: t(`slots.takings.${kind}`),
    sum: format.money(takings[kind].rappen),
    detail: [t('slots.takings.count', { count: takings[kind].count }), ...remarks].join(' · '),
  });
  const { rappen: paid } = takings.paidNoShows;
  const paidPart = paid > 0 ? [t('slots.takings.paidPart', { amount: format.money(paid) })] : [];
  const noShows = row('noShows', ...paidPart);

  return (
    <>
      <Group>
        {SALES.map((kind) => (
          <SumRow key={kind} large={kind === 'total'} {...row(kind)} />
        ))}
      </Group>
      <Group>
        <SumRow {...noShows} />
      </Group>
      <Text variant="caption" tone="muted">
        {t('slots.takings.note')}
      </Text>
    </>
  );
}
