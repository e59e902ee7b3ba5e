import type { Paging } from '@domain/schemas/page';
import type { PickupSlot } from '@domain/schemas/slot';
import { slotStateAt } from '@domain/slots';

import { type DayRange, pager, withinDays } from '../db/paging';
import type { SlotRow } from '../db/tables';
import type { Scope, Write } from '../db/write';
import { notFound } from '../refusal';

export const toSlot = ({ revision, ...slot }: SlotRow, now: number): PickupSlot => ({
  ...slot,
  state: slotStateAt(slot, now),
});

export const slotsOf = ({ db, sellerId }: Scope) =>
  db.selectFrom('slots').selectAll().where('sellerId', '=', sellerId);

export async function requireSlot(scope: Scope, id: string): Promise<PickupSlot> {
  const row = await slotsOf(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('slot'));
  return toSlot(row, scope.now);
}

export async function listSlots(scope: Scope, query: DayRange & Paging) {
  const { narrow, toPage } = pager(['startsAt', 'id'], query);
  const inRange = slotsOf(scope).where((eb) => eb.and(withinDays('startsAt', query)));
  return toPage(await narrow(inRange).execute(), (row) => toSlot(row, scope.now));
}

export const changeBooked = ({ db, revision }: Write, id: string, places: 1 | -1) =>
  db
    .updateTable('slots')
    .set((eb) => ({ booked: eb('booked', '+', places), revision }))
    .where('id', '=', id)
    .execute();
