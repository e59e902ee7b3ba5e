import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler, Linking, Modal, Platform } from 'react-native';

import { haptics } from '@/services/haptics';
import { account } from '@/stores/account';

import { phoneForEachTest } from './phone';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false }),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
}));

const phone = phoneForEachTest();

const camera = () => screen.UNSAFE_getByType(CameraView);
const verdict = (name) => screen.queryByRole('heading', { name });

async function see({ qrToken }) {
  fireEvent(camera(), 'barcodeScanned', { data: qrToken });
  await phone.wait();
}

/** Leaves the time that tells two taps from a double tap. */
async function press(name, role = 'button') {
  await phone.wait(500);
  fireEvent.press(await screen.findByRole(role, { name }));
  await phone.wait();
}

test('a reservation goes from its row to its detail, a call and a cancellation', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const reservation = await phone.shop.reserve({ customerPhone: '079 123 45 67' });
  await phone.open('/reservations');

  await press('Confirm');
  await press(/Käthi Müller/);
  await press('Call Käthi Müller');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+41791234567');

  await press('Cancel');
  await press('Sold out', 'radio');
  await press('Cancel reservation');
  await phone.wait(1000);
  const { history } = await phone.shop.reservation(reservation);
  expect(history.slice(1)).toMatchObject([{ to: 'confirmed' }, { to: 'cancelled', reason: 'Sold out' }]);
});

test('a code that stays in view after its hand-over turns red only when shown anew', async () => {
  const [success, error] = [jest.spyOn(haptics, 'success'), jest.spyOn(haptics, 'error')];
  const reservation = await phone.shop.reserve({ status: 'ready' });
  await phone.open('/scan');
  await press('Torch', 'switch');
  expect(camera().props.enableTorch).toBe(true);
  expect(useKeepAwake).toHaveBeenCalled();

  await see(reservation);
  await see(reservation);
  expect(success).toHaveBeenCalledTimes(1);
  await press('Confirm hand-over');
  for (let seconds = 0; seconds < 5; seconds++) {
    await phone.wait(1000);
    await see(reservation);
  }
  expect(screen.getByText('Handed over to Käthi Müller')).toBeOnTheScreen();
  expect(error).not.toHaveBeenCalled();

  await phone.wait(3000);
  await see(reservation);
  expect(verdict('Already collected')).toBeOnTheScreen();
  expect(error).toHaveBeenCalledTimes(1);
});

test('a tap that beats a slow refusal hands nothing over', async () => {
  const reservation = await phone.shop.reserve({ status: 'confirmed' });
  await phone.open('/scan');
  await screen.findByText('0 of 1 collected');
  await phone.shop.customerCancels(reservation);
  const { api, status } = account.store.getState().shop;
  const { scan } = api;
  jest.spyOn(api, 'scan').mockImplementation(async (query) => {
    await new Promise((resolve) => setTimeout(resolve, 1400));
    return scan(query);
  });

  await see(reservation);
  await press('Confirm hand-over');
  await phone.wait(2000);
  expect(verdict('Cancelled')).toBeOnTheScreen();
  expect(status.getState()).toMatchObject({ waiting: [], refused: [] });
});

test('a denied camera leads to the system’s settings', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await phone.open('/scan');

  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Code or name')).toBeOnTheScreen();
});

test('a sheet says so itself when the phone cannot store its step', async () => {
  const reservation = await phone.shop.reserve();
  await phone.open(`/reservations/${reservation.id}`);
  await press('Cancel');
  await press('Sold out', 'radio');

  await jest.mocked(AsyncStorage.multiSet).withImplementation(
    () => Promise.reject(new Error('The disk is full')),
    () => press('Cancel reservation'),
  );

  expect(within(screen.UNSAFE_getByType(Modal)).getByText(/^Not saved/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes a customer’s card and leaves the scanner open', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const reservation = await phone.shop.reserve({ status: 'ready' });
    await phone.open('/scan');
    await see(reservation);
    expect(verdict('Valid')).toBeOnTheScreen();

    const [, pressBack] = listen.mock.lastCall;
    act(() => expect(pressBack()).toBe(true));

    expect(screen.queryByRole('button', { name: 'Confirm hand-over' })).toBeNull();
    expect(camera()).toBeTruthy();
  });
}
