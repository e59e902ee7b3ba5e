import { useTranslation } from 'react-i18next';

import { fromThousandths } from '@domain/quantity';
import type { Offer } from '@domain/schemas/offer';

import { useFormat } from '../useFormat';

type Stocked = Pick<Offer, 'stockThousandths' | 'unit'>;

export function useStockWords() {
  const { t } = useTranslation();
  const format = useFormat();

  const figure = ({ stockThousandths, unit }: Stocked) =>
    stockThousandths === null
      ? t('offers.stock.unlimited')
      : format.quantity(fromThousandths(stockThousandths), unit);

  return {
    /** `11.65 kg`, `Unlimited` */
    figure,
    /** `11.65 kg in stock`, `Unlimited` */
    line: (offer: Stocked) =>
      offer.stockThousandths === null ? figure(offer) : t('offers.stock.left', { amount: figure(offer) }),
  };
}
