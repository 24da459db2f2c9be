// Web Mercator, as MapLibre uses it. The map never rotates or tilts, so a view is just `{ centre, zoom }`.
import { getMetresPerLonDegree, RADIANS_PER_DEGREE } from '@waslet/core/geo/distance.js';

const TILE_SIZE = 512;

function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns `{ x, y }` in points from the north-west corner of the world at `zoom`. */
export function projectPoint({ lat, lon }, zoom) {
  const worldSize = getWorldSize(zoom);
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }, zoom) {
  const worldSize = getWorldSize(zoom);
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}

export function getMetresPerPoint({ centre, zoom }) {
  return (getMetresPerLonDegree(centre.lat) * 360) / getWorldSize(zoom);
}
