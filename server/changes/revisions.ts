import { Refusal } from '../refusal';

/** Where a seller's records stand: their counter, within the epoch of the last server start. */
interface Standing {
  epoch: string;
  revision: number;
}

export const formatRevision = ({ epoch, revision }: Standing) => `${epoch}.${revision}`;

/** The counter in a revision that a phone holds, if changes can be followed from there. */
export function readRevision(held: string, current: Standing): number {
  const [, epoch, counter] = /^(\w+)\.(\d+)$/.exec(held) ?? [];
  if (epoch === current.epoch && Number(counter) <= current.revision) return Number(counter);
  throw new Refusal('revision_gone', 'Changes cannot be followed from this revision. Load the lists again.');
}
