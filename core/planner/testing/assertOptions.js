import assert from 'node:assert/strict';
import { formatIsoDate } from '../../time/serviceDay.js';
import { getRunIdentity } from '../../timetable/datedRun.js';
import { getEpochSeconds, getWalkMetres } from './exhaustiveNetwork.js';

function parseSeconds(instant) {
  return Date.parse(instant) / 1000;
}

function resolveRide(network, leg) {
  const run = network.runs.find(
    ({ tripId, startTime, day }) =>
      tripId === leg.tripId && startTime === leg.startTime && formatIsoDate(day) === leg.serviceDate,
  );
  assert.ok(run, `Trip ${leg.tripId} does not run on ${leg.serviceDate}`);
  const fromPosition = run.sequences.indexOf(leg.fromStopSequence);
  const toPosition = run.sequences.indexOf(leg.toStopSequence);
  const departure = getEpochSeconds(run, 'departureSeconds', fromPosition);
  const arrival = getEpochSeconds(run, 'arrivalSeconds', toPosition);
  assert.deepEqual([parseSeconds(leg.departAt), parseSeconds(leg.arriveAt)], [departure, arrival]);
  assert.ok(fromPosition < toPosition);
  return { run, fromPosition, toPosition, departure, arrival, staysAboard: leg.staysAboard };
}

/** Asserts that `ride` can follow `previous`. Returns the metres walked between them. */
function assertConnection(network, previous, ride) {
  if (ride.staysAboard) {
    assert.ok(network.listContinuations(previous.run).includes(ride.run), 'No in-seat transfer links the runs');
    return 0;
  }
  const footpath = network.footpaths[previous.run.stopIndexes[previous.toPosition]].find(
    ({ stopIndex }) => stopIndex === ride.run.stopIndexes[ride.fromPosition],
  );
  assert.ok(footpath, 'The walk at a change is too long');
  assert.ok(network.canAlight(previous.run, previous.toPosition) && network.canBoard(ride.run, ride.fromPosition));
  assert.ok(ride.departure - previous.arrival >= network.getChangeSeconds(footpath, previous.run, ride.run));
  return footpath.metres;
}

/** Asserts that a rider can make `option` on its `rides`. Returns the metres that it walks. */
function assertFeasible(network, { from, to }, option, rides) {
  if (rides.length === 0) return getWalkMetres(from, to);

  const [first, last] = [rides[0], rides.at(-1)];
  const firstMetres = getWalkMetres(from, network.points[first.run.stopIndexes[first.fromPosition]]);
  const lastMetres = getWalkMetres(network.points[last.run.stopIndexes[last.toPosition]], to);
  assert.ok(network.canBoard(first.run, first.fromPosition) && network.canAlight(last.run, last.toPosition));
  assert.equal(parseSeconds(option.departAt), first.departure - network.getWalkSeconds(firstMetres));
  assert.equal(parseSeconds(option.arriveAt), last.arrival + network.getWalkSeconds(lastMetres));
  return rides
    .slice(1)
    .reduce((sum, ride, index) => sum + assertConnection(network, rides[index], ride), firstMetres + lastMetres);
}

function formatJourney({ departure, arrival, changes, metres }) {
  const formatSeconds = (seconds) => new Date(seconds * 1000).toISOString();
  return `${formatSeconds(departure)} to ${formatSeconds(arrival)}, ${changes} changes, ${metres.toFixed(0)} m`;
}

function resolveOption(network, request, option) {
  const rides = option.legs.filter((leg) => leg.mode === 'bus').map((leg) => resolveRide(network, leg));
  return {
    departure: parseSeconds(option.departAt),
    arrival: parseSeconds(option.arriveAt),
    changes: option.changes,
    metres: assertFeasible(network, request, option, rides),
    runs: rides.map((ride) => ride.run),
  };
}

/**
 * Asserts that each of `options` is feasible and has runs of its own, and that they have the times, changes and walking
 * that `findExpectedOptions` (see exhaustiveSearch.js) gives.
 */
export function assertOptionsMatch({ network, findExpectedOptions, nowMs }, request, options) {
  const actualOptions = options.map((option) => resolveOption(network, request, option));
  const runKeys = actualOptions.map(({ runs }) => runs.map(getRunIdentity).join());
  assert.equal(new Set(runKeys).size, options.length, 'Two options have the same runs');

  const findShownRuns = ({ departure, arrival }) =>
    actualOptions.find(
      (option) => option.runs.length > 0 && option.departure === departure && option.arrival === arrival,
    )?.runs;
  const expectedOptions = findExpectedOptions(request, nowMs, findShownRuns);
  assert.deepEqual(actualOptions.map(formatJourney), expectedOptions.map(formatJourney));
}
