import { readTable } from './archive.js';
import { indexRecords } from './collections.js';
import { FeedError } from './feedError.js';
import { addUniqueRecord, NON_NEGATIVE, readDisplayText, readTime, readWheelchair } from './fields.js';
import { assertWithinLimit, FEED_LIMITS } from './limits.js';

/** Reads trips as `{ list, indexById }`. A trip with an unknown route or service is marked `isDropped`. */
export function readTrips(archive, { routes, services }, issueLog) {
  const tripById = new Map();
  readTable(archive, 'trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    const routeIndex = routes.indexById.get(row.getText('route_id')) ?? -1;
    const serviceIndex = services.indexById.get(row.getText('service_id')) ?? -1;
    if (routeIndex < 0) issueLog.addRowIssue('unknown_route', row, 'route_id');
    if (serviceIndex < 0) issueLog.addRowIssue('unknown_service', row, 'service_id');
    const trip = {
      id: row.getRequiredText('trip_id'),
      routeIndex,
      serviceIndex,
      headsign: readDisplayText(row, 'trip_headsign', issueLog),
      directionId: [0, 1].indexOf(row.parseNumber('direction_id')),
      shapeId: row.getText('shape_id'),
      wheelchair: readWheelchair(row, 'wheelchair_accessible'),
      headways: [],
      isDropped: routeIndex < 0 || serviceIndex < 0,
    };
    addUniqueRecord(tripById, trip, row, issueLog);
  });
  if (tripById.size === 0) throw new FeedError('trips.txt has no rows');
  return indexRecords(tripById.values());
}

/** Adds `{ startSeconds, endSeconds, headwaySeconds, isExact }` to the `headways` of each trip in frequencies.txt. */
export function readFrequencies(archive, trips, issueLog) {
  let runCount = 0;
  readTable(archive, 'frequencies.txt', ['trip_id', 'start_time', 'end_time', 'headway_secs'], (row) => {
    const trip = trips.list[trips.indexById.get(row.getText('trip_id'))];
    if (!trip) {
      issueLog.addRowIssue('unknown_trip', row, 'trip_id');
      return;
    }
    const startSeconds = readTime(row, 'start_time');
    const endSeconds = readTime(row, 'end_time');
    const headwaySeconds = row.getInteger('headway_secs', { ...NON_NEGATIVE, min: 1 });
    runCount += Math.max(0, Math.ceil((endSeconds - startSeconds) / headwaySeconds));
    assertWithinLimit('frequencies.txt', runCount, FEED_LIMITS.runCount);
    trip.headways.push({ startSeconds, endSeconds, headwaySeconds, isExact: row.parseNumber('exact_times') === 1 });
  });
}
