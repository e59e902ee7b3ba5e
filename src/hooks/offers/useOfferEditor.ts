import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import { startEditing } from '@/sync/offers/editing';
import type { Opening } from '@/sync/offers/opening';
import { movedStockIn } from '@/sync/offers/sendOffer';
import { type OfferForm, type OfferValues, stockAsTyped } from '@domain/offerForm';
import { offerFormSchema } from '@domain/schemas/offerForm';

import { useGoBack } from '../useGoBack';
import { useLeaveGuard } from '../useLeaveGuard';
import { useShop } from '../useShop';
import { useStoreAction } from '../useStoreAction';
import { type SaveProblem, saveProblemIn } from './saveProblem';
import { useAlbum } from './useAlbum';
import type { MovedStock } from './useStockChange';

export function useOfferEditor(opening: Opening) {
  const { t } = useTranslation();
  const shop = useShop();
  const store = useStoreAction();
  const navigation = useNavigation();
  const goBack = useGoBack('/offers');
  const [editing] = useState(() => startEditing(shop, opening.draft));
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState<SaveProblem | null>(null);
  const [moved, setMoved] = useState<MovedStock | null>(null);
  const guard = useLeaveGuard(useStore(shop.drafts.store, (drafts) => drafts.has(editing.draft().id)));

  const form = useForm<OfferForm, unknown, OfferValues>({
    defaultValues: opening.draft.form,
    resolver: (values, ...rest) =>
      zodResolver(offerFormSchema(editing.draft().base, values.unit))(values, ...rest),
  });
  const { control, handleSubmit, setValue, setFocus, subscribe } = form;
  const { submitCount } = useFormState({ control });
  const album = useAlbum(editing, opening, form);

  const keepDraft = useEffectEvent((values: OfferForm) => void store(editing.setForm({ ...values })));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keepDraft(values) }),
    [subscribe],
  );

  /** Leaves after a save or a delete, unless the seller did not wait for it. */
  function finish(text: string) {
    haptics.success();
    showToast({ text });
    guard.release();
    if (navigation.isFocused()) goBack();
  }

  const send = (values: OfferValues) =>
    editing.save(values).then(
      () => finish(t('offers.saved')),
      (error: unknown) => {
        haptics.error();
        const current = movedStockIn(error);
        if (current) setMoved({ current, wanted: { stock: values.stock ?? null, unit: values.unit } });
        else setProblem(saveProblemIn(error));
      },
    );

  async function save() {
    Keyboard.dismiss();
    setSaving(true);
    setProblem(null);
    setMoved(null);
    if (await album.prepared()) await handleSubmit(send, haptics.error)();
    setSaving(false);
  }

  return {
    control,
    album,
    guard,
    submitCount,
    saving,
    problem,
    moved,
    setFocus,
    finish,
    save: () => void save(),
    discard: () => void store(editing.discard()),
    dismissMoved: () => setMoved(null),

    settleStock({ current }: MovedStock, figure: keyof MovedStock) {
      void store(editing.acceptStock(current));
      if (figure === 'current') setValue('stock', stockAsTyped(current));
      void save();
    },

    saveAsNew() {
      void store(editing.turnIntoNewOffer());
      album.arrange(album.photos.flatMap(({ id }) => (editing.draft().addedPhotoIds.includes(id) ? id : [])));
      void save();
    },
  };
}

export type OfferEditorState = ReturnType<typeof useOfferEditor>;
