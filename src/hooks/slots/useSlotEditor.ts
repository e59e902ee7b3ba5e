import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';

import { useToday } from '@/hooks/useClock';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useShop, useShopView } from '@/hooks/useShop';
import { haptics } from '@/services/haptics';
import { customersDue, type PickUp } from '@domain/pickUp';
import {
  changesTo,
  formOfSlot,
  movesPickUp,
  newSlotForm,
  slotFormSchema,
  type SlotForm,
  type SlotPlan,
} from '@domain/schemas/slotForm';

import { useSaveSlot } from './useSaveSlot';

export type SlotControl = Control<SlotForm, unknown, SlotPlan>;

/** The form for a new slot, or for the slot of `pickUp`. A failed save keeps all that was typed. */
export function useSlotEditor(pickUp?: PickUp) {
  const { now } = useShop();
  const today = useToday();
  const defaultLocation = useShopView((view) => view.seller.defaultLocation);
  // Changes count from the slot as the seller first saw it, whatever arrives while they type.
  const [original] = useState(pickUp?.slot);
  const [plannedMove, setPlannedMove] = useState<SlotPlan | null>(null);
  const { save, saving, failure, forgetFailure } = useSaveSlot(original);
  const exit = original ? `/slots/${original.id}` : '/slots';
  const goBack = useGoBack(exit);

  const { control, handleSubmit, subscribe, trigger } = useForm<SlotForm, unknown, SlotPlan>({
    defaultValues: original ? formOfSlot(original) : newSlotForm(today, defaultLocation),
    resolver: (...form) =>
      zodResolver(slotFormSchema(now(), original), { error: ({ code }) => code })(...form),
  });
  const { isDirty, submitCount } = useFormState({ control });
  const guard = useLeaveGuard(isDirty);

  // Date, times and weeks are judged together, so after a failed attempt each change judges them all anew.
  useEffect(() => {
    if (submitCount === 0 || saving) return;
    return subscribe({
      formState: { values: true },
      callback({ type }) {
        if (type !== 'change') return;
        forgetFailure();
        void trigger();
      },
    });
  }, [submitCount, saving, subscribe, forgetFailure, trigger]);

  function saveAndLeave(plan: SlotPlan) {
    setPlannedMove(null);
    save(plan, () => {
      guard.release();
      goBack();
    });
  }

  const submit = handleSubmit((plan) => {
    const moves = original && movesPickUp(changesTo(original, plan));
    if (moves && pickUp && customersDue(pickUp.reservations) > 0) setPlannedMove(plan);
    else saveAndLeave(plan);
  }, haptics.error);

  return {
    control,
    guard,
    exit,
    submitCount,
    saving,
    failure,
    submit: () => void submit(),
    /** Set while the seller is asked whether to move a slot that has reservations. */
    move: plannedMove && {
      plan: plannedMove,
      onConfirm: () => saveAndLeave(plannedMove),
      onClose: () => setPlannedMove(null),
    },
  };
}
