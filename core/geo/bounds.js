// Bounds are `[west, south, east, north]` in degrees, as in GeoJSON and MapLibre.
import { getMetresPerLonDegree, METRES_PER_DEGREE } from './distance.js';

export function getBounds(points) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

/** The bounds that enclose a circle of `radiusMetres` around `centre`. */
export function getBoundsAround(centre, radiusMetres) {
  const latSpan = radiusMetres / METRES_PER_DEGREE;
  const lonSpan = radiusMetres / getMetresPerLonDegree(centre.lat);
  return [centre.lon - lonSpan, centre.lat - latSpan, centre.lon + lonSpan, centre.lat + latSpan];
}

export function isInsideBounds([west, south, east, north], { lat, lon }) {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
