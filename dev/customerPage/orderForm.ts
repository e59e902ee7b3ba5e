import { html } from 'hono/html';

import { LIMITS } from '@domain/limits';
import { formatChf } from '@domain/money';
import { fromThousandths, isSoldWhole } from '@domain/quantity';
import type { Offer } from '@domain/schemas/offer';

import { describeSlot, wordsFor, type Visit } from './visit';
import { customer } from '../marketplace/customers';

const QUANTITY = 'quantity:';

/** The body of `POST /operator/reservations` that a sent form means. The server judges it. */
export function readOrder(typed: Record<string, string>) {
  const { slotId, customerName, customerPhone, paymentState } = typed;
  const items = Object.entries(typed)
    .filter(([field, value]) => field.startsWith(QUANTITY) && Number(value) !== 0)
    .map(([field, value]) => ({ offerId: field.slice(QUANTITY.length), quantity: Number(value) }));
  return { slotId, customerName, customerPhone, paymentState, items };
}

function offerRow(
  { id, name, photos: [cover], priceRappen, unit, stockThousandths }: Offer,
  { language, typed }: Visit,
) {
  const words = wordsFor(language);
  const left = stockThousandths === null ? null : fromThousandths(stockThousandths);
  return html`<li class="offer">
    ${cover ? html`<img src="${cover.thumbnailUrl}" alt="" />` : html`<span class="no-photo"></span>`}
    <div>
      <h3>${name}</h3>
      <p>${formatChf(priceRappen, language)} / ${words.format.unit[unit]}</p>
      ${left !== null && html`<p class="hint">${words.left} ${left}</p>`}
    </div>
    <input
      type="number"
      name="${QUANTITY + id}"
      value="${typed?.[QUANTITY + id]}"
      aria-label="${words.quantityOf}, ${name}"
      placeholder="0"
      min="0"
      max="${left ?? LIMITS.stock}"
      step="${isSoldWhole(unit) ? 1 : 'any'}"
    />
  </li>`;
}

export function orderForm(visit: Visit) {
  const { language, offers, slots, reservations } = visit;
  const words = wordsFor(language);
  if (offers.length === 0 || slots.length === 0) return html`<p class="card hint">${words.shopShut}</p>`;

  const typed: Record<string, string> = { ...customer(reservations.length), ...visit.typed };
  const select = (name: string, options: string[][]) =>
    html`<select name="${name}">
      ${options.map(([value, label]) => html`<option value="${value}" ${value === typed[name] && 'selected'}>${label}</option>`)}
    </select>`;

  return html`<form class="card" method="post">
    <ul class="pairs">
      ${offers.map((offer) => offerRow(offer, visit))}
    </ul>
    <div class="pairs">
      <label
        >${words.name}<input
          name="customerName"
          value="${typed.customerName}"
          maxlength="${LIMITS.customerName}"
          required
      /></label>
      <label
        >${words.phone}<input
          name="customerPhone"
          type="tel"
          value="${typed.customerPhone}"
          maxlength="${LIMITS.customerPhone}"
      /></label>
      <label
        >${words.slot}${select(
          'slotId',
          slots.map((slot) => [slot.id, describeSlot(slot, language)]),
        )}</label
      >
      <label>${words.payment}${select('paymentState', Object.entries(words.format.payment).reverse())}</label>
    </div>
    <button class="primary">${words.reserve}</button>
  </form>`;
}
