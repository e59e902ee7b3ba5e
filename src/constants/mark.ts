/** The gerla, an Alpine back basket, as one stroked path. `npm run icons` draws every app icon from it. */
export const mark = {
  side: 48,
  strokeWidth: 2.6,
  path: [
    'M5 22h38M7 22c1 8 4 14 8 21h18c4-7 7-13 8-21',
    'M9 29c10 2 20 2 30 0M12 36c8 2 16 2 24 0M18 22l2 21M30 22l-2 21',
    'M9 22a6 6 0 0 1 9-6M39 22a6 6 0 0 0-9-6M18.5 22a7 7 0 1 1 11 0',
    'M24 10.5c0-4.5 3-7 8-7 0 4.5-3 7-8 7z',
  ].join(''),
};
