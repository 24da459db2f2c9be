// fast-check arbitraries for small networks. Stops form clusters, so that walks, loops and ties are common.
import fc from 'fast-check';
import { getTestPoint, getTestTimeMs, TEST_DATE } from '../../testing/feedBuilder.js';
import { createAlert, createDelay, createTripUpdate } from '../../testing/realtimeBuilder.js';
import { formatGtfsTime } from '../../time/gtfsTime.js';

const STOP_COUNT = 14;
const DATES = { daily: ['2026-03-09', TEST_DATE, '2026-03-11'], once: [TEST_DATE] };

const createInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const createChoice = (...values) => fc.noBias(fc.constantFrom(...values));
const createArray = (item, minLength, maxLength) => fc.noBias(fc.array(item, { minLength, maxLength, size: 'max' }));
const createFlag = (percent) => createInteger(0, 99).map((value) => value >= 100 - percent);

const offset = fc.record({ east: createInteger(0, 600), north: createInteger(0, 300) });

function roundToStep(value, step) {
  return Math.round(value / step) * step;
}

/** Two stops share a cluster, and the clusters lie on a line from west to east. */
function getStopPosition(stopNumber, { east, north }, stepMetres = 1) {
  return {
    east: Math.floor(stopNumber / 2) * 1300 + roundToStep(east, stepMetres),
    north: roundToStep(north, stepMetres),
  };
}

// A line calls at stops from `firstStop` on within `stopSpan`. Short spans force journeys with many changes.
const line = fc.record({
  firstStop: createInteger(0, STOP_COUNT - 1),
  stopSpan: createChoice(4, 4, 4, 6, STOP_COUNT),
  calls: createArray(
    fc.record({ stop: createInteger(0, 83), noPickup: createFlag(10), noDropOff: createFlag(10) }),
    2,
    5,
  ),
  trips: createArray(
    fc.record({
      startMinutes: createInteger(0, 120),
      hopMinutes: createArray(createInteger(1, 12), 5, 5),
      dwellMinutes: createChoice(0, 0, 2),
      service: createChoice('daily', 'once'),
      isInaccessible: createFlag(10),
    }),
    1,
    7,
  ),
});

const callReference = fc.record({ trip: createInteger(0, 999), call: createInteger(0, 59) });
const qualifier = createChoice('none', 'none', 'route', 'trip');
const rule = fc.record({
  type: createChoice(0, 1, 2, 3, 4, 4, 5),
  minSeconds: createChoice(0, 120, 600),
  from: callReference,
  to: callReference,
  isAtOneStop: createFlag(60),
  fromQualifier: qualifier,
  toQualifier: qualifier,
});
const update = fc.record({
  kind: createChoice('delay', 'delay', 'delay', 'skip', 'cancel', 'duplicate'),
  at: callReference,
  delaySeconds: createInteger(-600, 1500),
});
const closure = fc.record({
  at: callReference,
  isForOneRoute: createFlag(30),
  startMinutes: createInteger(-30, 120),
  durationMinutes: createChoice(15, 60, 3000),
});

function buildTrips(lines, { baseMinutes, stepMinutes, spreadFactor }) {
  return lines.flatMap(({ firstStop, stopSpan, calls, trips }, lineIndex) => {
    const stopIds = calls.map(({ stop }) => `S${(firstStop + (stop % stopSpan)) % STOP_COUNT}`);
    return trips.map((trip, tripIndex) => {
      let minutes = baseMinutes + spreadFactor * trip.startMinutes;
      const callTexts = calls.map(({ noPickup, noDropOff }, index) => {
        const times = [minutes, minutes + trip.dwellMinutes]
          .map((value) => formatGtfsTime(roundToStep(value, stepMinutes) * 60))
          .join('-');
        minutes += trip.dwellMinutes + trip.hopMinutes[index];
        return `${stopIds[index]} ${times}${noPickup ? ' noPickup' : ''}${noDropOff ? ' noDropOff' : ''}`;
      });
      return {
        id: `t${lineIndex}_${tripIndex}`,
        route: `r${lineIndex}`,
        service: trip.service,
        wheelchair: trip.isInaccessible ? 2 : 0,
        calls: callTexts.join(' > '),
        stopIds,
      };
    });
  });
}

function resolveCall(trips, reference) {
  const trip = trips[reference.trip % trips.length];
  const index = reference.call % trip.stopIds.length;
  return { trip, stopId: trip.stopIds[index], stopSequence: index + 1 };
}

