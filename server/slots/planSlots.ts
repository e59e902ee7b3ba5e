import { randomUUID } from 'node:crypto';

import type { NewSlots, PickupSlot, SlotEdit } from '@domain/schemas/slot';
import { endsAfterStart, hasEnded, overlaps, type SlotTimes, weeklyTimes } from '@domain/slots';

import { requireSlot, slotsOf, toSlot } from './slots';
import type { SlotRow } from '../db/tables';
import type { Write } from '../db/write';
import { invalidField, Refusal } from '../refusal';

async function refuseOverlap(write: Write, slot: SlotTimes & { id: string }) {
  const others = await slotsOf(write)
    .where('id', '!=', slot.id)
    .where('startsAt', '<=', slot.endsAt)
    .where('endsAt', '>=', slot.startsAt)
    .orderBy('startsAt')
    .execute();
  const inTheWay = others.find((other) => overlaps(slot, other));
  if (inTheWay)
    throw new Refusal('overlap', 'Another slot is in the way.', { record: toSlot(inTheWay, write.now) });
}

export async function createSlots(write: Write, { repeatWeeks = 1, note = '', ...first }: NewSlots) {
  const { db, sellerId, revision, now } = write;
  if (hasEnded(first, now)) throw invalidField('endsAt', 'in_the_past', 'A new slot must end in the future.');

  const weeks = weeklyTimes(first, repeatWeeks);
  if (weeks.some((week) => weeks.some((other) => other !== week && overlaps(week, other)))) {
    throw invalidField('endsAt', 'too_large', 'A weekly slot cannot last longer than a week.');
  }

  const seriesId = repeatWeeks > 1 ? randomUUID() : null;
  const shared = { ...first, note, sellerId, revision, seriesId, booked: 0, state: 'open' } as const;
  const rows = weeks.map((times): SlotRow => ({ id: randomUUID(), ...shared, ...times }));
  for (const row of rows) await refuseOverlap(write, row);
  await db.insertInto('slots').values(rows).execute();
  return { items: rows.map((row) => toSlot(row, now)) };
}

/** A field that the edit leaves out keeps its value. */
export async function editSlot(write: Write, id: string, edit: SlotEdit): Promise<PickupSlot> {
  const { db, revision, now } = write;
  const record = await requireSlot(write, id);
  const edited = { ...record, ...edit, revision };

  if (!endsAfterStart(edited)) throw invalidField('endsAt', 'invalid', 'A slot must end after it starts.');
  if (edit.state === 'open' && hasEnded(edited, now)) {
    throw new Refusal('slot_ended', 'A slot that is over cannot be opened.', { record });
  }
  if (edited.capacity < record.booked) {
    throw new Refusal('below_booked', 'The slot has more reservations than that capacity.', { record });
  }
  if (edit.startsAt ?? edit.endsAt) await refuseOverlap(write, edited);

  await db
    .updateTable('slots')
    .set({ ...edit, state: edited.state, revision })
    .where('id', '=', id)
    .execute();
  if (edited.startsAt !== record.startsAt) {
    // The move can bring them into the working set of a phone that does not hold them.
    await db
      .updateTable('reservations')
      .set({ slotStartsAt: edited.startsAt, revision })
      .where('slotId', '=', id)
      .execute();
  }
  return toSlot(edited, now);
}

/** With `following`, the later slots of its series go too, all or none. */
export async function deleteSlot(write: Write, id: string, following: boolean) {
  const { db, sellerId, revision, now } = write;
  const { seriesId, startsAt } = await requireSlot(write, id);
  const chosen =
    following && seriesId
      ? slotsOf(write).where('seriesId', '=', seriesId).where('startsAt', '>=', startsAt)
      : slotsOf(write).where('id', '=', id);

  const reserved = await chosen
    .where((eb) =>
      eb.exists(eb.selectFrom('reservations').select('slotId').whereRef('slotId', '=', 'slots.id')),
    )
    .orderBy('startsAt')
    .executeTakeFirst();
  if (reserved) {
    throw new Refusal('slot_reserved', 'A slot with reservations can only be closed.', {
      record: toSlot(reserved, now),
    });
  }

  const deleted = await db
    .deleteFrom('slots')
    .where('id', 'in', chosen.clearSelect().select('id'))
    .returning('id')
    .execute();
  await db
    .insertInto('deletedSlots')
    .values(deleted.map((slot) => ({ ...slot, sellerId, revision })))
    .execute();
}
