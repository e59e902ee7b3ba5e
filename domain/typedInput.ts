import { LIMITS } from './limits';
import type { WallTime } from './zurichTime';

/** What a seller typed means a value, or has a problem that the form can name. */
export type Reading<Value, Problem> = { ok: true; value: Value } | { ok: false; problem: Problem };

export type PriceProblem = 'empty' | 'not_a_number' | 'too_small' | 'too_large' | 'too_many_decimals';
export type CountProblem = 'empty' | 'not_a_number' | 'too_small' | 'too_large' | 'not_whole';
type TimeProblem = 'empty' | 'not_a_time' | 'no_such_time';

const means = <Value>(value: Value) => ({ ok: true, value }) as const;
const refuse = <Problem extends string>(problem: Problem) => ({ ok: false, problem }) as const;

const tidy = (typed: string) =>
  typed
    .replace(/[’‘`´]/g, "'")
    .normalize('NFKC')
    .replace(/[–—−]/g, '-')
    .toLowerCase()
    .trim();

/** `1'250` and `1 250`, but not `4 50`. */
const withoutThousandsMarks = (text: string) => text.replace(/(\d)[' ](?=\d{3}(\D|$))/g, '$1');

const FRANCS = '(?:chf|s?frs?|franken|francs?|franchi)\\.?';
const FRANCS_AROUND = new RegExp(`^${FRANCS}\\s*|\\s*${FRANCS}$`);
const FRANCS_BETWEEN = new RegExp(`(\\d)\\s*${FRANCS}\\s*(\\d\\d)$`);
const RAPPEN_ONLY = /^(\d+)\s*(?:rp|rappen|cts?|centimes?|centesimi)\.?$/;
/** With both marks present, as in `1.250,00`, the last is the decimal one. */
const BOTH_MARKS = /^(\d{1,3})([.,])(\d{3})(?!\2)(?=[.,])/;

function priceWithinLimits(rappen: number): Reading<number, PriceProblem> {
  if (rappen <= 0) return refuse('too_small');
  return rappen > LIMITS.priceRappen ? refuse('too_large') : means(rappen);
}

/** A price in rappen, from `4.50`, `4,50`, `4.–`, `-.50`, `Fr. 4.50`, `4 fr. 50` or `1’250.00`. */
export function readPrice(typed: string): Reading<number, PriceProblem> {
  const text = withoutThousandsMarks(tidy(typed))
    .replace(FRANCS_BETWEEN, '$1.$2')
    .replace(FRANCS_AROUND, '')
    .replace(BOTH_MARKS, '$1$3');
  if (text === '') return refuse('empty');
  if (/^-\d/.test(text)) return refuse('too_small');

  const [, rappenOnly] = RAPPEN_ONLY.exec(text) ?? [];
  if (rappenOnly) return priceWithinLimits(Number(rappenOnly));

  const [, francs = '', rappen = ''] = /^(?:(\d+)|-*)(?:[.,](\d+)|[.,]?-*)$/.exec(text) ?? [];
  if (francs === '' && rappen === '') return refuse('not_a_number');
  // 1,250 could be CHF 1.25 or CHF 1’250.
  if (rappen.length > 2) return refuse('too_many_decimals');
  return priceWithinLimits(Number(francs) * 100 + Number(rappen.padEnd(2, '0')));
}

export function readCount(typed: string, range: { min: number; max: number }): Reading<number, CountProblem> {
  const text = withoutThousandsMarks(tidy(typed)).replace(/(\d)[.,]0{0,2}$/, '$1');
  if (text === '') return refuse('empty');
  if (/^\d*[.,]\d+$/.test(text)) return refuse('not_whole');
  if (!/^-?\d+$/.test(text)) return refuse('not_a_number');

  const count = Number(text);
  if (text.startsWith('-') || count < range.min) return refuse('too_small');
  return count > range.max ? refuse('too_large') : means(count);
}

/** A blank field means unlimited, which is null. */
export const readStock = (typed: string): Reading<number | null, CountProblem> =>
  tidy(typed) === '' ? means(null) : readCount(typed, { min: 0, max: LIMITS.stock });

/** A time of day, from `9`, `930`, `9:30`, `09.30`, `14h30` or `14 Uhr`. */
export function readTime(typed: string): Reading<WallTime, TimeProblem> {
  const text = tidy(typed);
  if (text === '') return refuse('empty');

  const [, hours, minutes = '00'] = /^(\d{1,2})(?:\s*[:.,h]?\s*(\d\d))?\s*(?:h|uhr)?$/.exec(text) ?? [];
  if (!hours) return refuse('not_a_time');
  if (Number(hours) > 23 || Number(minutes) > 59) return refuse('no_such_time');
  return means(`${hours.padStart(2, '0')}:${minutes}`);
}
