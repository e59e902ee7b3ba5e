import deburr from 'lodash/deburr';

import { plainFrancs } from './money';
import type { SellerDocument } from './schemas/document';
import { addDays, type Day, formatDay } from './zurichTime';

type Period = Pick<SellerDocument, 'periodStart' | 'periodEnd'>;

/** The documents whose periods begin and end in the same months. */
export interface DocumentGroup extends Period {
  key: string;
  documents: SellerDocument[];
}

const TYPE_ORDER: SellerDocument['type'][] = ['statement', 'invoice', 'credit_note'];

const yearOf = (day: Day) => day.slice(0, 4);
const monthOf = (day: Day) => day.slice(0, 7);
const monthsOf = ({ periodStart, periodEnd }: Period) => `${monthOf(periodEnd)}/${monthOf(periodStart)}`;
/** A period across New Year belongs to both years. */
const yearsOf = ({ periodStart, periodEnd }: Period) => [yearOf(periodStart), yearOf(periodEnd)];

/** Latest first. */
export const documentYears = (documents: readonly Period[]) =>
  [...new Set(documents.flatMap(yearsOf))].sort().reverse();

/** One year's documents, latest period first. */
export function groupByPeriod(documents: readonly SellerDocument[], year: string): DocumentGroup[] {
  const inOrder = documents
    .filter((document) => yearsOf(document).includes(year))
    .sort(
      (one, other) =>
        Date.parse(other.periodEnd) - Date.parse(one.periodEnd) ||
        TYPE_ORDER.indexOf(one.type) - TYPE_ORDER.indexOf(other.type) ||
        Date.parse(other.issuedAt) - Date.parse(one.issuedAt),
    );
  const groups = new Map<string, DocumentGroup>();
  for (const document of inOrder) {
    const { periodStart, periodEnd } = document;
    const key = monthsOf(document);
    groups.set(key, {
      key,
      periodStart,
      periodEnd,
      documents: [...(groups.get(key)?.documents ?? []), document],
    });
  }
  return [...groups.values()];
}

/** `01.–28.02.` or `01.01.–31.03.`, with years only where they differ. */
export function formatPeriod({ periodStart, periodEnd }: Period) {
  const [start, end] = [formatDay(periodStart), formatDay(periodEnd)];
  if (yearOf(periodStart) !== yearOf(periodEnd)) return `${start}–${end}`;
  if (start === end) return end.slice(0, 6);
  return `${start.slice(0, monthOf(periodStart) === monthOf(periodEnd) ? 3 : 6)}–${end.slice(0, 6)}`;
}

const isWholeMonth = ({ periodStart, periodEnd }: Period) =>
  periodStart === `${monthOf(periodEnd)}-01` && addDays(periodEnd, 1).endsWith('-01');

const plainWords = (text: string) =>
  deburr(text)
    .match(/[a-z\d]+/gi)
    ?.join('-');

/** `2027-02_Statement_Hof-Sonnhalde_CHF4218.35.pdf`: it sorts by period, and suits any file system or mailer. */
export function documentFileName(document: SellerDocument, names: { type: string; shop: string }) {
  const { periodStart, periodEnd, amountRappen } = document;
  const period = isWholeMonth(document) ? monthOf(periodStart) : `${periodStart}_${periodEnd}`;
  const parts = [period, plainWords(names.type), plainWords(names.shop), `CHF${plainFrancs(amountRappen)}`];
  return `${parts.filter(Boolean).join('_')}.pdf`;
}

/** Readers accept a PDF whose header comes within this many bytes. */
const PDF_HEADER_WITHIN = 1024;

export const isPdf = (bytes: Uint8Array) =>
  new TextDecoder().decode(bytes.subarray(0, PDF_HEADER_WITHIN)).includes('%PDF-');
