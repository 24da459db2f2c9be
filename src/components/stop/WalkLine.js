import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radii, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { InlineIcon } from '../ui/Icon';
import { Text } from '../ui/Text';

const LINE_HEIGHT = 18;

function Dashes() {
  const stroke = useTheme().tones.blue.text;
  return (
    <View style={useStyles().dashes}>
      <Svg width="100%" height={2}>
        <Line x1={0} y1={1} x2="100%" y2={1} stroke={stroke} strokeWidth={1.25} strokeDasharray="4 4" />
      </Svg>
    </View>
  );
}

/**
 * Parts the buses that leave before the rider can walk to the stop from the rest. At the default text size it overlaps
 * the padding of its neighbours and takes no height, so that rows stay still when it moves between them.
 */
export function WalkLine({ minutes }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View aria-hidden testID="walk-line" style={[styles.line, !isLargeText && styles.overlapping]}>
      <Dashes />
      <View style={styles.label}>
        <InlineIcon name="walk" size={13} tone="blue" />
        <Text variant="caption" tone="blue">
          {t('stop.walkTime', { minutes })}
        </Text>
      </View>
      <Dashes />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
  overlapping: { height: LINE_HEIGHT, marginVertical: -LINE_HEIGHT / 2 },
  dashes: { flex: 1 },
  label: {
    minHeight: LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: theme.tones.blue.tint,
  },
}));
