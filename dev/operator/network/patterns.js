import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { groupItems } from '../collections.js';
import { buildProfiles } from './runningTimes.js';
import { listTrips } from './schedule.js';

/** Where a direction has variants, its main line runs this many trips for each trip of a variant. */
const MAIN_LINE_TRIP_COUNT = 3;

function getDirectionId({ calls, turnaroundIndex }, hub) {
  const isInbound = getDistanceMetres(calls.at(-1).stop, hub) < getDistanceMetres(calls[0].stop, hub);
  return isInbound && turnaroundIndex === null ? 1 : 0;
}

/** Groups a route's lines as `[{ directionId, lines }]`: direction 0 leaves `hub`, and the main line comes first. */
export function groupDirections(lines, hub) {
  const sortedLines = lines.toSorted((first, second) => first.calls.length - second.calls.length);
  return [...groupItems(sortedLines, (line) => getDirectionId(line, hub))]
    .map(([directionId, directionLines]) => ({ directionId, lines: directionLines }))
    .sort((first, second) => first.directionId - second.directionId);
}

function getLineIndex(tripIndex, lineCount) {
  const cycleIndex = tripIndex % (MAIN_LINE_TRIP_COUNT + lineCount - 1);
  return Math.max(0, cycleIndex - MAIN_LINE_TRIP_COUNT + 1);
}

/** Creates a pattern for each line of one direction of a route, and shares that direction's trips between them. */
export function buildPatterns({ directionId, lines }, { routeId, serviceLevel, stopByNodeId }) {
  const trips = listTrips({ routeId, directionId, serviceLevel });
  return lines.map((line, lineIndex) => {
    const stopOffsetsMetres = line.calls.map(({ offsetMetres }) => offsetMetres);
    return {
      id: `${routeId}-${directionId}-${lineIndex}`,
      routeId,
      directionId,
      headsign: line.destination,
      turnaround: line.turnaroundIndex === null ? null : { callIndex: line.turnaroundIndex, headsign: line.origin },
      points: line.points,
      stopIds: line.calls.map(({ stop }) => stopByNodeId.get(stop.id).id),
      stopOffsetsMetres,
      profiles: buildProfiles(line.kind, stopOffsetsMetres),
      trips: trips.filter((trip, tripIndex) => getLineIndex(tripIndex, lines.length) === lineIndex),
    };
  });
}
