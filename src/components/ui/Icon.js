import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getToneColour } from '../../config/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useTheme } from '../../hooks/useTheme';
import { iconPaths } from './iconPaths';

const MAX_INLINE_SCALE = 1.5;

/** A decorative icon. `colour` overrides `tone`. */
export function Icon({ name, size = 24, tone = 'ink', colour, isFilled = false }) {
  const theme = useTheme();
  const stroke = colour ?? getToneColour(theme, tone);
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.icon} aria-hidden>
      <Path
        d={iconPaths[name]}
        fill={isFilled ? stroke : 'none'}
        stroke={stroke}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** An icon in a line of text. Its `size` grows with the system text size, up to MAX_INLINE_SCALE. */
export function InlineIcon({ size, ...props }) {
  const scale = Math.min(useFontScale(), MAX_INLINE_SCALE);
  return <Icon size={Math.round(size * scale)} {...props} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
