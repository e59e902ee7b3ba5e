/** On a phone, every way out of a screen passes through the navigator, so there is nothing to hold. */
export function holdBrowserExits(_onBack: () => void) {
  return () => {};
}
