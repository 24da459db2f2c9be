import { CAN_ALIGHT, CAN_BOARD } from '../timetable/callFlags.js';
import { estimateRowCount, readTable } from './archive.js';
import { assignIndex, GrowableColumn } from './collections.js';
import { BLANK_TIME, collapseWhitespace, NON_NEGATIVE, readTime } from './fields.js';
import { assertWithinLimit, FEED_LIMITS } from './limits.js';
import { precheckRowLimit } from './precheckRowLimit.js';

const FILE_NAME = 'stop_times.txt';
const REQUIRED_COLUMNS = ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'];
const SERVICE_NOT_AVAILABLE = 1;

/** The rows of a trip are usually adjacent, and comparing an id with the previous one is faster than hashing it. */
function createTripLookup(trips) {
  let previousId = null;
  let previousIndex;
  return function findTripIndex(tripId) {
    if (tripId !== previousId) {
      previousId = tripId;
      previousIndex = trips.indexById.get(tripId);
    }
    return previousIndex;
  };
}

function readCallFlags(row) {
  const canBoard = row.parseNumber('pickup_type') !== SERVICE_NOT_AVAILABLE;
  const canAlight = row.parseNumber('drop_off_type') !== SERVICE_NOT_AVAILABLE;
  return (canBoard ? CAN_BOARD : 0) | (canAlight ? CAN_ALIGHT : 0);
}

/**
 * Reads stop times into parallel typed arrays, in file order. `headsignIndexes` index `headsigns`, and a blank
 * distance is NaN. A row with an unknown stop marks its trip `isDropped`.
 */
export function readStopTimes(archive, { stops, trips }, issueLog) {
  precheckRowLimit(archive.get(FILE_NAME), FEED_LIMITS.stopTimeCount);
  const findTripIndex = createTripLookup(trips);
  const indexByHeadsign = new Map();
  const capacity = estimateRowCount(archive, FILE_NAME);
  const columns = {
    tripIndexes: new GrowableColumn(capacity),
    sequences: new GrowableColumn(capacity),
    stopIndexes: new GrowableColumn(capacity),
    arrivalSeconds: new GrowableColumn(capacity),
    departureSeconds: new GrowableColumn(capacity),
    flags: new GrowableColumn(capacity),
    headsignIndexes: new GrowableColumn(capacity),
    distances: new GrowableColumn(capacity, Float32Array),
  };

  let rowCount = 0;
  readTable(archive, FILE_NAME, REQUIRED_COLUMNS, (row) => {
    assertWithinLimit(FILE_NAME, ++rowCount, FEED_LIMITS.stopTimeCount);
    const arrivalText = row.getText('arrival_time');
    // An on-demand (GTFS-Flex) row has a time window instead of a time, and is no call.
    if (!arrivalText && row.getText('start_pickup_drop_off_window')) return;
    const tripIndex = findTripIndex(row.getText('trip_id'));
    if (tripIndex === undefined) {
      issueLog.addRowIssue('unknown_trip', row, 'trip_id');
      return;
    }
    const stopIndex = stops.indexById.get(row.getText('stop_id'));
    if (stopIndex === undefined) {
      issueLog.addRowIssue('unknown_stop', row, 'stop_id');
      trips.list[tripIndex].isDropped = true;
      return;
    }
    const arrivalSeconds = readTime(row, 'arrival_time', BLANK_TIME);
    const hasOneTime = row.getText('departure_time') === arrivalText;
    columns.tripIndexes.push(tripIndex);
    columns.sequences.push(row.getInteger('stop_sequence', NON_NEGATIVE));
    columns.stopIndexes.push(stopIndex);
    columns.arrivalSeconds.push(arrivalSeconds);
    columns.departureSeconds.push(hasOneTime ? arrivalSeconds : readTime(row, 'departure_time', BLANK_TIME));
    columns.flags.push(readCallFlags(row));
    columns.headsignIndexes.push(assignIndex(indexByHeadsign, row.getText('stop_headsign')));
    columns.distances.push(row.parseNumber('shape_dist_traveled'));
  });

  const arrays = Object.entries(columns).map(([name, column]) => [name, column.toArray()]);
  return { ...Object.fromEntries(arrays), headsigns: [...indexByHeadsign.keys()].map(collapseWhitespace) };
}
