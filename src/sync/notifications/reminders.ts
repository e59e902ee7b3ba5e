import { shallow } from 'zustand/vanilla/shallow';

import type { PushChannel, ReminderContent } from '@/services/push/pushChannel';
import type { PickupSlot } from '@domain/schemas/slot';

import type { ById } from '../cache/workingSet';
import { createLane } from '../lane';
import { slotsByStart } from '../lookups';

const LEAD_MS = 30 * 60_000;
/** iOS keeps no more. Later slots get theirs as the earlier ones pass. */
const MOST_REMINDERS = 64;

interface Reminder extends ReminderContent {
  /** By the phone's clock. */
  at: number;
}

interface Circumstances {
  /** The server's time. */
  now: number;
  /** How far the server's clock is ahead of the phone's. */
  offset: number;
  describe(slot: PickupSlot): Pick<Reminder, 'title' | 'body'>;
}

/** One reminder 30 minutes before each open slot, soonest first. */
export function planReminders(slots: ById<PickupSlot>, { now, offset, describe }: Circumstances): Reminder[] {
  const dueAt = (slot: PickupSlot) => Date.parse(slot.startsAt) - LEAD_MS;
  return slotsByStart(slots)
    .filter((slot) => slot.state === 'open' && dueAt(slot) > now)
    .slice(0, MOST_REMINDERS)
    .map((slot) => ({ id: slot.id, at: dueAt(slot) - offset, url: `/slots/${slot.id}`, ...describe(slot) }));
}

/** Returns what makes the channel hold exactly a plan. What the channel refuses is tried with the next plan. */
export function createReminderKeeper(channel: Pick<PushChannel, 'schedule' | 'withdrawAllBut'>) {
  const inTurn = createLane();
  const standing = new Map<string, Reminder>();

  async function schedule(reminder: Reminder) {
    const { at, ...content } = reminder;
    await channel.schedule(new Date(at), content);
    standing.set(reminder.id, reminder);
  }

  return (plan: readonly Reminder[]) =>
    inTurn(async () => {
      const ids = plan.map(({ id }) => id);
      for (const id of standing.keys()) if (!ids.includes(id)) standing.delete(id);
      await channel.withdrawAllBut(ids).catch(() => undefined);

      const changed = plan.filter((reminder) => !shallow(reminder, standing.get(reminder.id)));
      await Promise.allSettled(changed.map(schedule));
    });
}
