import { hex as getContrastRatio } from 'wcag-contrast';

const MIN_CONTRAST_RATIO = 4.5;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** The feed's text colour where it reaches 4.5:1 on the route's colour; otherwise white, or else black. */
export function getRouteTextColour({ colour, textColour }) {
  if (textColour && getContrastRatio(colour, textColour) >= MIN_CONTRAST_RATIO) return textColour;
  return getContrastRatio(colour, WHITE) >= MIN_CONTRAST_RATIO ? WHITE : BLACK;
}

/** One step brighter, with the same hue. The constant term lifts black too. */
function brightenColour(colour) {
  return colour.replace(/[0-9a-f]{2}/gi, (channel) => {
    const value = Math.min(255, Math.round(parseInt(channel, 16) * 1.06) + 3);
    return value.toString(16).padStart(2, '0');
  });
}

/** The colour of a route's lines and dots. The dark theme brightens `colour` until it reaches 4.5:1 on a surface. */
export function getRouteLineColour(colour, { isDark, colours }) {
  let lineColour = colour;
  while (isDark && getContrastRatio(lineColour, colours.surface) < MIN_CONTRAST_RATIO) {
    lineColour = brightenColour(lineColour);
  }
  return lineColour;
}
