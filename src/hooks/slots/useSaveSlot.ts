import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useShop } from '@/hooks/useShop';
import { refusalOf } from '@/services/backend/failure';
import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import { slotSchema, type PickupSlot } from '@domain/schemas/slot';
import { changesTo, type SlotPlan } from '@domain/schemas/slotForm';

/**
 * Sends a plan as new slots, or as changes to `original`. Only the server judges overlaps: after a lost
 * answer, the cache may already hold the very slot that the seller is saving again.
 */
export function useSaveSlot(original?: PickupSlot) {
  const { t } = useTranslation();
  const { api, queries, refresh } = useShop();
  const format = useFormat();
  const keyFor = useIdempotencyKey();

  async function send(plan: SlotPlan) {
    if (original) {
      const edit = changesTo(original, plan);
      // A slot from before the cache begins is shown from this query.
      queries.setQueryData(['slot', original.id], await api.saveSlot(original.id, edit, keyFor(edit)));
    } else {
      await api.createSlots(plan, keyFor(plan));
    }
    await refresh();
    haptics.success();
    showToast({
      text: original ? t('slots.editor.saved') : t('slots.editor.created', { count: plan.repeatWeeks }),
    });
  }

  const { mutate, reset, error, isPending } = useMutation(
    { networkMode: 'always', mutationFn: send, onError: haptics.error },
    queries,
  );

  function describeFailure() {
    const refusal = refusalOf(error);
    if (!refusal) return t('slots.editor.noAnswer');
    const slot = slotSchema.safeParse(refusal.record).data;
    if (slot && refusal.code === 'overlap') return t('slots.editor.overlap', { slot: format.slot(slot) });
    if (slot && refusal.code === 'below_booked')
      return t('slots.editor.belowBooked', { booked: slot.booked });
    return t(refusal.code === 'not_found' ? 'slots.missing.title' : 'slots.editor.refused');
  }

  return {
    save: (plan: SlotPlan, onSaved: () => void) => mutate(plan, { onSuccess: onSaved }),
    saving: isPending,
    failure: error && describeFailure(),
    forgetFailure: reset,
  };
}
