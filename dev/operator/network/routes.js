// Every colour has a contrast ratio of at least 4.5 with ROUTE_TEXT_COLOUR. Neighbours in BUS_COLOURS differ widely
// in hue, because routes with consecutive numbers usually share roads.
export const ROUTE_TEXT_COLOUR = 'FFFFFF';
const BUS_COLOURS = [
  '1F6FD6',
  'C9420F',
  '12813F',
  '8A3FD1',
  'CC2366',
  '0B7C7A',
  'A85F00',
  '4A51CF',
  'C92C35',
  '557A0C',
  'AB2F9E',
];
const NIGHT_COLOUR = '45508F';
const FERRY_COLOUR = '0A76A3';

export function isNightRoute(routeNumber) {
  return /^N\d/.test(routeNumber);
}

function getRouteColour({ kind, routeNumber }, routeIndex) {
  if (kind === 'ferry') return FERRY_COLOUR;
  return isNightRoute(routeNumber) ? NIGHT_COLOUR : BUS_COLOURS[routeIndex % BUS_COLOURS.length];
}

/** Creates the route that is named after `line`. `routeIndex` is its position among the routes sorted by number. */
export function createRoute(line, routeIndex) {
  const { kind, routeNumber, origin, destination, turnaroundIndex } = line;
  const names = turnaroundIndex === null ? [origin, destination] : [origin, destination, origin];
  const colour = getRouteColour(line, routeIndex);
  return { id: routeNumber, shortName: routeNumber, longName: names.join(' – '), kind, colour };
}
