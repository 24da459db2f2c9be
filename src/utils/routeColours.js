import { hex as getContrastRatio } from 'wcag-contrast';

const MIN_CONTRAST_RATIO = 4.5;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** The feed's text colour where it reaches 4.5:1 on the route's colour; otherwise white, or else black. */
export function getRouteTextColour({ colour, textColour }) {
  if (textColour && getContrastRatio(colour, textColour) >= MIN_CONTRAST_RATIO) return textColour;
  return getContrastRatio(colour, WHITE) >= MIN_CONTRAST_RATIO ? WHITE : BLACK;
}
