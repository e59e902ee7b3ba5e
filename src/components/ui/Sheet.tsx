import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  /** Open unless given, for a sheet that is only rendered when it is needed. */
  open?: boolean;
  title: string;
  /** Called when the seller dismisses the sheet. It must close it. */
  onClose: () => void;
  children?: ReactNode;
}

const CHANGE_OVER_MS = 60;
const sheets = { open: 0 };

export function Sheet({ open = true, ...panel }: SheetProps) {
  return open && <InTurn {...panel} />;
}

/** iOS drops a modal that is presented while the one it replaces is still being dismissed. */
function InTurn(panel: Omit<SheetProps, 'open'>) {
  const [waiting, setWaiting] = useState(() => Platform.OS === 'ios' && sheets.open > 0);

  useEffect(() => {
    if (waiting) {
      const timer = setTimeout(() => setWaiting(false), CHANGE_OVER_MS);
      return () => clearTimeout(timer);
    }
    sheets.open += 1;
    return () => void (sheets.open -= 1);
  }, [waiting]);

  return !waiting && <SheetPanel {...panel} />;
}
