import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useIsWatched } from './useIsWatched';

/**
 * The iOS counterpart of `aria-live`, which only Android and browsers support. While the enclosing screen is watched,
 * VoiceOver speaks each new `message`. An empty `message` is not announced.
 */
export function useVoiceOverAnnouncement(message) {
  const isWatched = useIsWatched();
  useEffect(() => {
    if (Platform.OS !== 'ios' || !isWatched || !message) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [isWatched, message]);
}
