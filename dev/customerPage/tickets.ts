import { html } from 'hono/html';
import QRCode from 'qrcode';

import { formatChf } from '@domain/money';
import type { Reservation } from '@domain/schemas/reservation';
import { leadsTo } from '@domain/statusTable';

import type { Code } from './shopWindow';
import { describeSlot, wordsFor, type Visit } from './visit';

function particulars(
  { id, customerName, slotId, status, totalRappen }: Reservation,
  { language, allSlots }: Visit,
) {
  const words = wordsFor(language);
  const slot = allSlots.find((known) => known.id === slotId);
  return html`<p>${customerName} · ${formatChf(totalRappen, language)}</p>
    ${slot && html`<p class="hint">${describeSlot(slot, language)}</p>`}
    ${leadsTo(status, 'cancelled') && html`<form method="post"><button class="danger" name="cancel" value="${id}">${words.cancel}</button></form>`}`;
}

async function ticket(held: Code | Reservation, visit: Visit) {
  const words = wordsFor(visit.language);
  return html`<img
      class="qr"
      src="${await QRCode.toDataURL(held.qrToken, { scale: 6, margin: 3 })}"
      alt="${words.qrCode}"
    />
    <code>${held.code}</code>
    <button data-copied="${words.copied}" aria-live="polite">${words.copy}</button>
    ${'id' in held && particulars(held, visit)}`;
}

export function myTickets(visit: Visit) {
  const words = wordsFor(visit.language);
  const mine = visit.mine.flatMap((id) => visit.reservations.filter((reservation) => reservation.id === id));
  if (mine.length === 0) return html`<p class="card hint">${words.noneYet}</p>`;

  return mine.map(
    (reservation) =>
      html`<article class="card ticket" aria-label="${reservation.code}">
        <h3 class="badge">${words.format.status[reservation.status]}</h3>
        ${ticket(reservation, visit)}
      </article>`,
  );
}

export function sampleTickets(visit: Visit) {
  const words = wordsFor(visit.language);
  return visit.samples.map(
    ({ verdict, sample }) =>
      html`<article class="card ticket" aria-label="${words.verdict[verdict]}">
        <h3 class="badge ${verdict !== 'valid' && 'danger'}">${words.verdict[verdict]}</h3>
        ${sample ? ticket(sample, visit) : html`<p class="hint">${words.noSample}</p>`}
      </article>`,
  );
}
