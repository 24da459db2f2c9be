import { AccessibilityInfo } from 'react-native';

/** Moves the screen reader's focus to the native `view`. */
export function moveFocus(view) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
