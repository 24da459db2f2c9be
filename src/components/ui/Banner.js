import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted notice: `title`, an optional `message` beneath it, and an optional action, beneath with large text. */
export function Banner({ tone = 'amber', icon = 'info', title, message, actionLabel, onAction, style }) {
  const backgroundColor = useTheme().tones[tone].tint;
  const isLargeText = useIsLargeText();
  const action = onAction && (
    <Touchable onPress={onAction} style={[styles.action, !isLargeText && styles.trailingAction]}>
      <Text variant="detailStrong" tone={tone === 'neutral' ? 'blue' : tone} isCentred={!isLargeText}>
        {actionLabel}
      </Text>
    </Touchable>
  );
  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.body}>
        {/* Android would flatten this view, and lose its live region. */}
        <View role="status" aria-live="polite" collapsable={false} style={styles.texts}>
          {Boolean(title) && <Text variant="detailStrong">{title}</Text>}
          {Boolean(message) && <Text variant="detail">{message}</Text>}
        </View>
        {isLargeText && action}
      </View>
      {!isLargeText && action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  body: { flex: 1 },
  texts: { paddingVertical: spacing.sm },
  action: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  trailingAction: { maxWidth: '40%' },
});
