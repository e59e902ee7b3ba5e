import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@domain/languages';

interface Preferences {
  /** `null` follows the device. */
  language: Language | null;
}

/** Choices that belong to this phone, whoever is signed in. Start-up loads them before the first screen. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null }), {
    name: 'gerla.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
