import { create } from 'zustand';

const SHORT_MS = 3000;
const LONG_MS = 6000;

interface ToastRequest {
  text: string;
  /** `success` unless given. */
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
  /** Makes the toast itself a button. */
  onPress?: () => void;
  /** In milliseconds. */
  duration?: number;
}

export interface ShownToast extends ToastRequest {
  id: number;
}

interface Toasts {
  shown: ShownToast[];
  /** The bars stacked at the bottom of the screen in view. Toasts float above them. */
  bars: { height: number }[];
}

export const useToasts = create<Toasts>(() => ({ shown: [], bars: [] }));

let lastId = 0;

function kindOf({ action, tone, onPress }: ToastRequest) {
  if (action) return 'undo';
  return tone === 'error' && onPress ? 'notice' : 'passing';
}

/** Replaces the last toast of its kind, so that a passing message never takes an Undo or a notice away. Returns its id. */
export function showToast(request: ToastRequest) {
  const toast = { ...request, id: ++lastId };
  const isOtherKind = (other: ShownToast) => kindOf(other) !== kindOf(toast);
  useToasts.setState(({ shown }) => ({ shown: [toast, ...shown.filter(isOtherKind)] }));

  const needsTime = toast.tone === 'error' || toast.action || toast.onPress;
  setTimeout(() => dismissToast(toast.id), toast.duration ?? (needsTime ? LONG_MS : SHORT_MS));
  return toast.id;
}

export function dismissToast(id: number) {
  useToasts.setState(({ shown }) => ({ shown: shown.filter((toast) => toast.id !== id) }));
}

/** Keeps toasts above a bar until the returned function is called. */
export function keepToastsAbove(height: number) {
  const bar = { height };
  useToasts.setState(({ bars }) => ({ bars: [...bars, bar] }));
  return () => useToasts.setState(({ bars }) => ({ bars: bars.filter((other) => other !== bar) }));
}
