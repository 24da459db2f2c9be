import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { iconPaths } from './iconPaths';

const SKYLINE =
  'M18 104V84h14V74h16v10h8V66h5a15 17 0 0 1 13-17v-7h4v7a15 17 0 0 1 13 17h5v14h34V62l6-24 6 24v20h10v-8h14v12h16v18z';
const WINDOWS = 'M39 82v5M68 74v7M76 74v7M84 74v7M136 68v6M159 82v5';
const WAVES = 'M38 114q5-4 10 0t10 0 10 0M128 114q5-4 10 0t10 0 10 0';

/** A harbour skyline behind a stop sign that carries `icon`. */
export function Illustration({ icon = 'bus', tone = 'blue', width = 200 }) {
  const theme = useTheme();
  const { blue, amber } = theme.tones;
  const sign = theme.tones[tone];
  return (
    <Svg width={width} height={width * 0.6} viewBox="0 0 200 120" aria-hidden>
      <Circle cx={42} cy={42} r={11} fill={amber.bright} opacity={0.55} />
      <Path d={SKYLINE} fill={blue.bright} opacity={0.18} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={WINDOWS} stroke={blue.bright} strokeWidth={3} opacity={0.3} />
        <Path d={WAVES} stroke={blue.bright} strokeWidth={2} opacity={0.45} />
        <Path d="M10 104h180M112 104V54" stroke={theme.colours.outline} strokeWidth={3} />
        <Rect x={88} y={8} width={48} height={48} rx={14} fill={sign.text} />
        <Path d={iconPaths[icon]} stroke={sign.contrast} strokeWidth={2} transform="translate(97 17) scale(1.25)" />
      </G>
    </Svg>
  );
}
