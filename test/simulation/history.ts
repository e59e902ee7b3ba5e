import fc from 'fast-check';

const weighted = (weights: Record<string, number>) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

/** What happens next. The first of each list is what a failing history shrinks towards. */
const event = weighted({
  wait: 8,
  move: 24,
  moveAll: 3,
  undo: 2,
  toggleSlot: 4,
  toggleOffer: 2,
  changeSettings: 1,
  dismissNotices: 1,
  tryNow: 3,
  customerReserves: 4,
  customerCancels: 3,
  signalChanges: 4,
  readWillFail: 1,
  crash: 6,
  signOut: 1,
  clockJumps: 1,
  tokensExpire: 2,
  signInsEnd: 1,
  serverRestarts: 1,
});

/** How the next write or request ends. */
const fate = weighted({ fine: 26, fails: 2, halfDone: 2, garbled: 1, late: 1 });

/** Each event is followed by a few of the operations that are under way, so the next can come at any await. */
export const history = fc.array(
  fc.record({
    event,
    phone: fc.nat(1),
    choice: fc.nat(839),
    turns: fc.array(fc.record({ pick: fc.nat(11), fate }), { maxLength: 12, size: 'max' }),
  }),
  { minLength: 1, maxLength: 30, size: 'max' },
);
