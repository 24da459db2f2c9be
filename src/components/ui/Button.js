import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `variant` is 'filled', 'tinted' or 'plain'. While `isBusy`, it shows a spinner and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'blue',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const colours = useTheme().tones[tone];
  // With large text, the label needs the whole width.
  const isLargeText = useIsLargeText();
  const foreground = variant === 'filled' ? colours.contrast : colours.text;
  const backgroundColor = { filled: colours.text, tinted: colours.tint, plain: 'transparent' }[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, (isCompact || isLargeText) && styles.compact, { backgroundColor }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator size="small" color={foreground} aria-hidden />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} size={isCompact ? 18 : 20} colour={foreground} />}
      <Text variant={isCompact ? 'bodyStrong' : 'rowTitle'} isCentred style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.lg, gap: 6 },
  label: { flexShrink: 1 },
});
