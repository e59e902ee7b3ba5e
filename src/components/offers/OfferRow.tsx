import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ToSyncBadge } from '@/components/reservations/ToSyncBadge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/spacing';
import { useStockWords } from '@/hooks/offers/useStockWords';
import { useCover, useUploads } from '@/hooks/offers/useUploads';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { Offer } from '@domain/schemas/offer';

import { AvailabilityBadge } from './AvailabilityBadge';
import { Thumbnail } from './Thumbnail';
import { UploadMark } from './UploadMark';

interface OfferRowProps {
  offer: Offer;
  onOpen: (offer: Offer) => void;
  onChangeStock: (offer: Offer) => void;
}

export function OfferRow({ offer, onOpen, onChangeStock }: OfferRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const stockWords = useStockWords();
  const uploads = useUploads(offer.id);
  const cover = useCover(offer);
  const { width, fontScale } = useWindowDimensions();
  const narrow = width / fontScale < size.narrow;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(offer)} style={styles.main}>
        <Thumbnail photo={cover} side={narrow ? size.tile : size.thumbnail} />
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={2}>
            {offer.name}
          </Text>
          <Text variant="subheading">{format.price(offer.priceRappen, offer.unit)}</Text>
          <View style={styles.facts}>
            <AvailabilityBadge offer={offer} />
            <Text variant="caption" tone="muted">
              {stockWords.line(offer)}
            </Text>
            <ToSyncBadge id={offer.id} />
          </View>
          {uploads.length > 0 && <UploadMark uploads={uploads} />}
        </View>
      </Touchable>
      <IconButton
        icon={PackagePlus}
        variant="tint"
        label={t('offers.stock.changeOf', { name: offer.name })}
        onPress={() => onChangeStock(offer)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ space, radius }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: space.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.xs,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: space.xxs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xxs,
    paddingTop: space.xxs,
  },
}));
