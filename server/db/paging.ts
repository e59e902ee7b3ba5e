import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Paging } from '@domain/schemas/page';
import { addDays, type Day, zurichInstant } from '@domain/zurichTime';

import type { Tables } from './tables';
import { invalidField } from '../refusal';

const DEFAULT_PAGE_SIZE = 200;

/** Lists are sorted by instants, days and ids alone. */
const SORT_VALUE = /^[\w:.-]+$/;

function readCursor(cursor: string, length: number): string[] {
  const values = Buffer.from(cursor, 'base64url').toString().split(' ');
  if (values.length === length && values.every((value) => SORT_VALUE.test(value))) return values;
  throw invalidField('cursor', 'invalid', 'The cursor must be the `next` of an earlier page of this list.');
}

/** Pages by the last row's place in the order, so that rows added meanwhile shift nothing. */
export function pager<Column extends string>(
  sortBy: readonly Column[],
  { cursor, limit = DEFAULT_PAGE_SIZE, order = 'asc' }: Paging,
) {
  const columns = sortBy.map((column) => sql.ref(column));
  return {
    /** Narrows a query to this page and one row more, which tells whether another page follows. */
    narrow<Table extends keyof Tables, Row>(query: SelectQueryBuilder<Tables, Table, Row>) {
      const sorted = columns.reduce((rows, column) => rows.orderBy(column, order), query).limit(limit + 1);
      if (!cursor) return sorted;
      const last = readCursor(cursor, columns.length);
      return sorted.where(sql`(${sql.join(columns)})`, order === 'asc' ? '>' : '<', sql`(${sql.join(last)})`);
    },

    toPage<Row extends Record<Column, string>, Item>(rows: Row[], toItem: (row: Row) => Item) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      const place = last && sortBy.map((column) => last[column]).join(' ');
      return {
        items: rows.slice(0, limit).map((row) => toItem(row)),
        next: place ? Buffer.from(place).toString('base64url') : null,
      };
    },
  };
}

export interface DayRange {
  from?: Day;
  to?: Day;
}

/** The conditions under which an instant lies in a range of Zurich days, both ends included. */
export function withinDays(column: string, { from, to }: DayRange): Expression<SqlBool>[] {
  const instant = sql.ref(column);
  return [
    ...(from ? [sql<SqlBool>`${instant} >= ${zurichInstant(from, '00:00')}`] : []),
    ...(to ? [sql<SqlBool>`${instant} < ${zurichInstant(addDays(to, 1), '00:00')}`] : []),
  ];
}
