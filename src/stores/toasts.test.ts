import { dismissToast, showToast, useToasts } from './toasts';

const undo = { label: 'Undo', onPress: () => {} };
const shown = () => useToasts.getState().shown.map((toast) => toast.text);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.runAllTimers());

test('a toast gets its full time, whenever the one before it was due', () => {
  showToast({ text: 'Saved', duration: 1000 });
  jest.advanceTimersByTime(900);
  showToast({ text: 'Deleted', duration: 1000 });

  jest.advanceTimersByTime(999);
  expect(shown()).toEqual(['Deleted']);
  jest.advanceTimersByTime(1);
  expect(shown()).toEqual([]);
});

test('a passing message leaves an Undo in place, and the next Undo replaces it', () => {
  showToast({ text: 'Käthi confirmed', action: undo });
  showToast({ text: 'New reservation' });
  expect(shown()).toEqual(['New reservation', 'Käthi confirmed']);

  const id = showToast({ text: 'Luca confirmed', action: undo });
  expect(shown()).toEqual(['Luca confirmed', 'New reservation']);

  dismissToast(id);
  expect(shown()).toEqual(['New reservation']);
});

test('a passing message leaves a notice in place', () => {
  showToast({ text: 'Goods went out', tone: 'error', onPress: () => {} });
  showToast({ text: 'Reservation cancelled', tone: 'info', onPress: () => {} });
  expect(shown()).toEqual(['Reservation cancelled', 'Goods went out']);
});
