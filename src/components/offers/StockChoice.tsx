import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { MovedStock } from '@/hooks/offers/useStockChange';
import { useStockWords } from '@/hooks/offers/useStockWords';
import { toThousandths } from '@domain/quantity';

interface StockChoiceProps {
  moved: MovedStock;
  saving?: boolean;
  onChoose: (figure: keyof MovedStock) => void;
}

/** Shows both figures, and lets the seller say which one counts. */
export function StockChoice({ moved, saving, onChoose }: StockChoiceProps) {
  const { t } = useTranslation();
  const { figure } = useStockWords();
  const { stock, unit } = moved.wanted;
  const current = figure(moved.current);
  const wanted = figure({ unit, stockThousandths: stock && toThousandths(stock) });

  return (
    <>
      <Text tone="muted">{t('offers.moved.message')}</Text>
      <Group>
        <Row title={t('offers.moved.current')} right={<Text variant="subheading">{current}</Text>} />
        <Row title={t('offers.moved.wanted')} right={<Text variant="subheading">{wanted}</Text>} />
      </Group>
      <Button
        label={t('offers.moved.replace', { amount: wanted })}
        busy={saving}
        onPress={() => onChoose('wanted')}
      />
      <Button
        label={t('offers.moved.keep', { amount: current })}
        variant="tint"
        disabled={saving}
        onPress={() => onChoose('current')}
      />
    </>
  );
}
