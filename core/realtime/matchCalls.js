/** The POSIX time of a stop time update, or null. Some producers write 0 for an unknown time. */
export function getUpdateEpochSeconds({ arrival, departure }) {
  return departure?.time || arrival?.time || null;
}

/** The positions at which `run` calls at `stopId` or, failing that, at another bay of the same station. */
export function listStopPositions({ stops }, run, stopId) {
  const stopIndex = stops.indexById.get(stopId);
  if (stopIndex === undefined) return [];
  const positions = [...run.stopIndexes.keys()];
  const exactPositions = positions.filter((position) => run.stopIndexes[position] === stopIndex);
  const stationIndex = stops.isStation[stopIndex] ? stopIndex : stops.parentIndexes[stopIndex];
  if (exactPositions.length > 0 || stationIndex < 0) return exactPositions;
  return positions.filter((position) => stops.parentIndexes[run.stopIndexes[position]] === stationIndex);
}

/** Of several visits to the update's stop: one after `previousPosition`, and of those the nearest in time. */
function findPositionByStop(timetable, run, update, previousPosition) {
  const positions = listStopPositions(timetable, run, update.stopId);
  const laterPositions = positions.filter((position) => position > previousPosition);
  const candidates = laterPositions.length > 0 ? laterPositions : positions;
  const epochSeconds = getUpdateEpochSeconds(update);
  if (epochSeconds === null) return candidates[0] ?? -1;
  const seconds = epochSeconds - run.dayStartMs / 1000;
  const measureGap = (position) => Math.abs(run.scheduledDepartureSeconds[position] - seconds);
  return candidates.sort((first, second) => measureGap(first) - measureGap(second))[0] ?? -1;
}

/** The position of the call that `update` is about, by its sequence or else by its stop; -1 when there is none. */
export function findUpdatePosition(timetable, run, update, previousPosition = -1) {
  const position = run.sequences.indexOf(update.stopSequence);
  return position >= 0 ? position : findPositionByStop(timetable, run, update, previousPosition);
}

/** Returns the stop time update of each position of `run`, or null. Updates that match no call are ignored. */
export function matchUpdatesToCalls(timetable, run, updates) {
  const updateByPosition = new Array(run.stopIndexes.length).fill(null);
  let previousPosition = -1;
  for (const update of updates) {
    const position = findUpdatePosition(timetable, run, update, previousPosition);
    if (position < 0) continue;
    updateByPosition[position] = update;
    previousPosition = position;
  }
  return updateByPosition;
}
