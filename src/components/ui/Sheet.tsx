import { lazy, Suspense, type ReactNode } from 'react';

export interface SheetProps {
  /** Open unless given, for a sheet that is only rendered when it is needed. */
  open?: boolean;
  title: string;
  /** Called when the seller dismisses the sheet. It must close it. */
  onClose: () => void;
  children?: ReactNode;
}

// The panel brings the bottom sheet, gesture-handler and reanimated, which start-up must not pay for.
const SheetPanel = lazy(async () => ({ default: (await import('./SheetPanel')).SheetPanel }));

export function Sheet({ open = true, ...panel }: SheetProps) {
  return <Suspense>{open && <SheetPanel {...panel} />}</Suspense>;
}
