import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop, useShopView } from '@/hooks/useShop';
import { useStoreAction } from '@/hooks/useStoreAction';
import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import { changeSetting } from '@/sync/changeSetting';
import { LIMITS } from '@domain/limits';
import { sellerSchema } from '@domain/schemas/seller';

/** What was typed outlasts the sheet, so a stray tap beside it loses nothing. */
export function useLocationForm(onSaved: () => void) {
  const { t } = useTranslation();
  const shop = useShop();
  const store = useStoreAction();
  const saved = useShopView((view) => view.seller.defaultLocation);
  const [typed, setTyped] = useState<string>();
  const [problem, setProblem] = useState<'tooLong' | 'unreadable'>();
  const text = typed ?? saved;

  async function save() {
    const { data, error } = sellerSchema.shape.defaultLocation.safeParse(text);
    if (error) return setProblem(error.issues[0]?.code === 'too_big' ? 'tooLong' : 'unreadable');
    if ((await store(changeSetting(shop, 'defaultLocation', data))) === null) return;
    haptics.success();
    showToast({ text: t('settings.location.saved') });
    setTyped(undefined);
    onSaved();
  }

  return {
    text,
    error: problem && t(`settings.location.${problem}`, { max: LIMITS.location }),
    save: () => void save(),
    change(next: string) {
      setTyped(next);
      setProblem(undefined);
    },
  };
}
