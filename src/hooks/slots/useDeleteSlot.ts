import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useShop, useShopView } from '@/hooks/useShop';
import { refusalOf } from '@/services/backend/failure';
import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import { reservationsBySlot } from '@/sync/lookups';
import type { PickUp } from '@domain/pickUp';
import type { PickupSlot } from '@domain/schemas/slot';

/** Deletes a slot together with `following`, all or none. */
export function useDeleteSlot(
  { slot, reservations }: PickUp,
  following: readonly PickupSlot[],
  onDeleted: () => void,
) {
  const { t } = useTranslation();
  const shop = useShop();
  const keyFor = useIdempotencyKey();
  const bySlot = useShopView((view) => reservationsBySlot(view.reservations));
  const scope = { following: following.length > 0 };

  const { mutate, isPending, error } = useMutation(
    {
      networkMode: 'always',
      mutationFn: () =>
        shop.api.deleteSlot(slot.id, scope, keyFor(scope)).catch((failure: unknown) => {
          if (refusalOf(failure)?.code !== 'not_found') throw failure;
        }),
      onSuccess() {
        haptics.success();
        showToast({ text: t('slots.remove.done', { count: 1 + following.length }) });
        void shop.refresh();
      },
      // Someone has reserved meanwhile. The refresh brings that reservation, and so names the slot.
      onError: (failure) => refusalOf(failure) && shop.refresh(),
    },
    shop.queries,
  );

  return {
    /** The first of the slots that has reservations, and so stands in the way. */
    reserved: reservations.length > 0 ? slot : following.find(({ id }) => bySlot.has(id)),
    deleting: isPending,
    failed: error !== null && !refusalOf(error),
    remove: () => mutate(undefined, { onSuccess: onDeleted }),
  };
}
