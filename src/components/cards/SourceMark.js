import { isTravelCard } from '@waslet/core/cards/wallet.js';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import { brandColours, cardGradients } from '../../config/artwork';
import { fonts } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { iconPaths } from '../ui/iconPaths';

const WORDMARK_BRANDS = ['visa', 'amex'];

function IconEmblem({ name, colour }) {
  return (
    <Path
      d={iconPaths[name]}
      fill="none"
      stroke={colour}
      strokeWidth={2}
      strokeLinecap="round"
      transform="translate(9.6 4.6) scale(0.7)"
    />
  );
}

function BrandEmblem({ brand }) {
  if (brand === 'mastercard') {
    return (
      <>
        <Circle cx={14} cy={13} r={6.5} fill={brandColours.mastercardLeft} />
        <Circle cx={22} cy={13} r={6.5} fill={brandColours.mastercardRight} opacity={0.9} />
      </>
    );
  }
  if (!WORDMARK_BRANDS.includes(brand)) return <IconEmblem name="card" colour={cardGradients.bank[1]} />;
  return (
    <SvgText x={18} y={16.5} textAnchor="middle" fontFamily={fonts.bold} fontSize={10} fill={brandColours[brand]}>
      {brand.toUpperCase()}
    </SvgText>
  );
}

/** A decorative miniature of a travel card or a bank card, as wide as a row's icon disc. */
export function SourceMark({ source }) {
  const { colours } = useTheme();
  const fill = isTravelCard(source) ? cardGradients[source.type][1] : colours.white;
  return (
    <Svg width={36} height={26} aria-hidden>
      <Rect x={0.5} y={0.5} width={35} height={25} rx={5} fill={fill} stroke={colours.border} />
      {isTravelCard(source) ? <IconEmblem name="bus" colour={colours.white} /> : <BrandEmblem brand={source.brand} />}
    </Svg>
  );
}
