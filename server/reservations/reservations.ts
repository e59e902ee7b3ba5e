import { sql, type SqlBool } from 'kysely';

import { looksLikeQrToken, readReservationCode } from '@domain/reservationCode';
import { scanVerdict } from '@domain/scanVerdict';
import type { Paging } from '@domain/schemas/page';
import type { Reservation, ReservationFilter, ScanResult } from '@domain/schemas/reservation';
import { searchWords } from '@domain/search';

import { pager, withinDays } from '../db/paging';
import type { Database, ReservationRow } from '../db/tables';
import type { Scope } from '../db/write';
import { notFound } from '../refusal';

export function toReservation({
  revision,
  slotStartsAt,
  placedAt,
  searchKey,
  ...row
}: ReservationRow): Reservation {
  return { ...row, items: JSON.parse(row.items), history: JSON.parse(row.history) };
}

/** Looks among the reservations of all sellers. */
async function findBy(db: Database, key: 'id' | 'code' | 'qrToken', value: string) {
  const row = await db.selectFrom('reservations').selectAll().where(key, '=', value).executeTakeFirst();
  return row && toReservation(row);
}

function findByCode(db: Database, codeText: string) {
  const code = readReservationCode(codeText);
  return code ? findBy(db, 'code', code) : undefined;
}

export async function requireAnyReservation(db: Database, id: string): Promise<Reservation> {
  const reservation = await findBy(db, 'id', id);
  if (!reservation) throw notFound('reservation');
  return reservation;
}

export async function requireReservation({ db, sellerId }: Scope, id: string): Promise<Reservation> {
  const reservation = await requireAnyReservation(db, id);
  if (reservation.sellerId !== sellerId) throw notFound('reservation');
  return reservation;
}

const containsWord = (word: string) =>
  sql<SqlBool>`"searchKey" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** If `searchText` is one of the seller's codes, a unique-index lookup replaces the substring scan. */
async function buildSearchConditions({ db, sellerId }: Scope, searchText: string) {
  const reservation = await findByCode(db, searchText);
  return reservation?.sellerId === sellerId
    ? [sql<SqlBool>`id = ${reservation.id}`]
    : searchWords(searchText).map(containsWord);
}

export async function listReservations(scope: Scope, query: ReservationFilter & Paging) {
  const { db, sellerId } = scope;
  const { status, slotId, date, q = '' } = query;
  const searchConditions = await buildSearchConditions(scope, q);
  const { narrow, toPage } = pager(['slotStartsAt', 'placedAt', 'id'], query);
  const matchingIds = db
    .selectFrom('reservations')
    .select('id')
    .where((eb) =>
      eb.and([
        eb.and({ sellerId, status, slotId }),
        ...withinDays('slotStartsAt', query),
        ...withinDays('slotStartsAt', { from: date, to: date }),
        ...searchConditions,
      ]),
    );
  // Selecting only `id` in the subquery allows an index-only scan.
  const rows = db.selectFrom('reservations').selectAll().where('id', 'in', narrow(matchingIds));
  return toPage(await narrow(rows).execute(), toReservation);
}

interface Scanned {
  token?: string;
  code?: string;
}

function findScanned(db: Database, scanned: Scanned) {
  const token = scanned.token?.trim();
  if (token) return looksLikeQrToken(token) ? findBy(db, 'qrToken', token) : undefined;
  return findByCode(db, scanned.code ?? '');
}

export async function scan({ db, sellerId }: Scope, scanned: Scanned): Promise<ScanResult> {
  const found = await findScanned(db, scanned);
  return { verdict: scanVerdict(found, sellerId), reservation: found?.sellerId === sellerId ? found : null };
}
