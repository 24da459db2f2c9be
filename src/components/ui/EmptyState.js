import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

/** A small illustration, one sentence and one action. `isCompact` fits it into a sheet. */
export function EmptyState({ icon, tone, title, message, actionLabel, onAction, isCompact = false, style }) {
  // In a sheet with large text, the illustration would push the words out of view.
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.state, isCompact && styles.compact, style]}>
      {!(isCompact && isLargeText) && <Illustration icon={icon} tone={tone} width={isCompact ? 130 : 200} />}
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="rowTitle" isCentred>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text tone="secondary" isCentred>
            {message}
          </Text>
        )}
      </View>
      {onAction && <Button label={actionLabel} variant="tinted" isCompact onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  compact: { gap: spacing.md, paddingVertical: spacing.lg },
  texts: { width: '100%', maxWidth: 320, gap: spacing.xs },
  action: { maxWidth: '100%' },
});
