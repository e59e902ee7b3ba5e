import type { Transport } from '@/services/backend/transport';
import type { PhotoFiles } from '@/services/photos/photo';

/** The part of AsyncStorage that Gerla uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type CancelTimer = () => void;

export interface Clock {
  now(): number;
  after(ms: number, run: () => void): CancelTimer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** All that the sync code needs from a phone. It is handed in, so that a test can run two. */
export interface Device {
  storage: KeyValueStorage;
  transport: Transport;
  clock: Clock;
  newId(): string;
  photoFilesOf(sellerId: string): PhotoFiles;
}
