import range from 'lodash/range';

import { createSightings } from './sightings';

const SERVED = 'a'.repeat(32);
const NEXT = 'b'.repeat(32);
const POSTER = 'https://poster.example';

/** When a code that never leaves the camera's view first counts as a new scan. */
const firstNew = (sightings, payload) => range(0, 60_000, 100).find((now) => sightings.isNew(payload, now));

function afterClosing(payload) {
  const sightings = createSightings();
  sightings.setAside(payload, 0);
  return sightings;
}

test('a code that lingers in view is scanned again only after eight seconds', () => {
  expect(firstNew(afterClosing(SERVED), SERVED)).toBe(8000);
});

test('a code that was put away is scanned as soon as it is back', () => {
  expect(afterClosing(SERVED).isNew(SERVED, 2000)).toBe(false);
  expect(afterClosing(SERVED).isNew(SERVED, 2500)).toBe(true);
});

test('a poster behind the queue is reported once', () => {
  expect(firstNew(afterClosing(POSTER), POSTER)).toBeUndefined();
});

test('the next customer waits only for the breath after a hand-over', () => {
  const sightings = afterClosing(SERVED);
  expect(sightings.isNew(NEXT, 0)).toBe(true);
  sightings.takeBreath(0);
  expect(firstNew(sightings, NEXT)).toBe(800);
});
