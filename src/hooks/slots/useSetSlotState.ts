import { useTranslation } from 'react-i18next';

import { useShop } from '@/hooks/useShop';
import { useStoreAction } from '@/hooks/useStoreAction';
import { showToast } from '@/stores/toasts';
import type { PickupSlot } from '@domain/schemas/slot';

/** Opens or closes slots through the queue, so it works offline too. */
export function useSetSlotState() {
  const { t } = useTranslation();
  const shop = useShop();
  const store = useStoreAction();

  return async (slots: readonly PickupSlot[], state: PickupSlot['state']) => {
    const stored = (await store(shop.setSlotState(slots, state))) !== null;
    if (stored) showToast({ text: t(`slots.changed.${state}`, { count: slots.length }) });
  };
}
