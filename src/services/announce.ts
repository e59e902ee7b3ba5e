import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say `text`, without moving its focus. */
export function announce(text: string) {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
