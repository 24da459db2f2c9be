// Journeys on a flat grid at the equator. Positions are metres east and north; times are minutes after START_MS.
import { METRES_PER_DEGREE } from '../../geo/distance.js';
import { encodePolyline } from '../../geo/polyline.js';

const START_MS = Date.parse('2027-01-08T11:00:00Z');
const SERVICE_DATE = '2027-01-08';

export const getTimeMs = (minute) => START_MS + minute * 60_000;
const getIsoTime = (minute) => new Date(getTimeMs(minute)).toISOString();

export function createPoint(eastMetres, northMetres = 0) {
  return { lat: northMetres / METRES_PER_DEGREE, lon: eastMetres / METRES_PER_DEGREE };
}

function createPlace(eastMetres) {
  return {
    stopId: `S${eastMetres}`,
    name: `Stop ${eastMetres}`,
    code: null,
    platform: null,
    ...createPoint(eastMetres),
  };
}

/** Each of `calls` is `[eastMetres, minute]`. */
function createLeg(calls) {
  const [startMetres, startMinute] = calls[0];
  const [endMetres, endMinute] = calls[calls.length - 1];
  return {
    from: createPlace(startMetres),
    to: createPlace(endMetres),
    departAt: getIsoTime(startMinute),
    arriveAt: getIsoTime(endMinute),
    polyline: encodePolyline(calls.map(([eastMetres]) => createPoint(eastMetres))),
  };
}

/** `start` and `end` are `[eastMetres, minute]`. */
export function createWalk(start, end) {
  return { ...createLeg([start, end]), mode: 'walk', metres: Math.abs(end[0] - start[0]) };
}

/** A live ride on route `shortName`. Each of `calls` is `[eastMetres, minute]`; stop sequences start at 1. */
export function createRide(shortName, calls, overrides = {}) {
  const leg = createLeg(calls);
  return {
    ...leg,
    mode: 'bus',
    route: { id: shortName, shortName, longName: '', colour: '#0A72BB', textColour: '#FFFFFF', vehicleKind: 'bus' },
    headsign: 'Mosta',
    tripId: `trip-${shortName}`,
    serviceDate: SERVICE_DATE,
    startTime: null,
    fromStopSequence: 1,
    toStopSequence: calls.length,
    scheduledDepartAt: leg.departAt,
    scheduledArriveAt: leg.arriveAt,
    live: true,
    status: 'running',
    staysAboard: false,
    change: null,
    alertIds: [],
    stops: calls.slice(1, -1).map(([eastMetres, minute], index) => ({
      ...createPlace(eastMetres),
      stopSequence: index + 2,
      arriveAt: getIsoTime(minute),
      skipped: false,
    })),
    ...overrides,
  };
}

export function createVehicle(ride, { eastMetres, nextStopSequence, minute }) {
  const { tripId, serviceDate, startTime } = ride;
  return {
    tripId,
    serviceDate,
    startTime,
    nextStopSequence,
    updatedAt: getIsoTime(minute),
    ...createPoint(eastMetres),
  };
}

export function createOption(legs, overrides = {}) {
  const { departAt } = legs[0];
  const { arriveAt } = legs[legs.length - 1];
  return {
    id: legs.map((leg) => leg.tripId ?? 'walk').join('~'),
    departAt,
    arriveAt,
    totalMin: (Date.parse(arriveAt) - Date.parse(departAt)) / 60_000,
    walkMin: 0,
    changes: legs.filter((leg) => leg.change).length,
    live: legs.some((leg) => leg.live),
    lastOfNight: false,
    tight: false,
    problem: null,
    alertIds: [],
    legs,
    ...overrides,
  };
}

/** A walk of 300 m from minute 6, a ride of three stops from minute 10, and a walk that arrives at minute 23. */
export function createDirectOption() {
  // prettier-ignore
  const ride = createRide('13', [[300, 10], [1300, 13], [2300, 16], [3300, 19]]);
  return createOption([createWalk([0, 6], [300, 10]), ride, createWalk([3300, 19], [3600, 23])], { walkMin: 8 });
}
