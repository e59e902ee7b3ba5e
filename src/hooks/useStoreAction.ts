import { useTranslation } from 'react-i18next';

import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';

/** Wraps a queued action, such as `shop.move(…)`. If the phone cannot store it, the seller is told and it gives null. */
export function useStoreAction() {
  const { t } = useTranslation();
  return <Result>(action: Promise<Result>) =>
    action.catch(() => {
      haptics.error();
      showToast({ text: t('sync.notStored'), tone: 'error' });
      return null;
    });
}
