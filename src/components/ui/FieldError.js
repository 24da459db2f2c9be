import { View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Text } from './Text';

/** The error under a form field. Screen readers announce it when it appears. */
export function FieldError({ message }) {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  // React Native's Text ignores `aria-live`.
  return (
    <View aria-live="polite" collapsable={false}>
      <Text variant="detail" tone="red" role="alert">
        {message}
      </Text>
    </View>
  );
}
