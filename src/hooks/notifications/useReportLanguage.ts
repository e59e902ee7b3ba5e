import { useEffect } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { useShop, useShopView } from '@/hooks/useShop';
import { noteReportedLanguage, usePreferences } from '@/stores/preferences';
import { changeSetting } from '@/sync/changeSetting';

/**
 * The backend words its notices in `Seller.language`. A phone reports only its own changes of language,
 * so two phones of one seller never take turns to overwrite it.
 */
export function useReportLanguage() {
  const shop = useShop();
  const language = useLanguage();
  const sellerId = useShopView((view) => view.seller.id);
  const loaded = useShopView((view) => view.loaded);
  const reported = usePreferences(({ reportedLanguages }) => reportedLanguages[sellerId]);

  useEffect(() => {
    if (!loaded || language === reported) return;
    changeSetting(shop, 'language', language).then(
      () => noteReportedLanguage(sellerId, language),
      // Not noted, so the next start tries again.
      () => undefined,
    );
  }, [shop, sellerId, loaded, language, reported]);
}
