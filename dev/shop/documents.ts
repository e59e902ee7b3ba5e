import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { totalRappen } from '@domain/money';
import type { SellerDocument } from '@domain/schemas/document';
import { addDays, formatDay, weekdayOf, zurichDay, zurichInstant, type Day } from '@domain/zurichTime';

import type { DocumentLine } from '../marketplace/documentPdf';
import type { Shop } from '../marketplace/shop';

const MONTHS = 14;
const SATURDAY = 6;

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

/** An amount in whole coins that differs from day to day, and is the same on every run. */
const takings = (day: Day, least: number) => least + (((Date.parse(day) / 1e5) * 31) % 7919) * 5;

function statementLines(periodStart: Day, periodEnd: Day): DocumentLine[] {
  const markets = range(31)
    .map((days) => addDays(periodStart, days))
    .filter((day) => day <= periodEnd && weekdayOf(day) === SATURDAY)
    .map((day) => ({ label: `Paid online, market of ${formatDay(day)}`, rappen: takings(day, 55_000) }));
  const sales = [...markets, { label: 'Paid online, farm shop', rappen: takings(periodEnd, 30_000) }];
  const fees = totalRappen([{ unitPriceRappen: sumBy(sales, 'rappen'), quantity: 0.015 }]);
  return [...sales, { label: 'Card fees, 1.5 %', rappen: -fees }];
}

/** A statement for each past month, with an invoice or a credit note now and then. */
export async function issueDocuments(shop: Shop, now: number) {
  // A month's papers come out two days after its end.
  let periodStart = firstOfMonth(addDays(zurichDay(now), -2));

  for (const age of range(MONTHS)) {
    const periodEnd = addDays(periodStart, -1);
    periodStart = firstOfMonth(periodEnd);
    const period = { periodStart, periodEnd, issuedAt: zurichInstant(addDays(periodEnd, 2), '08:00') };
    const issue = (type: SellerDocument['type'], lines: DocumentLine[]) =>
      shop.addDocument({ ...period, type, lines, amountRappen: sumBy(lines, 'rappen') });

    await issue('statement', statementLines(periodStart, periodEnd));
    if (age % 6 === 0)
      await issue('credit_note', [{ label: 'Returned crates, 3 at CHF 7.60', rappen: 2280 }]);
    if (age % 4 === 1) {
      await issue('invoice', [
        { label: 'Paper bags, 200', rappen: 3600 },
        { label: 'Name labels, 1 roll', rappen: 1200 },
      ]);
    }
  }
}
