import * as Haptics from 'expo-haptics';

/** A phone that cannot vibrate must not fail the action that the haptic belongs to. */
const play = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  tap: () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
  error: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
