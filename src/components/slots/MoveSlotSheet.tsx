import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { customersDue, type PickUp } from '@domain/pickUp';
import type { SlotPlan } from '@domain/schemas/slotForm';

interface MoveSlotSheetProps extends PickUp {
  plan: SlotPlan;
  onConfirm: () => void;
  onClose: () => void;
}

/** Says how many customers a new time or place affects, before it is saved. */
export function MoveSlotSheet({ slot, reservations, plan, ...answers }: MoveSlotSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ConfirmSheet
      title={t('slots.move.title', { count: customersDue(reservations) })}
      message={t('slots.move.message')}
      confirmLabel={t('slots.move.confirm')}
      {...answers}
    >
      <Group>
        <Row title={t('slots.move.before')} subtitle={`${format.slot(slot)}\n${slot.locationLabel}`} />
        <Row
          tone="brand"
          title={t('slots.move.after')}
          subtitle={`${format.slot(plan)}\n${plan.locationLabel}`}
        />
      </Group>
    </ConfirmSheet>
  );
}
