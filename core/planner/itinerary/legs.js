// The API's Leg records. A ride is `{ datedRun, fromPosition, toPosition, walkMetres, staysAboard }`, where
// `walkMetres` is the walk that precedes it.
import { listRideAlertIds } from '../../alerts/alerts.js';
import { formatInstant } from '../../time/formatInstant.js';
import { IS_LIVE, IS_SKIPPED } from '../../timetable/callFlags.js';
import { getRunHeadsign, identifyRun } from '../../timetable/datedRun.js';
import { summariseRoute } from '../../timetable/routes.js';
import { translateStopName } from '../../timetable/translations.js';
import { findRunVehicle } from '../../vehicles/vehicles.js';
import { describeStopPlace } from './places.js';
import { getRidePolyline, getWalkPolyline } from './polylines.js';

export function getRideDepartureMs({ datedRun, fromPosition }) {
  return datedRun.dayStartMs + datedRun.departureSeconds[fromPosition] * 1000;
}

export function getRideArrivalMs({ datedRun, toPosition }) {
  return datedRun.dayStartMs + datedRun.arrivalSeconds[toPosition] * 1000;
}

export function isRideLive({ datedRun: { flags }, fromPosition, toPosition }) {
  return Boolean((flags[fromPosition] | flags[toPosition]) & IS_LIVE);
}

function getRideStatus({ datedRun: { status, flags }, fromPosition, staysAboard }, skipsAlighting) {
  if (status !== 'running') return 'cancelled';
  const skipsBoarding = !staysAboard && flags[fromPosition] & IS_SKIPPED;
  return skipsBoarding || skipsAlighting ? 'skipped' : 'running';
}

function listPassedStops({ timetable, language }, { datedRun, fromPosition, toPosition }) {
  const { ids, lats, lons } = timetable.stops;
  const stops = [];
  for (let position = fromPosition + 1; position < toPosition; position++) {
    const stopIndex = datedRun.stopIndexes[position];
    stops.push({
      stopId: ids[stopIndex],
      name: translateStopName(timetable, stopIndex, language),
      lat: lats[stopIndex],
      lon: lons[stopIndex],
      stopSequence: datedRun.sequences[position],
      arriveAt: formatInstant(datedRun.dayStartMs + datedRun.arrivalSeconds[position] * 1000),
      skipped: Boolean(datedRun.flags[position] & IS_SKIPPED),
    });
  }
  return stops;
}

/** `change` is the record of changes.js, or null. `continuesAboard` is whether the rider stays aboard after `ride`. */
export function describeRide(plan, ride, { change, continuesAboard }) {
  const { timetable, language } = plan;
  const { datedRun, fromPosition, toPosition } = ride;
  const { tripId, routeId, serviceDate, startTime } = identifyRun(timetable, datedRun);
  const vehicle = findRunVehicle(plan, datedRun);
  const from = describeStopPlace(plan, datedRun.stopIndexes[fromPosition]);
  const to = describeStopPlace(plan, datedRun.stopIndexes[toPosition]);
  const skipsAlighting = !continuesAboard && Boolean(datedRun.flags[toPosition] & IS_SKIPPED);
  return {
    mode: 'bus',
    routeId,
    route: summariseRoute(timetable, datedRun.routeIndex, language),
    headsign: getRunHeadsign(timetable, datedRun, fromPosition, language),
    tripId,
    serviceDate,
    startTime,
    vehicleId: vehicle?.id ?? datedRun.vehicleId,
    occupancy: datedRun.occupancies?.[fromPosition] ?? vehicle?.occupancy ?? null,
    fromStopId: from.stopId,
    toStopId: to.stopId,
    fromStopSequence: datedRun.sequences[fromPosition],
    toStopSequence: datedRun.sequences[toPosition],
    from,
    to,
    departAt: formatInstant(getRideDepartureMs(ride)),
    arriveAt: formatInstant(getRideArrivalMs(ride)),
    scheduledDepartAt: formatInstant(datedRun.dayStartMs + datedRun.scheduledDepartureSeconds[fromPosition] * 1000),
    scheduledArriveAt: formatInstant(datedRun.dayStartMs + datedRun.scheduledArrivalSeconds[toPosition] * 1000),
    live: isRideLive(ride),
    status: getRideStatus(ride, skipsAlighting),
    skipsAlighting,
    stops: listPassedStops(plan, ride),
    staysAboard: ride.staysAboard,
    change,
    alertIds: listRideAlertIds(plan, datedRun, fromPosition, toPosition),
    polyline: getRidePolyline(plan, ride),
  };
}

/** `from` and `to` are ends (see places.js), and `metres` is the measured length of the walk between them. */
export function describeWalk(plan, { from, to, metres, departMs, arriveMs }) {
  return {
    mode: 'walk',
    routeId: null,
    fromStopId: from.place.stopId,
    toStopId: to.place.stopId,
    from: from.place,
    to: to.place,
    departAt: formatInstant(departMs),
    arriveAt: formatInstant(arriveMs),
    metres: Math.max(1, Math.round(metres)),
    polyline: getWalkPolyline(plan, from.location, to.location, metres),
  };
}
