import { hex as getContrastRatio } from 'wcag-contrast';

const MIN_CONTRAST_RATIO = 4.5;
// High enough to deepen cream and white, and low enough to leave amber and lime equal to their badges.
const MIN_LIGHT_LINE_CONTRAST_RATIO = 1.6;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** The feed's text colour where it reaches 4.5:1 on the route's colour; otherwise white, or else black. */
export function getRouteTextColour({ colour, textColour }) {
  if (textColour && getContrastRatio(colour, textColour) >= MIN_CONTRAST_RATIO) return textColour;
  return getContrastRatio(colour, WHITE) >= MIN_CONTRAST_RATIO ? WHITE : BLACK;
}

function mapChannels(colour, getValue) {
  return colour.replace(/[0-9a-f]{2}/gi, (channel) => getValue(parseInt(channel, 16)).toString(16).padStart(2, '0'));
}

/** One step brighter, with the same hue. The constant term lifts black too. */
function brightenColour(colour) {
  return mapChannels(colour, (value) => Math.min(255, Math.round(value * 1.06) + 3));
}

/** One step further from white, which adds saturation instead of grey. The constant term darkens white too. */
function deepenColour(colour) {
  return mapChannels(colour, (value) => Math.max(0, value - Math.round((255 - value) * 0.1) - 1));
}

/** The colour of a route's lines and dots: `colour`, adjusted until it has the theme's minimum contrast on a surface. */
export function getRouteLineColour(colour, { isDark, colours }) {
  const minContrastRatio = isDark ? MIN_CONTRAST_RATIO : MIN_LIGHT_LINE_CONTRAST_RATIO;
  const adjustColour = isDark ? brightenColour : deepenColour;
  let lineColour = colour;
  while (getContrastRatio(lineColour, colours.surface) < minContrastRatio) lineColour = adjustColour(lineColour);
  return lineColour;
}
