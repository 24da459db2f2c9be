// A small network at 09:05. Trip t1 is between A and B, 2 minutes late, and stop H has an alert.
import { answerRequest } from '@waslet/core/api/answerRequest.js';
import { createNetwork } from '@waslet/core/api/network.js';
import { buildTimetable, getTestPoint, getTestTimeMs } from '@waslet/core/testing/feedBuilder.js';
import {
  buildRealtime,
  createAlert,
  createDelay,
  createTripUpdate,
  createVehicle,
} from '@waslet/core/testing/realtimeBuilder.js';

export const START_MS = getTestTimeMs('09:05');

const timetable = buildTimetable({
  trips: {
    t1: 'A 09:00 > B 09:10 > C 09:15 > D 09:20',
    t2: 'A 09:30 > B 09:40 > C 09:45 > D 09:50',
    express: { calls: 'B 09:20 > H 09:40', route: 'r2' },
    friday: { calls: 'E 07:00 > F 07:10', route: 'r2', service: 'friday' },
  },
  dates: { daily: ['2026-03-10'], friday: ['2026-03-13'] },
});
const entities = [
  createTripUpdate('t1', [createDelay(2, 120)]),
  createVehicle('v1', 't1', getTestPoint(1000), START_MS),
  createAlert('Roadworks', [{ routeId: 'r2', stopId: 'H' }]),
];
const realtime = buildRealtime(timetable, entities, { nowMs: START_MS });

export const testNetwork = createNetwork({ timetable, premiumStopIds: ['C'] });

/** The real API handlers' `{ status, body }` for `path`. */
export function answerTestRequest(path, nowMs = Date.now()) {
  return answerRequest({ network: testNetwork, realtime, nowMs }, path);
}

/** A `fetch` implementation for requests to the `transit` function. */
export async function fetchFromTestNetwork({ url }) {
  const { status, body } = answerTestRequest(url.slice(url.indexOf('/v1/')));
  return new Response(JSON.stringify(body), { status });
}
