import { EventEmitter } from 'node:events';

const events = new EventEmitter();

const untouched = () => ({
  scheduled: new Map(),
  permission: { granted: false, canAskAgain: true },
  sellerAllows: true,
  prompts: 0,
  token: 'device-token' as string | null,
  lastResponse: null,
});

/** The system's side of expo-notifications. */
export const centre = {
  ...untouched(),
  reset: () => void Object.assign(centre, untouched()),
  deliver: (content) => void events.emit('received', { request: { content } }),
  tap(content) {
    centre.lastResponse = { notification: { request: { content } } };
    events.emit('response', centre.lastResponse);
  },
};

const listenTo = (event: string) => (listener) => {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
};

// The library looks for these on Android, and jest-expo has no stand-ins for them.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
});

export const expoNotifications = {
  ...jest.requireActual('expo-notifications'),
  setNotificationChannelAsync: async () => null,
  addNotificationReceivedListener: listenTo('received'),
  addNotificationResponseReceivedListener: listenTo('response'),
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => void (centre.lastResponse = null),
  getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) => void centre.scheduled.delete(identifier),
  getPermissionsAsync: async () => centre.permission,

  async requestPermissionsAsync() {
    if (!centre.permission.granted && centre.permission.canAskAgain) {
      centre.prompts++;
      centre.permission = { granted: centre.sellerAllows, canAskAgain: centre.sellerAllows };
    }
    return centre.permission;
  },

  async getDevicePushTokenAsync() {
    if (!centre.token) throw new Error('Push notifications were removed from Expo Go');
    return { data: centre.token };
  },

  async scheduleNotificationAsync(request) {
    // The library itself refuses a malformed trigger, and iOS one that is not ahead.
    await jest.requireActual('expo-notifications').scheduleNotificationAsync(request);
    if (request.trigger.date <= Date.now()) throw new Error('The time interval must be greater than 0');
    centre.scheduled.set(request.identifier, request);
    return request.identifier;
  },
};
