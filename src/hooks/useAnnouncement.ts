import { useEffect } from 'react';

import { announce } from '@/services/announce';

/** Reads `text` out on a phone when it appears or changes. For the web, give its element the role `alert`. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
