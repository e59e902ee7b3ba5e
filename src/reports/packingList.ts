import escape from 'lodash/escape';

import { packingTotals } from '@domain/packing';
import { formatPhone } from '@domain/phone';
import { stillOpen, type PickUp } from '@domain/pickUp';
import type { Reservation } from '@domain/schemas/reservation';

import type { Wording } from './wording';

/** Black on white, for any printer. */
const STYLE = `
  @page { size: A4; margin: 15mm }
  body { font: 11pt/1.4 system-ui, sans-serif }
  h1 { margin: 0; font-size: 20pt }
  h2 { margin: 16pt 0 4pt; font-size: 13pt; break-after: avoid }
  p { margin: 0 }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid; border-top: 0.5pt solid gray }
  td { padding: 5pt 4pt; vertical-align: top; overflow-wrap: anywhere }
  td:last-child { text-align: right; white-space: nowrap }
  .box { width: 12pt; height: 12pt; border: 1pt solid; line-height: 12pt; text-align: center }`;

const lines = (...texts: string[]) => texts.filter(Boolean).map(escape).join('<br>');
const bold = (text: string) => `<strong>${escape(text)}</strong>`;
const row = (...cells: string[]) => `<tr><td>${cells.join('</td><td>')}</td></tr>`;
const section = (title: string, rows: string[]) =>
  rows.length > 0 ? `<h2>${escape(title)}</h2><table>${rows.join('\n')}</table>` : '';

function customerRow(reservation: Reservation, { t, format }: Wording) {
  const { status, customerName, customerPhone, code, items, totalRappen, paymentState } = reservation;
  return row(
    `<div class="box">${status === 'ready' ? '✓' : ''}</div>`,
    `${bold(customerName)}<br>${lines(`${code} · ${t(`format.status.${status}`)}`, formatPhone(customerPhone))}`,
    lines(...items.map(format.item)),
    `${bold(format.money(totalRappen))}<br>${lines(t(`format.payment.${paymentState}`))}`,
  );
}

/** What is still to prepare, then everyone who is due to come. Those whose bag is ready are ticked. */
export function packingListHtml({ slot, reservations }: PickUp, wording: Wording): string {
  const { t, format, language } = wording;
  const title = t('slots.packing.title');
  const totals = packingTotals(reservations, language).map(({ nameSnapshot, quantity, unit }) =>
    row(lines(nameSnapshot), bold(format.quantity(quantity, unit))),
  );
  const customers = stillOpen(reservations).map((reservation) => customerRow(reservation, wording));

  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(`${title} ${format.slot(slot)}`)}</title>
<style>${STYLE}</style>
</head>
<body>
<h1>${escape(title)}</h1>
<p>${lines(format.slot(slot), slot.locationLabel, slot.note)}</p>
${section(t('slots.packing.totals'), totals)}
${section(t('slots.packing.byCustomer'), customers)}
</body>
</html>`;
}
