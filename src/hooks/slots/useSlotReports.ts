import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { packingListHtml } from '@/reports/packingList';
import { takingsCsv } from '@/reports/takingsCsv';
import { haptics } from '@/services/haptics';
import { printPage, sharePage } from '@/services/printPage';
import { shareFile } from '@/services/shareFile';
import { showToast } from '@/stores/toasts';
import type { PickUp } from '@domain/pickUp';
import { zurichDay, zurichTime } from '@domain/zurichTime';

/** The packing list and the takings, made on the phone so that they need no connection. */
export function useSlotReports(pickUp: PickUp) {
  const { t } = useTranslation();
  const wording = { t, format: useFormat(), language: useLanguage() };
  const [busy, setBusy] = useState(false);
  const { startsAt } = pickUp.slot;
  const dated = (name: string) => `${name}-${zurichDay(startsAt)}-${zurichTime(startsAt).replace(':', '')}`;

  const attempt = (failure: string, send: () => Promise<void>) => async () => {
    setBusy(true);
    await send().catch(() => {
      haptics.error();
      showToast({ tone: 'error', text: failure });
    });
    setBusy(false);
  };

  return {
    busy,
    printPackingList: attempt(t('slots.printFailed'), () => printPage(packingListHtml(pickUp, wording))),
    sharePackingList: attempt(t('slots.shareFailed'), () =>
      sharePage(dated(t('slots.packing.fileName')), packingListHtml(pickUp, wording)),
    ),
    exportTakings: attempt(t('slots.shareFailed'), () =>
      shareFile({
        name: `${dated(t('slots.takings.fileName'))}.csv`,
        mimeType: 'text/csv',
        content: takingsCsv(pickUp, wording),
      }),
    ),
  };
}
