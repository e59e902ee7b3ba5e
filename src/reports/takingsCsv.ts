import Papa from 'papaparse';

import { plainFrancs } from '@domain/money';
import { formatPhone } from '@domain/phone';
import type { PickUp } from '@domain/pickUp';
import { TAKINGS_KINDS, takingsKindOf, takingsOf } from '@domain/takings';
import { formatDay, zurichDay } from '@domain/zurichTime';

import type { Wording } from './wording';

const TEXT_COLUMNS = ['date', 'code', 'customer', 'phone', 'items', 'status', 'payment'] as const;

const FORMULA = /^\s*[=+\-@]|^[\t\r]/;
/** Excel would drop a leading zero, and read the code 2345E678 as a number and 2MAR2345 as a date. */
const NUMBER_OR_DATE = /^\d[\d.,:/-]*(?:(?:e|[a-z]{3})\d+)?$/i;

const asText = (text: string) => (NUMBER_OR_DATE.test(text) ? `'${text}` : text);

/** For Swiss Excel: a byte order mark, semicolons and decimal points. Each kind of takings is a column to add up. */
export function takingsCsv({ slot, reservations }: PickUp, { t, format }: Wording): string {
  const takings = takingsOf(reservations);
  const header = [
    ...TEXT_COLUMNS.map((column) => t(`slots.column.${column}`)),
    ...TAKINGS_KINDS.map((kind) => `${t(`slots.takings.${kind}`)} (CHF)`),
  ];
  const sales = reservations
    .filter(takingsKindOf)
    .map((sale) => [
      formatDay(zurichDay(slot.startsAt)),
      ...[sale.code, sale.customerName, formatPhone(sale.customerPhone)].map(asText),
      sale.items.map(format.item).join(', '),
      t(`format.status.${sale.status}`),
      t(`format.payment.${sale.paymentState}`),
      ...TAKINGS_KINDS.map((kind) => (kind === takingsKindOf(sale) ? plainFrancs(sale.totalRappen) : '')),
    ]);
  const totals = [
    ...TEXT_COLUMNS.map((_, index) => (index === 0 ? t('slots.takings.total') : '')),
    ...TAKINGS_KINDS.map((kind) => plainFrancs(takings[kind].rappen)),
  ];

  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([header, ...sales, totals], { delimiter: ';', escapeFormulae: FORMULA })
  );
}
