import { useRef } from 'react';

import { useShop } from './useShop';

/** Gives an editor the same key for as long as it sends the same thing, so that trying again makes no duplicate. */
export function useIdempotencyKey() {
  const { newId } = useShop();
  const last = useRef<{ sent: string; key: string }>(null);

  return function keyFor(request: unknown) {
    const sent = JSON.stringify(request);
    if (last.current?.sent !== sent) last.current = { sent, key: newId() };
    return last.current.key;
  };
}
