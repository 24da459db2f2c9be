import { measureLine, projectOntoLine } from '../geo/line.js';
import { getRunPoints } from '../timetable/datedRun.js';
import { getPatternLine, slicePatternColumn } from '../timetable/patterns.js';
import { listCallPositions } from './matchCalls.js';

// Where a run covers a road twice, its times decide: 10 minutes of deviation weigh as much as 30 m of distance.
const METRES_PER_SECOND_OF_DEVIATION = 0.05;
const AT_STOP_METRES = 20;
// Before its departure, a vehicle may stand anywhere in the terminus.
const AT_TERMINUS_METRES = 300;

function getRunGeometry(timetable, run) {
  if (run.patternIndex < 0) {
    const line = measureLine(getRunPoints(timetable, run, 0, run.stopIndexes.length - 1));
    return { line, callOffsetsMetres: line.offsetsMetres };
  }
  return {
    line: getPatternLine(timetable, run.patternIndex),
    callOffsetsMetres: slicePatternColumn(timetable, timetable.calls.shapeOffsetsMetres, run.patternIndex),
  };
}

/** Projects the vehicle onto the stretch of the run that leads to `nextPosition`. */
function projectOntoStretch(run, { line, callOffsetsMetres }, vehicle, nextPosition) {
  const previousPosition = Math.max(0, nextPosition - 1);
  const startMetres = callOffsetsMetres[previousPosition];
  const { offsetMetres, distanceMetres } = projectOntoLine(line, vehicle, startMetres, callOffsetsMetres[nextPosition]);
  const seconds = (vehicle.timeMs - run.dayStartMs) / 1000;
  const deviationSeconds = Math.max(
    0,
    run.departureSeconds[previousPosition] - seconds,
    seconds - run.departureSeconds[nextPosition],
  );
  return { nextPosition, offsetMetres, cost: distanceMetres + deviationSeconds * METRES_PER_SECOND_OF_DEVIATION };
}

/**
 * Locates `vehicle` (`{ lat, lon, timeMs, stopSequence, stopId }`) on `run`. Returns `offsetMetres` along the
 * run's line and `nextPosition`, the call that the vehicle approaches or stands at.
 */
export function locateVehicle(timetable, run, vehicle) {
  const geometry = getRunGeometry(timetable, run);
  const reportedPositions = listCallPositions(timetable, run, vehicle);
  const isReported = reportedPositions.length > 0;
  const { nextPosition, offsetMetres } = (isReported ? reportedPositions : [...run.stopIndexes.keys()])
    .map((position) => projectOntoStretch(run, geometry, vehicle, position))
    .reduce((best, other) => (other.cost < best.cost ? other : best));
  if (isReported || nextPosition === 0) return { nextPosition, offsetMetres };

  const isWaitingToStart = nextPosition === 1 && vehicle.timeMs < run.dayStartMs + run.departureSeconds[0] * 1000;
  const metresPastStop = offsetMetres - geometry.callOffsetsMetres[nextPosition - 1];
  const isAtPreviousStop = metresPastStop < (isWaitingToStart ? AT_TERMINUS_METRES : AT_STOP_METRES);
  return { nextPosition: isAtPreviousStop ? nextPosition - 1 : nextPosition, offsetMetres };
}
