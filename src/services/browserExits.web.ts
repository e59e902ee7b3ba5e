/**
 * The navigator cannot stop the browser's own buttons. Until the returned function is called, the browser asks
 * before it reloads or closes the page, and its back button calls `onBack` instead.
 */
export function holdBrowserExits(onBack: () => void) {
  const hold = new AbortController();
  const { signal } = hold;

  const redirectBack = (event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  };

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  if ('navigation' in window) window.navigation.addEventListener('navigate', redirectBack, { signal });
  return () => hold.abort();
}
