/** The POSIX time of a stop time update, or null. Some producers write 0 for an unknown time. */
export function getUpdateEpochSeconds({ arrival, departure }) {
  return departure?.time || arrival?.time || null;
}

/** The positions at which `run` calls at `stopId` or, failing that, at another bay of the same station. */
function listStopPositions({ stops }, run, stopId) {
  const stopIndex = stops.indexById.get(stopId);
  if (stopIndex === undefined) return [];
  const positions = [...run.stopIndexes.keys()];
  const exactPositions = positions.filter((position) => run.stopIndexes[position] === stopIndex);
  const stationIndex = stops.isStation[stopIndex] ? stopIndex : stops.parentIndexes[stopIndex];
  if (exactPositions.length > 0 || stationIndex < 0) return exactPositions;
  return positions.filter((position) => stops.parentIndexes[run.stopIndexes[position]] === stationIndex);
}

/** The positions that a call can have: the one with `stopSequence`, or else each visit to `stopId`. */
export function listCallPositions(timetable, run, { stopSequence, stopId }) {
  const position = run.sequences.indexOf(stopSequence);
  return position >= 0 ? [position] : listStopPositions(timetable, run, stopId);
}

/** The one of `positions` that is timetabled nearest to the clock time of `update`, or else the first. */
function selectNearestPosition(run, update, positions) {
  const epochSeconds = getUpdateEpochSeconds(update);
  if (epochSeconds === null) return positions[0];
  const seconds = epochSeconds - run.dayStartMs / 1000;
  const measureGap = (position) => Math.abs(run.scheduledDepartureSeconds[position] - seconds);
  return positions.reduce((best, position) => (measureGap(position) < measureGap(best) ? position : best));
}

/** The update of each position when every update has the sequence of a call, as in most feeds. Otherwise null. */
function matchBySequence({ sequences }, updates) {
  const updateByPosition = new Array(sequences.length).fill(null);
  for (const update of updates) {
    const position = sequences.indexOf(update.stopSequence);
    if (position < 0) return null;
    updateByPosition[position] = update;
  }
  return updateByPosition;
}

/**
 * Returns the stop time update of each position of `run`, or null. Updates that match no call are ignored. An update
 * that matches several visits to a stop gets one that lies between its neighbours in `updates`.
 */
export function matchUpdatesToCalls(timetable, run, updates) {
  const sequenceMatches = matchBySequence(run, updates);
  if (sequenceMatches) return sequenceMatches;

  const matches = updates
    .map((update) => ({ update, positions: listCallPositions(timetable, run, update) }))
    .filter(({ positions }) => positions.length > 0);
  const updateByPosition = new Array(run.stopIndexes.length).fill(null);
  let previousPosition = -1;
  for (const [index, { update, positions }] of matches.entries()) {
    const nextPosition = matches[index + 1]?.positions.at(-1) ?? Infinity;
    const orderedPositions = positions.filter((position) => position > previousPosition && position < nextPosition);
    previousPosition = selectNearestPosition(run, update, orderedPositions.length > 0 ? orderedPositions : positions);
    updateByPosition[previousPosition] = update;
  }
  return updateByPosition;
}
