import { createStore } from 'zustand/vanilla';

export type TabState = 'working' | 'elsewhere' | 'takingOver' | 'insecure';

/** What only one tab may have open. */
export interface TabWork {
  open(): Promise<void>;
  close(): Promise<void>;
}

/** A phone runs the app once, so it never has to ask for its turn. */
export const createWorkingTab = (work: TabWork) => ({
  store: createStore<TabState>(() => 'working'),
  claim: work.open,
  takeOver: () => {},
});
