import { CAN_ALIGHT, CAN_BOARD } from '../timetable/callFlags.js';
import { estimateRowCount, readEntryChunks, readTable } from './archive.js';
import { assignIndex, GrowableColumn } from './collections.js';
import { BLANK_TIME, collapseWhitespace, NON_NEGATIVE, readTime } from './fields.js';
import { assertWithinLimit, FEED_LIMITS } from './limits.js';

const FILE_NAME = 'stop_times.txt';
const REQUIRED_COLUMNS = ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'];
const SERVICE_NOT_AVAILABLE = 1;
const MIN_ROW_BYTES = 8;
const LINE_FEED = 10;
const BLANK_ROW_FIRST_BYTES = new Set([...'\r\n\t ,;|'].map((character) => character.charCodeAt(0)));

/** `precedingByte` is the last byte of the previous chunk. */
function countRowStarts(bytes, precedingByte) {
  let count = 0;
  let previousByte = precedingByte;
  for (let index = 0; index < bytes.length; index++) {
    if (previousByte === LINE_FEED && !BLANK_ROW_FIRST_BYTES.has(bytes[index])) count++;
    previousByte = bytes[index];
  }
  return count;
}

/** Counts lines without parsing them, so that a table past the limit is refused in a fraction of the import time. */
function assertLineCountWithinLimit(entry) {
  if (entry.declaredSize < FEED_LIMITS.stopTimeCount.max * MIN_ROW_BYTES) return;
  let lineCount = 0;
  let lastByte = 0;
  for (const chunk of readEntryChunks(entry)) {
    lineCount += countRowStarts(chunk, lastByte);
    lastByte = chunk.at(-1) ?? lastByte;
    assertWithinLimit(FILE_NAME, lineCount, FEED_LIMITS.stopTimeCount);
  }
}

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
  assertLineCountWithinLimit(archive.get(FILE_NAME));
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

  readTable(archive, FILE_NAME, REQUIRED_COLUMNS, (row) => {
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
    assertWithinLimit(FILE_NAME, columns.tripIndexes.length, FEED_LIMITS.stopTimeCount);
  });

  const arrays = Object.entries(columns).map(([name, column]) => [name, column.toArray()]);
  return { ...Object.fromEntries(arrays), headsigns: [...indexByHeadsign.keys()].map(collapseWhitespace) };
}
