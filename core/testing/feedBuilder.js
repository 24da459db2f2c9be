// Builds small GTFS feeds from a specification:
//   trips   { t1: 'A 09:00 > B 09:10-09:12 noPickup > C ? > D 09:30 noDropOff' }, where ? is a blank time,
//           or { t1: { calls, route, service, headsign, direction, shape, wheelchair } }
//   stops   adds or changes stops: { X: eastMetres } or { X: { east, north, name, code, parent, isStation, … } }
//   dates   { serviceId: ['2026-03-10'] }
//   tables  { 'transfers.txt': [{ from_stop_id: 'A', … }] } replaces a table, and null removes it
// By default stops A to H lie 2 km apart from west to east, trips are on route r1 and run only on TEST_DATE in
// Europe/Malta, and sequences are 1, 2, 3.
import { csvFormat } from 'd3-dsv';
import { strToU8, zipSync } from 'fflate';
import { getMetresPerLonDegree, METRES_PER_DEGREE } from '../geo/distance.js';
import { importFeed } from '../gtfs/importFeed.js';
import { buildTimeZone } from '../time/buildTimeZone.js';
import { formatGtfsTime, parseGtfsTime } from '../time/gtfsTime.js';
import { getEpochMs, getWallClock } from '../time/zone.js';
import { loadTimetable } from '../timetable/loadTimetable.js';

/** A Tuesday. */
export const TEST_DATE = '2026-03-10';

const TEST_TIME_ZONE = buildTimeZone('Europe/Malta', Date.UTC(2025, 0), Date.UTC(2029, 0));
const ORIGIN = { lat: 35.9, lon: 14.35 };
const DEFAULT_STOPS = Object.fromEntries([...'ABCDEFGH'].map((id, index) => [id, index * 2000]));

export function getTestPoint(eastMetres, northMetres = 0) {
  return {
    lat: Number((ORIGIN.lat + northMetres / METRES_PER_DEGREE).toFixed(7)),
    lon: Number((ORIGIN.lon + eastMetres / getMetresPerLonDegree(ORIGIN.lat)).toFixed(7)),
  };
}

/** The instant at which clocks in Malta show `clockTime` (`HH:MM` or `HH:MM:SS`) on `date`. */
export function getTestTimeMs(clockTime, date = TEST_DATE) {
  const [year, month, day] = date.split('-').map(Number);
  return getEpochMs(TEST_TIME_ZONE, { year, month, day, second: parseGtfsTime(clockTime) });
}

/** The time that clocks in Malta show at `isoTime`, as `HH:MM`, with seconds only when they are not zero. */
export function formatTestTime(isoTime) {
  const { hour, minute, second } = getWallClock(TEST_TIME_ZONE, Date.parse(isoTime));
  return formatGtfsTime(hour * 3600 + minute * 60 + second).replace(/:00$/, '');
}

/** Rows of shapes.txt from `[eastMetres, northMetres]` pairs. */
export function buildShapeRows(shapeId, coordinates) {
  return coordinates.map(([east, north], index) => {
    const { lat, lon } = getTestPoint(east, north);
    return { shape_id: shapeId, shape_pt_lat: lat, shape_pt_lon: lon, shape_pt_sequence: index + 1 };
  });
}

function buildStopRow([id, definition]) {
  const stop = typeof definition === 'number' ? { east: definition } : definition;
  const { lat, lon } = getTestPoint(stop.east ?? DEFAULT_STOPS[id] ?? 0, stop.north);
  return {
    stop_id: id,
    stop_code: stop.code,
    stop_name: stop.name ?? `Stop ${id}`,
    stop_lat: lat,
    stop_lon: lon,
    location_type: stop.isStation ? 1 : 0,
    parent_station: stop.parent,
    platform_code: stop.platform,
    wheelchair_boarding: stop.wheelchair,
  };
}

function buildTripRow(trip) {
  return {
    route_id: trip.route,
    service_id: trip.service,
    trip_id: trip.id,
    trip_headsign: trip.headsign,
    direction_id: trip.direction,
    shape_id: trip.shape,
    wheelchair_accessible: trip.wheelchair,
  };
}

function buildStopTimeRows(trip) {
  const formatTime = (time) => (time === '?' ? '' : formatGtfsTime(parseGtfsTime(time)));
  return trip.calls.split(' > ').map((call, index) => {
    const [stopId, times, ...restrictions] = call.split(' ');
    const [arrival, departure = arrival] = times.split('-');
    return {
      trip_id: trip.id,
      arrival_time: formatTime(arrival),
      departure_time: formatTime(departure),
      stop_id: stopId,
      stop_sequence: index + 1,
      pickup_type: restrictions.includes('noPickup') ? 1 : 0,
      drop_off_type: restrictions.includes('noDropOff') ? 1 : 0,
    };
  });
}

/** Returns `{ [fileName]: rows }`. */
export function buildFeedTables({ trips, stops = {}, dates = { daily: [TEST_DATE] }, tables = {} }) {
  const tripList = Object.entries(trips).map(([id, definition]) => ({
    id,
    route: 'r1',
    service: 'daily',
    ...(typeof definition === 'string' ? { calls: definition } : definition),
  }));
  const allTables = {
    'agency.txt': [
      {
        agency_id: 'bus',
        agency_name: 'Test Buses',
        agency_url: 'https://bus.example',
        agency_timezone: 'Europe/Malta',
      },
    ],
    'stops.txt': Object.entries({ ...DEFAULT_STOPS, ...stops }).map(buildStopRow),
    'routes.txt': [...new Set(tripList.map((trip) => trip.route))].map((id) => ({
      route_id: id,
      route_short_name: id.replace(/^r(?=\d)/, ''),
      route_long_name: `Route ${id}`,
      route_type: 3,
    })),
    'trips.txt': tripList.map(buildTripRow),
    'stop_times.txt': tripList.flatMap(buildStopTimeRows),
    'calendar_dates.txt': Object.entries(dates).flatMap(([serviceId, serviceDates]) =>
      serviceDates.map((date) => ({ service_id: serviceId, date: date.replaceAll('-', ''), exception_type: 1 })),
    ),
    ...tables,
  };
  return Object.fromEntries(Object.entries(allTables).filter(([, rows]) => rows !== null));
}

/** Zips `{ [path]: content }`, where a content is an array of row objects or the text of the file. */
export function zipTables(tables) {
  const encodeTable = (content) => strToU8(typeof content === 'string' ? content : `${csvFormat(content)}\n`);
  return zipSync(Object.fromEntries(Object.entries(tables).map(([path, content]) => [path, encodeTable(content)])));
}

export function buildFeedZip(specification) {
  return zipTables(buildFeedTables(specification));
}

export function buildTimetable(specification) {
  return loadTimetable(importFeed(buildFeedZip(specification)).bytes);
}
