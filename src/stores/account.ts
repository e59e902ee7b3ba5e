import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { API_URL } from '@/services/backend/address';
import { createHttpTransport } from '@/services/backend/httpTransport';
import { documentFiles } from '@/services/documents/documentFiles';
import { photoFilesOf } from '@/services/photos/photoFiles';
import { secrets } from '@/services/secrets';
import { removeSharedFile } from '@/services/shareFile';
import { createWorkingTab } from '@/services/workingTab';
import { createAccount } from '@/sync/account';
import { systemClock } from '@/sync/device';

import { keepReminders } from './push';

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

// Files and reminders end with the sign-in. A start without one makes sure, in case the app was ended halfway.
account.store.subscribe(({ phase }) => {
  if (phase !== 'signed_out') return;
  void Promise.allSettled([documentFiles.removeAll(), removeSharedFile(), keepReminders?.([])]);
});

export const useAccount = () => useStore(account.store);
