import { StyleSheet, View } from 'react-native';
import { fonts, radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { InlineIcon } from './Icon';
import { Text } from './Text';

/** A status or tag: a word on a tint, after `icon` or a dot. */
export function Pill({ label, tone = 'neutral', icon, hasDot = !icon, style }) {
  const colours = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colours.tint }, style]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colours.text }]} />}
      {icon && <InlineIcon name={icon} size={13} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
  dot: { width: 6, height: 6, borderRadius: radii.full },
  label: { flexShrink: 1, fontFamily: fonts.semibold },
});
