import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildTimetable, getTestTimeMs } from '../testing/feedBuilder.js';
import { buildRealtime } from '../testing/realtimeBuilder.js';
import { getLocalDay } from '../time/serviceDay.js';
import { planJourneys } from './planJourneys.js';
import { createPlanner } from './planner.js';
import { refreshJourney } from './refreshJourney.js';
import { assertOptionsMatch } from './testing/assertOptions.js';
import { buildExhaustiveNetwork } from './testing/exhaustiveNetwork.js';
import { createExhaustiveSearch } from './testing/exhaustiveSearch.js';
import { scenarioArbitrary } from './testing/randomNetwork.js';

const SEED = Number(process.env.PLANNER_SEED ?? 2012);
const NETWORK_COUNT = Number(process.env.PLANNER_NETWORKS ?? 100);

function loadScenario({ feed, updates, baseMinutes, preferences, to, requests }) {
  const timetable = buildTimetable(feed);
  const nowMs = getTestTimeMs('00:00') + (baseMinutes - 10) * 60_000;
  return {
    planner: createPlanner({ timetable, streets: null }),
    context: { timetable, nowMs, realtime: buildRealtime(timetable, updates, { nowMs }) },
    requests: requests.map(({ from, minutes, arriveBy }) => ({
      from,
      to,
      arriveBy,
      timeMs: nowMs + (arriveBy ? minutes + 90 : minutes) * 60_000,
      ...preferences,
    })),
  };
}

test('the options equal those of an exhaustive search on random networks with live data, in both directions', () => {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const { planner, context, requests } = loadScenario(scenario);
    const today = getLocalDay(context.timetable.timeZone, context.nowMs);
    const network = buildExhaustiveNetwork(context, { firstDay: today - 1, lastDay: today + 1 }, scenario.preferences);
    const reference = {
      network,
      findExpectedOptions: createExhaustiveSearch(network, scenario.to),
      nowMs: context.nowMs,
    };
    for (const request of requests) assertOptionsMatch(reference, request, planJourneys(planner, request, context));
  });
  fc.assert(property, { seed: SEED, numRuns: NETWORK_COUNT, endOnFailure: true });
});

test('refreshing an option on unchanged data returns it unchanged and without a problem', () => {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const { planner, context, requests } = loadScenario(scenario);
    for (const request of requests) {
      for (const option of planJourneys(planner, request, context)) {
        const expected = { ...option, lastOfNight: false, problem: null };
        assert.deepEqual(refreshJourney(planner, { ...request, id: option.id }, context), expected);
      }
    }
  });
  fc.assert(property, { seed: SEED, numRuns: Math.ceil(NETWORK_COUNT / 5), endOnFailure: true });
});
