import { getMetresPerLonDegree, METRES_PER_DEGREE } from '../../geo/distance.js';
import { getStopPoint } from '../../timetable/stops.js';

const MAX_OFFSET_METRES = 300;

/** Returns a point up to 300 m along each axis from a random stop. `random()` gives numbers in [0, 1). */
export function createRandomEnd(timetable, random) {
  const { lat, lon } = getStopPoint(timetable, Math.floor(random() * timetable.stops.count));
  const createOffsetMetres = () => (2 * random() - 1) * MAX_OFFSET_METRES;
  return {
    lat: Number((lat + createOffsetMetres() / METRES_PER_DEGREE).toFixed(5)),
    lon: Number((lon + createOffsetMetres() / getMetresPerLonDegree(lat)).toFixed(5)),
  };
}
