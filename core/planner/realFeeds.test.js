// The planner against the exhaustive search on real feeds. The large feeds take minutes, so they run only when
// PLANNER_DESTINATIONS sets the number of destinations for each feed.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { randomLcg } from 'd3-random';
import { importFeed } from '../gtfs/importFeed.js';
import { decodeRealtime } from '../realtime/decodeRealtime.js';
import { mergeRealtime } from '../realtime/mergeRealtime.js';
import { getLocalDay, getServiceDayStartMs } from '../time/serviceDay.js';
import { loadTimetable } from '../timetable/loadTimetable.js';
import { planJourneys } from './planJourneys.js';
import { createPlanner } from './planner.js';
import { assertOptionsMatch } from './testing/assertOptions.js';
import { buildExhaustiveNetwork } from './testing/exhaustiveNetwork.js';
import { createExhaustiveSearch } from './testing/exhaustiveSearch.js';
import { createRandomEnd } from './testing/randomRequests.js';

const DESTINATION_COUNT = Number(process.env.PLANNER_DESTINATIONS ?? 1);
const REQUESTS_PER_DESTINATION = 60;

const SMALL_FEEDS = [
  { name: 'caltrain', now: '2023-11-08T01:06:00Z', realtimeFiles: ['trip-updates.pb'] },
  { name: 'kanawha', now: '2023-02-22T11:00:00Z' },
];
const LARGE_FEEDS = [
  { name: 'kingston', now: '2026-01-15T16:34:13Z', realtimeFiles: ['trip-updates-1.pb'] },
  { name: 'las-vegas', now: '2021-06-09T07:30:00Z' },
  { name: 'porto-alegre', now: '2019-05-15T14:00:00Z' },
];

function loadContext({ name, now, realtimeFiles = [] }) {
  const readFeedFile = (fileName) => readFileSync(join(process.env.REAL_DATA, name, fileName));
  const timetable = loadTimetable(importFeed(readFeedFile('gtfs.zip')).bytes);
  const nowMs = Date.parse(now);
  const messages = realtimeFiles.map((fileName) => decodeRealtime(readFeedFile(fileName), { receivedAtMs: nowMs }));
  return { timetable, nowMs, realtime: mergeRealtime(timetable, messages, nowMs) };
}

/** Compares random requests between now and midnight, in both directions. Returns the number of options compared. */
function compareRandomRequests(context) {
  const { timetable, nowMs } = context;
  const planner = createPlanner({ timetable, streets: null });
  const today = getLocalDay(timetable.timeZone, nowMs);
  const remainingSeconds = (getServiceDayStartMs(timetable.timeZone, today + 1) - nowMs) / 1000;
  const network = buildExhaustiveNetwork(context, { firstDay: today - 1, lastDay: today + 1 }, {});
  const random = randomLcg(0.2012);
  let optionCount = 0;

  for (let destinationIndex = 0; destinationIndex < DESTINATION_COUNT; destinationIndex++) {
    const to = createRandomEnd(timetable, random);
    const findExpectedOptions = createExhaustiveSearch(network, to);
    for (let index = 0; index < REQUESTS_PER_DESTINATION; index++) {
      const timeMs = nowMs + 1000 * Math.floor(random() ** 2 * remainingSeconds);
      const request = { from: createRandomEnd(timetable, random), to, timeMs, arriveBy: index % 2 === 1 };
      const options = planJourneys(planner, request, context);
      assertOptionsMatch({ network, findExpectedOptions, nowMs }, request, options);
      optionCount += options.length;
    }
  }
  return optionCount;
}

describe('real feeds', { skip: !process.env.REAL_DATA && 'REAL_DATA does not name a directory of real feeds' }, () => {
  for (const feed of process.env.PLANNER_DESTINATIONS ? [...SMALL_FEEDS, ...LARGE_FEEDS] : SMALL_FEEDS) {
    test(`the options on ${feed.name} equal those of an exhaustive search`, () => {
      assert.ok(compareRandomRequests(loadContext(feed)) > 0);
    });
  }
});
