import { LIMITS } from './limits';
import { STATUSES, type Status } from './statusTable';
import { toIso, type Day } from './zurichTime';

export interface ListFilter {
  status: Status | undefined;
  date: Day | undefined;
  q: string;
}

const DAY = /^2\d{3}-\d\d-\d\d$/;

/** `Date` turns 30 February into a day in March, which the way back shows. */
const isDay = (text: string) =>
  DAY.test(text) && !Number.isNaN(Date.parse(text)) && toIso(text).startsWith(text);

/** The filter that a link asks for, less any value that makes no sense. */
export function readListFilter({ status, date, q }: Record<string, unknown>): ListFilter {
  return {
    status: STATUSES.find((known) => known === status),
    date: typeof date === 'string' && isDay(date) ? date : undefined,
    q: typeof q === 'string' ? q.slice(0, LIMITS.search) : '',
  };
}

export const inStatus = <Row extends { status: Status }>(
  rows: readonly Row[],
  wanted: ListFilter['status'],
) => (wanted ? rows.filter(({ status }) => status === wanted) : rows);
