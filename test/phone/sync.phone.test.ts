import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';

import { account } from '@/stores/account';

import { phoneForEachTest } from './phone';

const phone = phoneForEachTest();
const PATIENCE = { timeout: 30_000 };

const storedSignIn = async () => JSON.parse(await SecureStore.getItemAsync('gerla.signIn'))?.data;

test('a hand-over waits through a restart, and its refusal becomes a notice', async () => {
  const reservation = await phone.shop.reserve({ status: 'confirmed', customerName: 'Käthi Müller' });
  await phone.open('/sync');
  await screen.findByText(/^Last updated/, {}, PATIENCE);
  phone.setOnline(false);
  await act(() => account.store.getState().shop.move([reservation], 'collected'));
  await phone.quit();
  await phone.shop.customerCancels(reservation);

  await phone.open('/sync', null);
  await screen.findByText('Offline', {}, PATIENCE);
  expect(screen.getByText('Käthi Müller')).toBeOnTheScreen();

  phone.setOnline(true);
  fireEvent.press(screen.getByRole('button', { name: 'Try now' }));
  expect(await screen.findByRole('button', { name: 'Call Käthi Müller' }, PATIENCE)).toBeOnTheScreen();
});

test('a new network is tried at once, and a mere change in its strength is not', async () => {
  await phone.open('/sync');
  const tryNow = jest.spyOn(account.store.getState().shop, 'tryNow');
  const [report] = addNetworkStateListener.mock.lastCall;
  for (const type of ['CELLULAR', 'CELLULAR', 'CELLULAR', 'WIFI']) report({ type, isConnected: true });
  await phone.wait();
  expect(tryNow).toHaveBeenCalledTimes(2);
});

test('the secure store gets each renewed token, and keeps none after signing out', async () => {
  await account.open();
  await account.signIn({ email: phone.shop.email, password: phone.shop.password });
  const first = await storedSignIn();
  await phone.wait(20 * 60_000);
  await account.store.getState().shop.refresh();
  expect((await storedSignIn()).accessToken).not.toBe(first.accessToken);

  await account.signOut();
  const { keychain } = jest.requireMock('expo-secure-store');
  await waitFor(() => expect([...keychain.values()].join()).not.toContain(first.refreshToken), PATIENCE);
});
