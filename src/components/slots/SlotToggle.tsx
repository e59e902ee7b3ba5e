import { useTranslation } from 'react-i18next';

import { Toggle } from '@/components/ui/Toggle';
import { useSetSlotState } from '@/hooks/slots/useSetSlotState';
import { useFormat } from '@/hooks/useFormat';
import type { PickupSlot } from '@domain/schemas/slot';

export function SlotToggle({ slot, onDark }: { slot: PickupSlot; onDark?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const setSlotState = useSetSlotState();

  return (
    <Toggle
      // A recycled row must not slide from the state of the slot that it showed before.
      key={slot.id}
      onDark={onDark}
      label={t('slots.toggle', { slot: format.slot(slot) })}
      value={slot.state === 'open'}
      onValueChange={(open) => void setSlotState([slot], open ? 'open' : 'closed')}
    />
  );
}
