import { CsvError } from '../csv/csvError.js';
import { getBounds } from '../geo/bounds.js';
import { buildTimeZone } from '../time/buildTimeZone.js';
import { formatIsoDate, MS_PER_DAY } from '../time/serviceDay.js';
import { encodeTimetable } from '../timetable/format.js';
import { assertRequiredTables, openArchive } from './archive.js';
import { buildTables } from './buildTables.js';
import { compileTrips } from './compileTrips.js';
import { FeedError } from './feedError.js';
import { IssueLog } from './issueLog.js';
import { readAgencies } from './readAgencies.js';
import { readRoutes } from './readRoutes.js';
import { findActiveDayRange, readServices } from './readServices.js';
import { readShapes } from './readShapes.js';
import { readStops } from './readStops.js';
import { readStopTimes } from './readStopTimes.js';
import { readTransfers } from './readTransfers.js';
import { readTranslations } from './readTranslations.js';
import { readFrequencies, readTrips } from './readTrips.js';

// The app also shows past bookings and future alerts, so the stored zone extends beyond the feed's dates. The fixed
// range bounds its size when a calendar is open-ended.
const ZONE_MARGIN_DAYS = 3 * 365;
const ZONE_START_MS = Date.UTC(2000, 0);
const ZONE_END_MS = Date.UTC(2070, 0);

function buildFeedTimeZone(name, { firstDay, lastDay }) {
  const fromMs = Math.max(ZONE_START_MS, (firstDay - ZONE_MARGIN_DAYS) * MS_PER_DAY);
  const toMs = Math.min(ZONE_END_MS, (lastDay + ZONE_MARGIN_DAYS) * MS_PER_DAY);
  return buildTimeZone(name, fromMs, toMs);
}

/** The bounds of the served stops. Exporters write 0, 0 for an unknown position, so that point does not count. */
function getNetworkBounds(stops, patterns) {
  const servedStops = patterns.flatMap(({ stopIndexes }) => stopIndexes.map((stopIndex) => stops.list[stopIndex]));
  const locatedStops = servedStops.filter(({ lat, lon }) => lat !== 0 || lon !== 0);
  return getBounds(locatedStops.length > 0 ? locatedStops : servedStops);
}

function requireActiveDayRange(services, trips, issueLog) {
  if (trips.list.length === 0) {
    const causes = issueLog.listIssues().map(({ code, count, example }) => `${code} (${count}, first at ${example})`);
    throw new FeedError(`The feed has no usable trip: ${causes.join('; ')}`);
  }
  const dayRange = findActiveDayRange(new Set(trips.list.map(({ serviceIndex }) => services.list[serviceIndex])));
  if (!dayRange) throw new FeedError('calendar.txt and calendar_dates.txt give no date on which a trip runs');
  return dayRange;
}

function importArchive(archive) {
  const issueLog = new IssueLog();
  const { agencies, timeZoneName, language } = readAgencies(archive);
  const stops = readStops(archive, issueLog);
  const routes = readRoutes(archive, agencies, issueLog);
  const services = readServices(archive);
  const listedTrips = readTrips(archive, { routes, services }, issueLog);
  readFrequencies(archive, listedTrips, issueLog);
  const stopTimes = readStopTimes(archive, { stops, trips: listedTrips }, issueLog);
  const shapes = readShapes(archive, issueLog);

  const { trips, patterns } = compileTrips({ stops, shapes, trips: listedTrips, stopTimes }, issueLog);
  const dayRange = requireActiveDayRange(services, trips, issueLog);
  const properties = {
    agencies,
    language,
    ...dayRange,
    timeZone: buildFeedTimeZone(timeZoneName, dayRange),
    bounds: getNetworkBounds(stops, patterns),
    transfers: readTransfers(archive, { stops, routes, trips }, issueLog),
    translations: readTranslations(archive),
  };
  const tables = buildTables({ stops, routes, services, shapes, trips, patterns, stopHeadsigns: stopTimes.headsigns });

  const report = {
    stopCount: stops.list.length,
    routeCount: routes.list.length,
    tripCount: trips.list.length,
    stopTimeCount: stopTimes.tripIndexes.length,
    firstDate: formatIsoDate(dayRange.firstDay),
    lastDate: formatIsoDate(dayRange.lastDay),
    droppedTripCount: listedTrips.list.length - trips.list.length,
    issues: issueLog.listIssues(),
  };
  return { bytes: encodeTimetable({ properties, tables }), report };
}

/**
 * Compiles a GTFS zip into the stored timetable that `loadTimetable` reads. Returns `{ bytes, report }`.
 * Throws a FeedError that names the cause when the feed cannot be used.
 */
export function importFeed(zipBytes) {
  const archive = openArchive(zipBytes);
  assertRequiredTables(archive);
  try {
    return importArchive(archive);
  } catch (cause) {
    throw cause instanceof CsvError ? new FeedError(cause.message, { cause }) : cause;
  }
}