function buildTransferRow(trips, { type, minSeconds, isAtOneStop, fromQualifier, toQualifier, ...references }) {
  const [from, to] = [references.from, references.to].map((reference) => resolveCall(trips, reference));
  if (type >= 4) return { transfer_type: type, from_trip_id: from.trip.id, to_trip_id: to.trip.id };
  return {
    transfer_type: type,
    min_transfer_time: minSeconds,
    from_stop_id: from.stopId,
    to_stop_id: isAtOneStop ? from.stopId : to.stopId,
    from_route_id: fromQualifier === 'route' ? from.trip.route : '',
    to_route_id: toQualifier === 'route' ? to.trip.route : '',
    from_trip_id: fromQualifier === 'trip' ? from.trip.id : '',
    to_trip_id: toQualifier === 'trip' ? to.trip.id : '',
  };
}

function buildUpdate(trips, baseMinutes, { kind, at, delaySeconds }, index) {
  const { trip, stopSequence } = resolveCall(trips, at);
  const startDate = TEST_DATE.replaceAll('-', '');
  if (kind === 'delay') return createTripUpdate(trip.id, [createDelay(stopSequence, delaySeconds)], { startDate });
  if (kind === 'skip')
    return createTripUpdate(trip.id, [{ stopSequence, scheduleRelationship: 'SKIPPED' }], { startDate });
  if (kind === 'cancel') return createTripUpdate(trip.id, [], { startDate, scheduleRelationship: 'CANCELED' });
  const tripProperties = {
    tripId: `extra${index}`,
    startDate,
    startTime: formatGtfsTime(baseMinutes * 60 + 3 * delaySeconds),
  };
  return createTripUpdate(trip.id, [], { scheduleRelationship: 'DUPLICATED' }, { tripProperties });
}

function buildClosure(
  trips,
  { baseMinutes, spreadFactor },
  { at, isForOneRoute, startMinutes, durationMinutes },
  index,
) {
  const { trip, stopId } = resolveCall(trips, at);
  const start = getTestTimeMs('00:00') / 1000 + (baseMinutes + spreadFactor * startMinutes) * 60;
  const selector = isForOneRoute ? { stopId, routeId: trip.route } : { stopId };
  const impactPeriod = [{ start, end: start + durationMinutes * 60 }];
  return createAlert(`closure${index}`, [selector], { effect: 'NO_SERVICE', impactPeriod });
}

function buildScenario({ timing, stepMetres, stops, lines, rules, updates, closures, requests, ...rest }) {
  const { baseMinutes, spreadFactor } = timing;
  const trips = buildTrips(lines, timing);
  const feed = {
    stops: Object.fromEntries(
      stops.map((stop, index) => [
        `S${index}`,
        { ...getStopPosition(index, stop.offset, stepMetres), wheelchair: stop.isInaccessible ? 2 : 0 },
      ]),
    ),
    trips: Object.fromEntries(trips.map((trip) => [trip.id, trip])),
    dates: DATES,
    tables: { 'transfers.txt': rules.length > 0 ? rules.map((item) => buildTransferRow(trips, item)) : null },
  };
  return {
    feed,
    baseMinutes,
    updates: [
      ...updates.map((item, index) => buildUpdate(trips, baseMinutes, item, index)),
      ...closures.map((item, index) => buildClosure(trips, timing, item, index)),
    ],
    requests: requests.map((request) => ({ ...request, minutes: spreadFactor * request.minutes })),
    ...rest,
  };
}

const point = fc
  .tuple(createInteger(0, STOP_COUNT - 1), offset)
  .map((values) => getStopPosition(...values))
  .map(({ east, north }) => getTestPoint(east, north));

/**
 * Generates `{ feed, updates, baseMinutes, preferences, to, requests }`. Service starts at `baseMinutes` of the day.
 */
export const scenarioArbitrary = fc
  .record({
    // Coarse steps give exact ties: runs with the same times, hops that take no time, and stops at one position.
    stepMetres: createChoice(1, 1, 300),
    timing: fc.record({
      baseMinutes: createChoice(9 * 60, 23 * 60),
      stepMinutes: createChoice(1, 5, 15),
      // Service that is spread over many hours crosses the end of a schedule slice.
      spreadFactor: createChoice(1, 1, 5),
    }),
    stops: createArray(fc.record({ offset, isInaccessible: createFlag(10) }), STOP_COUNT, STOP_COUNT),
    lines: createArray(line, 6, 18),
    rules: createArray(rule, 0, 16),
    updates: createArray(update, 0, 12),
    closures: createArray(closure, 0, 3),
    preferences: fc.record({ pace: createChoice('normal', 'slow', 'fast'), stepFree: createFlag(20) }),
    to: point,
    requests: createArray(fc.record({ from: point, minutes: createInteger(0, 100), arriveBy: createFlag(50) }), 10, 10),
  })
  .map(buildScenario);
