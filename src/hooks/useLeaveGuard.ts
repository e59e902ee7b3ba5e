import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { holdBrowserExits } from '@/services/browserExits';

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;

/** Holds back every way out of a screen while it has changes. Pass the result to `LeaveSheet`. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeldBack(data.action);
  });

  useEffect(() => {
    if (hasChanges && focused) return holdBrowserExits(() => navigation.goBack());
  }, [hasChanges, focused, navigation]);

  return {
    asking: heldBack !== null,
    stay: () => setHeldBack(null),
    leave: () => {
      setHeldBack(null);
      if (heldBack) navigation.dispatch(heldBack);
    },
    /** Call after a save or delete, so that the way out is not questioned. */
    release: () => {
      released.current = true;
    },
  };
}
