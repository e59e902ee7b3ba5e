import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShopNotLoaded } from '@/components/frame/ShopNotLoaded';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { useShop, useShopView } from '@/hooks/useShop';
import { type EditorSource, openingOf } from '@/sync/offers/opening';

import { OfferEditor } from './OfferEditor';

function Opened(source: EditorSource) {
  const { t } = useTranslation();
  const shop = useShop();
  const goBack = useGoBack('/offers');
  // Decided once, so that what was typed outlives an offer deleted on another phone.
  const [opening] = useState(() => openingOf(shop, source, (name) => t('offers.copyName', { name })));
  if (opening) return <OfferEditor opening={opening} />;

  return (
    <Screen title={t('offers.edit')} back="/offers">
      <EmptyState
        icon={ShoppingBasket}
        title={t('offers.missing.title')}
        message={t('offers.missing.message')}
        action={{ label: t('offers.showAll'), onPress: goBack }}
      />
    </Screen>
  );
}

/** Opens the editor once the shop's offers are known. */
export function OfferEditorGate(source: EditorSource) {
  const { t } = useTranslation();
  const loaded = useShopView((view) => view.loaded);
  if (loaded) return <Opened key={source.id ?? source.copyOf} {...source} />;

  return (
    <Screen title={t(source.id ? 'offers.edit' : 'offers.new')} back="/offers">
      <ShopNotLoaded />
    </Screen>
  );
}
