import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { account } from '@/stores/account';
import { toIso, zurichTime } from '@domain/zurichTime';

import { centre } from './notificationCentre';
import { phoneForEachTest } from './phone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => jest.requireActual('./notificationCentre').expoNotifications);
jest.mock('@/services/push/installedChannel', () => jest.requireActual('@dev/localPushChannel'));

const HALF_HOUR = 30 * 60_000;

const phone = phoneForEachTest();
beforeEach(centre.reset);

const nextPoll = () => phone.wait(10_000).then(() => phone.wait());
const reminders = () => [...centre.scheduled.values()];
const remindedStarts = () => reminders().map(({ trigger }) => toIso(trigger.date.getTime() + HALF_HOUR));
const sellerOnServer = () => account.store.getState().shop.api.seller();

async function open(path, { granted = true } = {}) {
  centre.permission.granted = granted;
  await phone.open(path);
  await phone.wait(500);
  await phone.wait();
}

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await phone.wait();
  await phone.wait();
}

test('one reminder stands before each open slot, and follows the slot, the language, the toggle and sign-out', async () => {
  const slots = await phone.shop.addSlots({ repeatWeeks: 3 });
  const [moved, closed, deleted] = slots;
  await open('/settings');
  expect(remindedStarts()).toEqual(slots.map(({ startsAt }) => startsAt));

  const startsAt = toIso(Date.parse(moved.startsAt) + HALF_HOUR);
  await phone.shop.editSlot(moved, { startsAt });
  await phone.shop.editSlot(closed, { state: 'closed' });
  await phone.shop.api.delete(`/slots/${deleted.id}`);
  await nextPoll();
  expect(remindedStarts()).toEqual([startsAt]);

  phone.setOnline(false);
  await press('switch', '30 min before a slot');
  expect(reminders()).toEqual([]);
  await press('switch', '30 min before a slot');
  await press('radio', 'Deutsch');
  expect(reminders()).toMatchObject([
    { content: { title: `Abholung beginnt um ${zurichTime(startsAt)}`, body: 'Bundesplatz, Bern' } },
  ]);

  await act(account.signOut);
  await phone.wait();
  expect(reminders()).toEqual([]);
});

test('an expired sign-in takes its reminders along', async () => {
  await phone.shop.addSlot();
  await open('/');
  expect(reminders()).toHaveLength(1);
  await phone.shop.endSignIns();
  await nextPoll();
  expect(reminders()).toEqual([]);
});

test('permission is offered once a slot is planned, and the token then reaches the backend', async () => {
  await open('/', { granted: false });
  const slot = await phone.shop.addSlot();
  await nextPoll();
  expect(centre.prompts).toBe(0);

  await press('button', 'Turn on');
  expect(centre.prompts).toBe(1);
  expect(remindedStarts()).toEqual([slot.startsAt]);
  expect(await sellerOnServer()).toMatchObject({ pushToken: 'device-token' });
});

test('Settings says when permission is denied, and leads to the phone’s settings', async () => {
  centre.sellerAllows = false;
  await open('/settings', { granted: false });
  await press('button', 'Allow notifications');
  expect(screen.getByText(/turned off on this phone/)).toBeOnTheScreen();
  await press('button', 'Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await sellerOnServer()).toMatchObject({ pushToken: null });
});

test('without a push token, reminders still work and Settings says what does not', async () => {
  centre.token = null;
  await phone.shop.addSlot();
  await open('/settings');
  expect(reminders()).toHaveLength(1);
  expect(screen.getByText(/Reminders arrive at any time/)).toBeOnTheScreen();
});

test('a tap opens its record, also when it starts the app, and never another site', async () => {
  const { id, slotId } = await phone.shop.reserve();
  centre.tap({ data: { url: `/reservations/${id}` } });
  await open('/');
  expect(screen).toHavePathname(`/reservations/${id}`);

  await act(async () => centre.tap(reminders()[0].content));
  expect(screen).toHavePathname(`/slots/${slotId}`);
  await act(async () => centre.tap({ data: { url: 'https://example.com' } }));
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('toasts tell only what customers did since the start, once for a burst, under the toggles', async () => {
  function push() {
    centre.deliver({ data: {} });
    return phone.wait();
  }
  const toast = () => screen.queryByRole('button', { name: /new reservation|cancelled a|cancellation/i });
  const [first, second, third] = await phone.shop.reserveMany(3);
  await open('/settings');
  await phone.shop.move(first, 'cancelled');
  await push();
  expect(toast()).toBeNull();

  await phone.shop.reserveMany(3);
  await phone.shop.customerCancels(second);
  await push();
  expect(toast()).toHaveTextContent('3 new reservations, 1 cancellation');

  await press('switch', 'New reservation');
  await phone.shop.reserve();
  await phone.shop.customerCancels(third);
  await push();
  expect(toast()).toHaveTextContent(`${third.customerName} cancelled a reservation`);
});

test('a phone leaves alone the language that another phone set, until its own changes', async () => {
  await open('/settings');
  await phone.shop.api.put('/me', { language: 'fr' });
  await nextPoll();
  await phone.quit();
  await open('/settings');
  expect(await sellerOnServer()).toMatchObject({ language: 'fr' });
  await press('radio', 'Italiano');
  expect(await sellerOnServer()).toMatchObject({ language: 'it' });
});
