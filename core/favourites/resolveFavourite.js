// A new feed may renumber stops and routes, or give an old id to another stop. These functions find a stored favourite
// in the current timetable.
import { findNearbyStops } from '../api/nearbyStops.js';
import { getStopRouteIndexes } from '../timetable/stops.js';

const MAX_STOP_MOVE_METRES = 300;
// Less than the width of a road, so that a removed stop never resolves to the one opposite.
const SAME_POSITION_METRES = 5;
const PLACE_RADIUS_METRES = 300;

function findServedStops(network, point, radiusMetres) {
  return findNearbyStops(network, point).filter(
    ({ stopIndex, distanceMetres }) =>
      distanceMetres <= radiusMetres && getStopRouteIndexes(network.timetable, stopIndex).length > 0,
  );
}

function resolveStopId(network, favourite) {
  const { ids, codes, indexById, isStation } = network.timetable.stops;
  if (isStation[indexById.get(favourite.refId)]) return favourite.refId;

  const hasSameId = ({ stopIndex }) => ids[stopIndex] === favourite.refId;
  const hasSameCode = ({ stopIndex }) => favourite.code !== null && codes[stopIndex] === favourite.code;
  const hasSamePosition = ({ distanceMetres }) => distanceMetres <= SAME_POSITION_METRES;

  const candidates = findServedStops(network, favourite, MAX_STOP_MOVE_METRES);
  for (const isMatch of [hasSameCode, hasSamePosition, hasSameId]) {
    const matches = candidates.filter(isMatch);
    if (matches.length > 0) return ids[(matches.find(hasSameId) ?? matches[0]).stopIndex];
  }
  return null;
}

function resolveRouteId({ timetable }, { refId, code, label }) {
  const { ids, shortNames, longNames, indexById } = timetable.routes;
  const matchingIds = ids.filter((_, index) =>
    code === null ? longNames[index] === label : shortNames[index] === code,
  );
  if (matchingIds.includes(refId)) return refId;
  const matchingId = matchingIds.find((id) => longNames[indexById.get(id)] === label) ?? matchingIds[0];
  return matchingId ?? (indexById.has(refId) ? refId : null);
}

/** The current id of a favourite stop or route, or null when it is no longer served. */
export function resolveRefId(network, favourite) {
  return favourite.kind === 'stop' ? resolveStopId(network, favourite) : resolveRouteId(network, favourite);
}

/** The ids of the stops that a favourite place stands for. */
export function listPlaceStopIds(network, place) {
  return findServedStops(network, place, PLACE_RADIUS_METRES).map(
    ({ stopIndex }) => network.timetable.stops.ids[stopIndex],
  );
}
