import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getToneColour } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { iconPaths } from './iconPaths';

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

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
