import { useTranslation } from 'react-i18next';

import { useShop } from '@/hooks/useShop';
import { useStoreAction } from '@/hooks/useStoreAction';
import { haptics } from '@/services/haptics';
import { dismissToast, showToast } from '@/stores/toasts';
import type { MoveOptions } from '@/sync/sellerActions';
import type { Reservation } from '@domain/schemas/reservation';
import type { Step } from '@domain/statusTable';

/** Queues a step and tells the seller how it went. Resolves to whether anything moved. */
export function useTakeStep() {
  const { t } = useTranslation();
  const shop = useShop();
  const store = useStoreAction();

  return async (reservations: readonly Reservation[], to: Step, options: MoveOptions = {}) => {
    const moved = await store(shop.move(reservations, to, options));
    if (!moved?.count) return false;

    const name = reservations.length === 1 ? reservations[0]?.customerName : undefined;
    const text = name
      ? t('reservations.movedOne', { name, status: t(`format.status.${to}`) })
      : t(`reservations.moved.${to}`, { count: moved.count });
    const undo = async () => {
      const undone = await store(moved.undo());
      if (undone) haptics.tap();
      if (undone === false) showToast({ tone: 'info', text: t('reservations.tooLateToUndo') });
    };

    haptics.success();
    const action = options.undoable ? { label: t('reservations.undo'), onPress: undo } : undefined;
    const toast = showToast({ text, action });
    if (action) moved.onHoldEnd(() => dismissToast(toast));
    return true;
  };
}
