import { View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyles } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among `options`, each `{ value, label }`. `label` is the spoken name of the group. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLargeText && styles.wrapping, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="detailStrong" tone={isSelected ? 'ink' : 'secondary'} isCentred>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: theme.tones.neutral.tint,
    boxShadow: `inset 0 0 0 1px ${theme.colours.hairline}`,
  },
  // With large text, equal widths would break a long word.
  wrapping: { flexWrap: 'wrap' },
  equalWidth: { flexBasis: 0 },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_TARGET, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: theme.colours.raised, ...theme.shadows.card },
}));
