import { AIRPORT_ENTRANCE } from './airport.js';
import { WAYPOINTS } from './data/roads.js';
import { projectPoint } from './geometry/plane.js';
import { TOWNS } from './towns.js';
import { VALLETTA_WAYPOINTS } from './valletta.js';

export const POINTS_BY_NAME = new Map([
  ...TOWNS.map(({ name, point }) => [name, point]),
  ...Object.entries(WAYPOINTS).map(([name, [lat, lon]]) => [name, projectPoint(lat, lon)]),
  ...Object.entries(VALLETTA_WAYPOINTS),
  ['Ajruport', AIRPORT_ENTRANCE],
]);

/** Parses a comma-separated list of town names, waypoint names and "lat lon" pairs into `{ name, point }` items. */
export function parseWaypoints(text) {
  return text.split(', ').map((name) => {
    const point = /^\d/.test(name) ? projectPoint(...name.split(' ').map(Number)) : POINTS_BY_NAME.get(name);
    if (!point) throw new Error(`Unknown waypoint "${name}" in "${text}".`);
    return { name, point };
  });
}
