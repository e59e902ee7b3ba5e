import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { API_URL } from '@/services/backend/address';
import { createHttpTransport } from '@/services/backend/httpTransport';
import { photoFilesOf } from '@/services/photos/photoFiles';
import { secrets } from '@/services/secrets';
import { createWorkingTab } from '@/services/workingTab';
import { createAccount } from '@/sync/account';
import { systemClock } from '@/sync/device';

export const account = createAccount(
  {
    storage: AsyncStorage,
    transport: createHttpTransport(API_URL),
    clock: systemClock,
    newId: randomUUID,
    photoFilesOf,
  },
  secrets,
);

export const workingTab = createWorkingTab(account);

export const useTabState = () => useStore(workingTab.store);
export const useAccount = () => useStore(account.store);
