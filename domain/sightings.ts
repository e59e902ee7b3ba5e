import { looksLikeQrToken } from './reservationCode';

/** A code that was not seen for this long has been put away. */
const AWAY_MS = 2500;
/** A customer's code that is held up for this long is meant to be scanned again. */
const INSISTING_MS = 8000;
/** The camera stays clear after a hand-over, or the next green card would look like a tap that failed. */
const BREATH_MS = 800;

/** The camera reports a code again and again while it is in view. This tells a new scan from those repeats. */
export function createSightings() {
  const dealtWith = new Map<string, { since: number; lastSeen: number }>();
  let clearUntil = 0;

  return {
    /** The card of this code has closed. */
    setAside(payload: string, now: number) {
      dealtWith.set(payload, { since: now, lastSeen: now });
    },

    takeBreath(now: number) {
      clearUntil = now + BREATH_MS;
    },

    isNew(payload: string, now: number) {
      for (const [known, { since, lastSeen }] of dealtWith) {
        const insisted = looksLikeQrToken(known) && now - since >= INSISTING_MS;
        if (insisted || now - lastSeen >= AWAY_MS) dealtWith.delete(known);
      }
      const lingering = dealtWith.get(payload);
      if (lingering) lingering.lastSeen = now;
      return !lingering && now >= clearUntil;
    },
  };
}
