// Each scene is 360 wide with its subject in the middle 140, so a card of any width crops only scenery.
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { dayScenePalette, nightScenePalette } from '../../config/artwork';
import { useTheme } from '../../hooks/useTheme';
import { iconPaths } from '../ui/iconPaths';

const SCENE_WIDTH = 360;
const SCENE_HEIGHT = 116;

const CLOUD = 'M0 12a6 6 0 0 1 5-9 8 8 0 0 1 15 1 4.5 4.5 0 0 1 3 8z';
const SKYLINE =
  'M0 102V74h22V62h20v14h16V56h18v12h20V58h18V46h6a16 19 0 0 1 14-19v-8h4v8a16 19 0 0 1 14 19h6v10h10V40l6-26 6 26v20' +
  'h22v-6h22v10h16V50h20v18h18V58h22v16h18V64h20v12h22v26z';
const SKYLINE_WINDOWS = 'M128 50v5M136 50v5M144 50v5M174 44v6M247 57v4M254 57v4M103 65v4M67 63v4M289 65v4M32 69v4';
const HOTEL_WINDOWS =
  'M214 44v4M224 44v4M234 44v4M244 44v4M214 57v4M224 57v4M234 57v4M244 57v4M224 70v4M234 70v4M244 70v4';

function useScenePalette() {
  return useTheme().isDark ? nightScenePalette : dayScenePalette;
}

function Scene({ skyColour, children }) {
  return (
    <Svg
      width="100%"
      height={SCENE_HEIGHT}
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={skyColour} />
      {children}
    </Svg>
  );
}

/** The road, and a minibus on it whose rear is at `x`. */
function MinibusOnRoad({ x, bodyColour, glassColour }) {
  const palette = useScenePalette();
  return (
    <>
      <Rect y={102} width={SCENE_WIDTH} height={14} fill={palette.road} />
      <Path
        d={`M0 111h${SCENE_WIDTH}`}
        stroke={palette.white}
        strokeWidth={1.5}
        strokeDasharray={[9, 9]}
        opacity={0.7}
      />
      <G transform={`translate(${x} 65)`}>
        <Path d="M7 0h59q6 0 9 5l8 13q5 1 5 7v6q0 4-4 4H4q-4 0-4-4V7q0-7 7-7z" fill={bodyColour} />
        <Path d="M6 6h15v11H6zM24 6h15v11H24zM42 6h15v11H42zM61 6h8l7 11H61z" fill={glassColour} />
        <Rect y={22} width={78} height={3} fill={palette.stripe} />
        <Rect x={82} y={22} width={6} height={4} rx={2} fill={palette.sun} />
        {[19, 68].map((wheelX) => (
          <Circle key={wheelX} cx={wheelX} cy={35} r={5} fill={palette.white} stroke={palette.tyre} strokeWidth={4.5} />
        ))}
      </G>
    </>
  );
}

/** A premium minibus arriving at a pin, below Valletta's skyline. */
export function OnDemandScene() {
  const palette = useScenePalette();
  const { green } = useTheme().tones;
  return (
    <Scene skyColour={palette.coolSky}>
      <Path d={CLOUD} fill={palette.cloud} transform="translate(196 14)" />
      <Path d={CLOUD} fill={palette.cloud} transform="translate(52 24) scale(1.3)" />
      <Path d={CLOUD} fill={palette.cloud} transform="translate(290 22) scale(1.2)" />
      <Path d={SKYLINE} fill={palette.skyline} />
      <Path d={SKYLINE_WINDOWS} stroke={palette.coolSky} strokeWidth={3} strokeLinecap="round" />
      <Path d="M230 102V64" stroke={palette.road} strokeWidth={3} />
      <Path d="M230 70c-9-8-13-14-13-21a13 13 0 0 1 26 0c0 7-4 13-13 21z" fill={green.bright} />
      <Circle cx={230} cy={49} r={5} fill={palette.white} />
      <MinibusOnRoad x={124} bodyColour={palette.vehicle} glassColour={palette.glass} />
    </Scene>
  );
}

/** A shuttle between a cruise ship and a hotel, under a climbing aeroplane. */
export function ShuttleScene() {
  const palette = useScenePalette();
  return (
    <Scene skyColour={palette.warmSky}>
      <Circle cx={200} cy={42} r={15} fill={palette.sun} />
      <Path
        d="M70 44q44 2 72-14"
        fill="none"
        stroke={palette.white}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray={[5, 6]}
      />
      <Path
        d={iconPaths.plane}
        fill={palette.stripe}
        transform="translate(159 21) rotate(62) scale(1.5) translate(-12 -12)"
      />
      <Rect y={84} width={210} height={18} fill={palette.sea} />
      <Rect x={103} y={51} width={9} height={10} rx={2} fill={palette.stripe} />
      <Path d="M76 76v-9h8v-8h40l4 8h6l4 9z" fill={palette.white} />
      <Path d="M90 64h32M82 72h50" stroke={palette.vehicle} strokeWidth={2} strokeDasharray={[3, 3]} />
      <Path d="M68 76h82l-9 13H73z" fill={palette.vehicle} />
      <Path d="M205 102V36h10v-6h28v6h10v26h34v12h30V66h43v36z" fill={palette.stone} />
      <Path d={HOTEL_WINDOWS} stroke={palette.stoneShade} strokeWidth={4} strokeLinecap="round" />
      <Path d="M233 102V91a6 6 0 0 1 12 0v11z" fill={palette.stoneShade} />
      <MinibusOnRoad x={138} bodyColour={palette.white} glassColour={palette.vehicle} />
    </Scene>
  );
}
