import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { phoneForEachTest } from './phone';

const phone = phoneForEachTest();

test('a sign-in is kept in the secure store alone, and lasts a restart without signal', async () => {
  await phone.open('/sign-in?next=/settings', null);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), phone.shop.email);
  fireEvent.changeText(screen.getByLabelText('Password'), phone.shop.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(screen).toHavePathname('/settings'), { timeout: 30_000 });

  const { refreshToken } = JSON.parse(await SecureStore.getItemAsync('gerla.signIn')).data;
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(refreshToken).toEqual(expect.any(String));
  expect(JSON.stringify(stored)).not.toContain(refreshToken);
  // The library refuses other keys, and some versions of iOS refuse longer values.
  for (const [key, value] of SecureStore.setItemAsync.mock.calls) {
    expect(key).toMatch(/^[\w.-]+$/);
    expect(Buffer.byteLength(value)).toBeLessThan(2048);
  }

  await phone.quit();
  phone.setOnline(false);
  await phone.open('/settings', null);
  expect(screen).toHavePathname('/settings');
});

test('deleting the app signs out, although iOS keeps the keychain', async () => {
  await phone.open('/settings');
  await phone.quit();
  await AsyncStorage.clear();
  await phone.open('/settings', null);
  expect(screen).toHavePathname('/sign-in');
});
