import type { FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShopNotLoaded } from '@/components/frame/ShopNotLoaded';
import { OfferFilters } from '@/components/offers/OfferFilters';
import { OfferRow } from '@/components/offers/OfferRow';
import { StockSheet } from '@/components/offers/StockSheet';
import { UnsavedDrafts } from '@/components/offers/UnsavedDrafts';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useOfferList } from '@/hooks/offers/useOfferList';
import { useShop, useShopView } from '@/hooks/useShop';
import type { Offer } from '@domain/schemas/offer';

export default function OffersScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const shop = useShop();
  const loaded = useShopView((view) => view.loaded);
  const list = useOfferList();
  const rows = useRef<FlashListRef<Offer>>(null);
  const [restocking, setRestocking] = useState<Offer | null>(null);

  const create = () => router.push('/offers/new');
  const open = ({ id }: { id: string }) => router.push(`/offers/${id}`);

  useEffect(
    () => rows.current?.scrollToOffset({ offset: 0, animated: false }),
    [list.query, list.filter, list.newest?.id],
  );

  const nothing = list.newest ? (
    <EmptyState
      icon={Search}
      title={t('offers.noMatch')}
      action={{ label: t('offers.showAll'), variant: 'tint', onPress: list.showAll }}
    />
  ) : (
    <EmptyState
      icon={ShoppingBasket}
      title={t('offers.empty.title')}
      message={t('offers.empty.message')}
      action={{ label: t('offers.empty.create'), icon: Plus, onPress: create }}
    />
  );

  return (
    <Screen
      list
      title={t('common.tabs.offers')}
      actions={list.newest && <Button compact icon={Plus} label={t('offers.new')} onPress={create} />}
      toolbar={list.newest && <OfferFilters list={list} />}
    >
      <List
        ref={rows}
        data={list.offers}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OfferRow offer={item} onOpen={open} onChangeStock={setRestocking} />}
        header={<UnsavedDrafts onOpen={open} />}
        empty={loaded ? nothing : <ShopNotLoaded />}
        onRefresh={shop.refresh}
      />
      {restocking && <StockSheet offer={restocking} onClose={() => setRestocking(null)} />}
    </Screen>
  );
}
