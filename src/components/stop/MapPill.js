import { View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';
import { InlineIcon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A capsule that floats over the map: a button with `onPress`, otherwise a status. */
export function MapPill({ icon, label, onPress, children, ...props }) {
  const styles = useStyles();
  const tone = onPress ? 'blue' : 'secondary';
  const content = (
    <View style={styles.pill}>
      <InlineIcon name={icon} size={16} tone={tone} />
      <Text variant="detailStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.target} {...props}>
      {content}
    </Touchable>
  ) : (
    <View role="status" aria-live="polite" collapsable={false} style={styles.target}>
      {content}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', alignSelf: 'flex-end', justifyContent: 'flex-end' },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: theme.colours.surface,
    ...theme.shadows.floating,
  },
  label: { flexShrink: 1 },
}));
