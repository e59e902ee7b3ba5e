import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import type { Language } from '@domain/languages';

interface Preferences {
  /** `null` follows the device. */
  language: Language | null;
  /** By seller: the language that this phone last reported to the backend. */
  reportedLanguages: Record<string, Language>;
}

const storage: StateStorage = {
  ...AsyncStorage,
  // On a full phone, a choice still holds until the app closes.
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
};

/** Choices that belong to this phone, whoever is signed in. Start-up loads them before the first screen. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, reportedLanguages: {} }), {
    name: 'gerla.preferences',
    version: 1,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
);

export function noteReportedLanguage(sellerId: string, language: Language) {
  usePreferences.setState(({ reportedLanguages }) => ({
    reportedLanguages: { ...reportedLanguages, [sellerId]: language },
  }));
}
