import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** Readable while the queue drains in a locked pocket, and left out of backups to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface Secrets {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** iOS keeps the keychain when the app is deleted. A secret counts only with its mark, which goes with the app. */
export const secrets: Secrets = {
  read: async (key) => (await AsyncStorage.getItem(key)) && SecureStore.getItemAsync(key, OPTIONS),
  async write(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    if (!(await AsyncStorage.getItem(key))) await AsyncStorage.setItem(key, 'in the secure store');
  },
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
