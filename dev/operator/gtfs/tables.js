// The GTFS tables of a network. Each lister yields batches of rows, which keeps the large tables out of memory.
import { formatGtfsTime } from '@waslet/core/time/gtfsTime.js';
import {
  CALENDAR_END_DATE,
  CALENDAR_START_DATE,
  getServiceId,
  SERVICE_IDS,
  TIME_ZONE_NAME,
} from '../network/calendar.js';
import { ROUTE_TEXT_COLOUR } from '../network/routes.js';

export const AGENCY_ID = 'local';

const ROUTE_TYPES = { bus: 3, ferry: 4 };
const LOCATION_TYPES = { stop: 0, station: 1 };
const WHEELCHAIR = { accessible: 1, inaccessible: 2 };
const DAY_COLUMNS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

function* listAgencies() {
  yield [
    {
      agency_id: AGENCY_ID,
      agency_name: 'Waslet Local Operator',
      agency_url: 'https://operator.example',
      agency_timezone: TIME_ZONE_NAME,
      agency_lang: 'en',
    },
  ];
}

function* listCalendars() {
  yield SERVICE_IDS.map((serviceId) => ({
    service_id: serviceId,
    ...Object.fromEntries(DAY_COLUMNS.map((column, index) => [column, Number(getServiceId(index) === serviceId)])),
    start_date: CALENDAR_START_DATE,
    end_date: CALENDAR_END_DATE,
  }));
}

function createStopRow({ id, code, name, lat, lon, stationId, platformCode, isAccessible = true }, locationType) {
  return {
    stop_id: id,
    stop_code: code,
    stop_name: name,
    stop_lat: lat.toFixed(6),
    stop_lon: lon.toFixed(6),
    location_type: locationType,
    parent_station: stationId,
    platform_code: platformCode,
    wheelchair_boarding: isAccessible ? WHEELCHAIR.accessible : WHEELCHAIR.inaccessible,
  };
}

function* listStops({ stations, stops }) {
  yield [
    ...stations.map((station) => createStopRow(station, LOCATION_TYPES.station)),
    ...stops.map((stop) => createStopRow(stop, LOCATION_TYPES.stop)),
  ];
}

function* listRoutes({ routes }) {
  yield routes.map((route) => ({
    route_id: route.id,
    agency_id: AGENCY_ID,
    route_short_name: route.shortName,
    route_long_name: route.longName,
    route_type: ROUTE_TYPES[route.kind],
    route_color: route.colour,
    route_text_color: ROUTE_TEXT_COLOUR,
  }));
}

function* listShapes({ patterns }) {
  for (const pattern of patterns) {
    yield pattern.points.map(({ lat, lon }, index) => ({
      shape_id: pattern.id,
      shape_pt_lat: lat.toFixed(6),
      shape_pt_lon: lon.toFixed(6),
      shape_pt_sequence: index + 1,
    }));
  }
}

function* listTrips({ patterns }) {
  yield patterns.flatMap((pattern) =>
    pattern.trips.map((trip) => ({
      route_id: pattern.routeId,
      service_id: trip.serviceId,
      trip_id: trip.id,
      trip_headsign: pattern.headsign,
      direction_id: pattern.directionId,
      shape_id: pattern.id,
      wheelchair_accessible: WHEELCHAIR.accessible,
    })),
  );
}

function* listStopTimes({ patterns }) {
  for (const { trips, stopIds, profiles, turnaround } of patterns) {
    for (const trip of trips) {
      const times = profiles[trip.period].map((seconds) => formatGtfsTime(trip.startSeconds + seconds));
      yield stopIds.map((stopId, index) => ({
        trip_id: trip.id,
        arrival_time: times[index],
        departure_time: times[index],
        stop_id: stopId,
        stop_sequence: index + 1,
        stop_headsign: turnaround && index >= turnaround.callIndex ? turnaround.headsign : null,
      }));
    }
  }
}

export const ROW_LISTERS = {
  'agency.txt': listAgencies,
  'calendar.txt': listCalendars,
  'stops.txt': listStops,
  'routes.txt': listRoutes,
  'shapes.txt': listShapes,
  'trips.txt': listTrips,
  'stop_times.txt': listStopTimes,
};
