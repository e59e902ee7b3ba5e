function vibrate(pattern: number[]) {
  // Safari cannot vibrate, and Chromium logs an error if the page has not been touched yet.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(pattern);
}

export const haptics = {
  tap: () => vibrate([10]),
  success: () => vibrate([60]),
  warning: () => vibrate([60, 80, 60]),
  error: () => vibrate([120, 60, 120, 60, 120]),
};
