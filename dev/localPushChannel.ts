import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n/i18n';
import type { PushChannel, ReceivedPush } from '@/services/push/pushChannel';

const REMINDER = 'slot_reminder';

function toPush({ request: { content } }: Notifications.Notification, tapped: boolean): ReceivedPush {
  const { kind, url } = content.data ?? {};
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    url: typeof url === 'string' ? url : '/',
    source: kind === REMINDER ? 'reminder' : 'backend',
    tapped,
  };
}

/** Android lists it in the system's settings, and shows no prompt before it exists. iOS ignores the call. */
const nameAndroidChannel = () =>
  Notifications.setNotificationChannelAsync(REMINDER, {
    name: i18n.t('settings.reminder.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });

/** On-device notifications. It sets no handler, so the system shows nothing over the app's own toasts. */
export const pushChannel: PushChannel = {
  // There is no token in Expo Go on Android, or in a build without push credentials.
  register: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),

  onReceive(handler) {
    function reportTap({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      handler(toPush(notification, true));
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => handler(toPush(notification, false))),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    const earlierTap = Notifications.getLastNotificationResponse();
    if (earlierTap) reportTap(earlierTap);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async schedule(date, { id, title, body, url }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { kind: REMINDER, url } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: REMINDER },
    });
  },

  async withdrawAllBut(ids) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!ids.includes(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  },

  async permission({ ask }) {
    await nameAndroidChannel();
    const { granted, canAskAgain } = await (ask
      ? Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      : Notifications.getPermissionsAsync());
    if (granted) return 'granted';
    return canAskAgain ? 'undecided' : 'denied';
  },
};
