import { View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { createStyles } from '../../hooks/useTheme';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small choice. It is a checkbox when `isSelected` is given, and a button otherwise. */
export function Chip({ label, icon, isSelected, ...props }) {
  const styles = useStyles();
  const tone = isSelected ? 'blue' : 'ink';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <InlineIcon name={icon} size={16} tone={tone} />}
        <Text variant="detailStrong" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: theme.colours.border,
    backgroundColor: theme.colours.surface,
  },
  selected: { borderColor: theme.tones.blue.text, backgroundColor: theme.tones.blue.tint },
  label: { flexShrink: 1 },
}));
