import { Text } from './Text';

/** The error under a form field. Screen readers announce it when it appears. */
export function FieldError({ message, style }) {
  if (!message) return null;
  return (
    <Text variant="detail" tone="red" role="alert" aria-live="polite" style={style}>
      {message}
    </Text>
  );
}
