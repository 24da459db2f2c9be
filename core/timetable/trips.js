// In a joined timetable (joinTimetables.js), an outgoing and an incoming trip can share an id. They never share a day.
import { memoizePerTimetable } from './memoize.js';
import { getActiveServices } from './services.js';

/** `trips.indexById` has the later trip of each shared id, and this has the earlier one. */
const getOutgoingIndexById = memoizePerTimetable(1, ({ trips }) => {
  const indexById = new Map();
  if (trips.indexById.size === trips.count) return indexById;
  trips.ids.forEach((id, index) => {
    if (trips.indexById.get(id) !== index) indexById.set(id, index);
  });
  return indexById;
});

/** The trips with `tripId`, the outgoing one first. */
export function listTripIndexes(timetable, tripId) {
  const indexes = [getOutgoingIndexById(timetable).get(tripId), timetable.trips.indexById.get(tripId)];
  return indexes.filter((index) => index !== undefined);
}

export function isTripActive(timetable, tripIndex, day) {
  return getActiveServices(timetable, day)[timetable.trips.serviceIndexes[tripIndex]] === 1;
}

/** The trip with `tripId`, or undefined. Of two, it prefers the one that runs on `day`, which may be null. */
export function findTripIndex(timetable, tripId, day) {
  const tripIndexes = listTripIndexes(timetable, tripId);
  return tripIndexes.find((tripIndex) => day !== null && isTripActive(timetable, tripIndex, day)) ?? tripIndexes[0];
}

/** The route of the trip that findTripIndex gives, or undefined. */
export function findTripRouteIndex(timetable, tripId, day) {
  return timetable.patterns.routeIndexes[timetable.trips.patternIndexes[findTripIndex(timetable, tripId, day)]];
}
