import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { packingTotals } from '@domain/packing';
import type { PickUp } from '@domain/pickUp';

import { SumRow } from './SumRow';

export function PackingTotals({ reservations }: Pick<PickUp, 'reservations'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = packingTotals(reservations, useLanguage());

  if (totals.length === 0) {
    return (
      <EmptyState
        icon={PackageCheck}
        title={t('slots.packing.done.title')}
        message={t('slots.packing.done.message')}
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('slots.packing.totals')} />
      <Group>
        {totals.map(({ key, nameSnapshot, quantity, pendingQuantity, unit }) => (
          <SumRow
            key={key}
            label={nameSnapshot}
            sum={format.quantity(quantity, unit)}
            detail={
              pendingQuantity > 0
                ? t('slots.packing.pendingPart', { quantity: format.quantity(pendingQuantity, unit) })
                : undefined
            }
          />
        ))}
      </Group>
      <SectionTitle title={t('slots.packing.byCustomer')} />
    </>
  );
}
