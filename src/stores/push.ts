import { create } from 'zustand';

import { pushChannel } from '@/services/push/installedChannel';
import type { PushPermission } from '@/services/push/pushChannel';
import { createReminderKeeper } from '@/sync/notifications/reminders';

/** Null until the channel has answered, and in a build that has none. */
export const usePushPermission = create<PushPermission | null>(() => null);

export const keepReminders = pushChannel && createReminderKeeper(pushChannel);

export function updatePushPermission({ ask }: { ask: boolean }) {
  pushChannel
    ?.permission({ ask })
    .then(usePushPermission.setState, () => usePushPermission.setState('denied'));
}
