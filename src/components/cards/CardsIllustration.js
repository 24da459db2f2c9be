import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { cardGradients } from '../../config/artwork';
import { useTheme } from '../../hooks/useTheme';
import { iconPaths } from '../ui/iconPaths';

/** A personalised card over a flex card. The highlight marks where the card's number is printed. */
export function CardsIllustration({ width }) {
  const { colours, tones } = useTheme();
  return (
    <Svg width={width} height={width * 0.6} viewBox="0 0 200 120" aria-hidden>
      <Circle cx={100} cy={60} r={59} fill={tones.blue.bright} opacity={0.14} />
      <Rect x={56} y={16} width={120} height={76} rx={10} fill={cardGradients.flex[1]} transform="rotate(9 116 54)" />
      <G transform="rotate(-6 88 66)" fill="none" stroke={colours.white} strokeLinecap="round">
        <Rect x={26} y={28} width={124} height={78} rx={10} fill={cardGradients.personalised[1]} stroke="none" />
        <Path d={iconPaths.bus} strokeWidth={2} transform="translate(35 37) scale(0.9)" />
        <Path d="M63 44h34M63 52h20" strokeWidth={3} opacity={0.6} />
        <Path d={iconPaths.user} strokeWidth={2} opacity={0.6} transform="translate(119 37) scale(0.9)" />
        <Rect x={36} y={77} width={88} height={18} rx={6} stroke={tones.amber.bright} strokeWidth={2.5} />
        <Path d="M46 86h69" strokeWidth={4} strokeDasharray={[0.01, 7.55]} />
      </G>
    </Svg>
  );
}
