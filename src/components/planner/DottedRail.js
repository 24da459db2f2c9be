import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

// Longer than any rail. The container clips the line, so a change of height needs no redraw.
const LINE_LENGTH = 1000;

/** A vertical line of dots, `width` points each. `style` gives its position and height. */
export function DottedRail({ width, style }) {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.rail, { width }, style]}>
      <Svg width={width} height={LINE_LENGTH} style={styles.dots}>
        <Line
          x1={width / 2}
          y1={width / 2}
          x2={width / 2}
          y2={LINE_LENGTH}
          stroke={theme.tones.neutral.bright}
          strokeWidth={width}
          strokeLinecap="round"
          strokeDasharray={[0.01, 2 * width]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { overflow: 'hidden', pointerEvents: 'none' },
  dots: { position: 'absolute' },
});
