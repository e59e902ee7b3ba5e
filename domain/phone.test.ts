import { formatPhone, phoneLink } from './phone';

test.each(['0791234567', '+41 79 123 45 67', '0041791234567', '079/123.45.67', '+41 (0)79 123-45-67'])(
  '%s reads and dials as one Swiss number',
  (typed) => {
    expect(formatPhone(typed)).toBe('079 123 45 67');
    expect(phoneLink(typed)).toBe('tel:+41791234567');
  },
);

test('a number abroad keeps its country', () => {
  expect(formatPhone('00491712345678')).toBe('+49 171 2345678');
});

test.each(['', 'ask at the stall', '*21#'])('"%s" is shown as typed and cannot be called', (typed) => {
  expect(formatPhone(typed)).toBe(typed);
  expect(phoneLink(typed)).toBeNull();
});
