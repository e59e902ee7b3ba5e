import { useState } from 'react';

import { useToasts } from '@/stores/toasts';

import { Callout } from './Callout';

/** A sheet covers the toasts, so it repeats what fails while it is open. */
export function SheetFailure() {
  const failure = useToasts(({ shown }) => shown.find(({ tone, onPress }) => tone === 'error' && !onPress));
  const [earlier] = useState(failure);
  return failure && failure !== earlier && <Callout tone="error" message={failure.text} />;
}
