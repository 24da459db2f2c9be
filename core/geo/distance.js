// A point is `{ lat, lon }` in degrees.
const EARTH_RADIUS_METRES = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

/** Haversine distance between two coordinate pairs, for loops that must not allocate points. */
export function getCoordinateDistanceMetres(fromLat, fromLon, toLat, toLon) {
  const latSine = Math.sin(((toLat - fromLat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((toLon - fromLon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(fromLat * RADIANS_PER_DEGREE) * Math.cos(toLat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getDistanceMetres(from, to) {
  return getCoordinateDistanceMetres(from.lat, from.lon, to.lat, to.lon);
}

/** Metres per degree of longitude at latitude `lat`. */
export function getMetresPerLonDegree(lat) {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Bearing in [0, 360), clockwise from north, on a local flat projection. */
export function getBearingDegrees(from, to) {
  const eastMetres = (to.lon - from.lon) * getMetresPerLonDegree(from.lat);
  const northMetres = (to.lat - from.lat) * METRES_PER_DEGREE;
  return (Math.atan2(eastMetres, northMetres) / RADIANS_PER_DEGREE + 360) % 360;
}
