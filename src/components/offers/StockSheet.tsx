import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import { useStockChange } from '@/hooks/offers/useStockChange';
import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import type { Offer } from '@domain/schemas/offer';

import { StockChoice } from './StockChoice';
import { StockField } from './StockField';

interface StockSheetProps {
  offer: Offer;
  onClose: () => void;
}

export function StockSheet({ offer, onClose }: StockSheetProps) {
  const { t } = useTranslation();
  const { typed, setTyped, error, saving, problem, moved, save } = useStockChange(offer, () => {
    haptics.success();
    showToast({ text: t('offers.stock.saved') });
    onClose();
  });

  return (
    <Sheet title={moved ? t('offers.moved.title') : offer.name} onClose={onClose}>
      {problem && <Callout tone="error" message={t(`offers.problem.${problem}`)} />}
      {moved ? (
        <StockChoice
          moved={moved}
          saving={saving}
          onChoose={(figure) => (figure === 'wanted' ? save() : onClose())}
        />
      ) : (
        <>
          <StockField
            unit={offer.unit}
            value={typed}
            problem={error}
            onChangeText={setTyped}
            onSubmitEditing={save}
          />
          <ChipRow wrap label={t('offers.stock.shortcuts')}>
            <Chip label={t('offers.stock.none')} selected={typed === '0'} onPress={() => setTyped('0')} />
            <Chip label={t('offers.stock.unlimited')} selected={typed === ''} onPress={() => setTyped('')} />
          </ChipRow>
          <Button label={t('common.save')} busy={saving} onPress={save} />
        </>
      )}
    </Sheet>
  );
}
