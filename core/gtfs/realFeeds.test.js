import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { listAlerts } from '../alerts/alerts.js';
import { listDayDepartures } from '../departures/board.js';
import { getCallTimes } from '../departures/callTimes.js';
import { decodeRealtime } from '../realtime/decodeRealtime.js';
import { mergeRealtime } from '../realtime/mergeRealtime.js';
import { parseIsoDate } from '../time/serviceDay.js';
import { IS_SKIPPED } from '../timetable/callFlags.js';
import { loadTimetable } from '../timetable/loadTimetable.js';
import { getOrCreate } from './collections.js';
import { importFeed } from './importFeed.js';

const skip = !process.env.REAL_DATA && 'REAL_DATA does not name a directory of real feeds';

// `[feed, stop time count, a weekday with service]`
const FEEDS = [
  ['caltrain', 3498, '2023-11-07'],
  ['kanawha', 34_114, '2023-02-22'],
  ['kingston', 176_768, '2026-01-15'],
  ['las-vegas', 593_797, '2021-06-09'],
  ['mexico-city', 70_714, '2019-05-15'],
  ['porto-alegre', 130_019, '2019-05-15'],
];

const importByFeed = new Map();
const readDataFile = (path) => readFileSync(join(process.env.REAL_DATA, path));
const importRealFeed = (feed) => getOrCreate(importByFeed, feed, () => importFeed(readDataFile(`${feed}/gtfs.zip`)));

function mergeCapture(feed, paths, now) {
  const timetable = loadTimetable(importRealFeed(feed).bytes);
  const nowMs = Date.parse(now);
  const messages = paths.map((path) => decodeRealtime(readDataFile(path), { receivedAtMs: nowMs }));
  return { timetable, nowMs, messages, realtime: mergeRealtime(timetable, messages, nowMs) };
}

describe('real feeds', { skip }, () => {
  for (const [feed, stopTimeCount, date] of FEEDS) {
    test(`imports every trip of ${feed} and lists departures on a weekday`, () => {
      const { bytes, report } = importRealFeed(feed);
      const timetable = loadTimetable(bytes);
      const hasDepartures = (stopIndex) =>
        listDayDepartures({ timetable, nowMs: 0 }, stopIndex, { day: parseIsoDate(date) }).length > 0;
      assert.deepEqual([report.stopTimeCount, report.droppedTripCount], [stopTimeCount, 0]);
      assert.ok(timetable.calls.stopIndexes.some(hasDepartures));
    });
  }

  test("merges Kingston's updates with their added trips and skipped stops", () => {
    const { realtime } = mergeCapture('kingston', ['kingston/trip-updates-1.pb'], '2026-01-15T16:34:20Z');
    assert.deepEqual(realtime.report, { matchedCount: 209, extraTripCount: 19, unknownTripCount: 1 });
    assert.ok([...realtime.liveRuns.byKey.values()].some((run) => run.flags.some((flags) => flags & IS_SKIPPED)));
  });

  test("shows the departure times that Kingston's capture states", () => {
    const { realtime, messages } = mergeCapture('kingston', ['kingston/trip-updates-1.pb'], '2026-01-15T16:34:20Z');
    for (const run of realtime.liveRuns.byKey.values()) {
      const { tripUpdate } = messages[0].tripUpdates.find((entity) => entity.tripUpdate.trip.tripId === run.tripId);
      for (const { stopSequence, departure, scheduleRelationship } of tripUpdate.stopTimeUpdate.slice(0, -1)) {
        const expectedMs = scheduleRelationship === 'SKIPPED' ? null : departure.time * 1000;
        assert.equal(getCallTimes(run, run.sequences.indexOf(stopSequence)).expectedMs, expectedMs);
      }
    }
  });

  test('counts the unknown trips of a capture that is ahead of the timetable', () => {
    const { realtime } = mergeCapture('kingston', ['kingston/trip-updates-mismatched.pb'], '2026-01-16T20:23:00Z');
    assert.deepEqual(realtime.report, { matchedCount: 205, extraTripCount: 5, unknownTripCount: 53 });
  });

  test("locates Caltrain's vehicles within one call of their predictions", () => {
    const paths = ['caltrain/trip-updates.pb', 'caltrain/vehicles.pb'];
    const { realtime, nowMs } = mergeCapture('caltrain', paths, '2023-11-08T01:06:00Z');
    assert.equal(realtime.vehicles.length, 14);
    for (const { id, run, getLocation } of realtime.vehicles) {
      const location = getLocation();
      const predictedPosition = run.departureSeconds.findIndex((seconds) => run.dayStartMs + seconds * 1000 > nowMs);
      assert.ok(Math.abs(location.nextPosition - predictedPosition) <= 1, `vehicle ${id}`);
    }
  });

  test("lists Halifax's alerts against a timetable that knows none of its ids", () => {
    const paths = ['halifax/trip-updates.pb', 'halifax/vehicles.pb', 'halifax/alerts.pb'];
    const context = mergeCapture('caltrain', paths, '2025-11-06T21:04:14Z');
    const alerts = listAlerts(context);
    assert.deepEqual(context.realtime.report, { matchedCount: 0, extraTripCount: 0, unknownTripCount: 511 });
    assert.equal(context.realtime.alerts.length, 46);
    assert.ok(alerts.length > 0 && alerts.every(({ title, description }) => title !== '' && description !== ''));
  });
});
