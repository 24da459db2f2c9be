import { getMetresPerLonDegree, METRES_PER_DEGREE } from '@waslet/core/geo/distance.js';
import { getPointAlongLine, measureLine } from '@waslet/core/geo/line.js';

export const ORIGIN = { lat: 35.9, lon: 14.5 };
export const START_MS = Date.parse('2026-03-10T08:00:00Z');

export function getOffsetPoint(eastMetres, northMetres) {
  return {
    lat: ORIGIN.lat + northMetres / METRES_PER_DEGREE,
    lon: ORIGIN.lon + eastMetres / getMetresPerLonDegree(ORIGIN.lat),
  };
}

/** Runs 100 m east from ORIGIN, then 3 km north. */
export const CORNER_LINE = measureLine([ORIGIN, getOffsetPoint(100, 0), getOffsetPoint(100, 3000)]);

/** A vehicle at `offsetMetres` along CORNER_LINE, reported `seconds` after START_MS. */
export function createVehicle(offsetMetres, seconds, fields) {
  const { lat, lon } = getPointAlongLine(CORNER_LINE, offsetMetres);
  return {
    id: 'bus',
    lat,
    lon,
    offsetMetres,
    bearing: null,
    updatedAt: new Date(START_MS + seconds * 1000).toISOString(),
    route: { shortName: '13', colour: '#0A72BB', textColour: null },
    ...fields,
  };
}
