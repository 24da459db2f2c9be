import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { after, describe, test } from 'node:test';
import { buildFeedZip, getTestTimeMs } from '@waslet/core/testing/feedBuilder.js';
import { createDelay, createTripUpdate, encodeRealtime } from '@waslet/core/testing/realtimeBuilder.js';

const NOW_MS = getTestTimeMs('08:55');
const TRIPS = { t1: 'A 09:00 > B 09:10' };

const directory = mkdtempSync(path.join(tmpdir(), 'waslet-ask-'));
after(() => rmSync(directory, { recursive: true }));

function writeFixture(fileName, bytes) {
  writeFileSync(path.join(directory, fileName), bytes);
  return path.join(directory, fileName);
}

const FEED_ARGS = [
  '--feed',
  writeFixture('gtfs.zip', buildFeedZip({ trips: TRIPS })),
  '--now',
  new Date(NOW_MS).toISOString(),
];

const REALTIME_PATH = writeFixture('live.pb', encodeRealtime([createTripUpdate('t1', [createDelay(1, 120)])], NOW_MS));
const DAMAGED_REALTIME_PATH = writeFixture('damaged.pb', '<html>');

const spawnAsk = (args) => spawn(process.execPath, [path.join(import.meta.dirname, 'ask.js'), ...args]);

async function runAsk(args, input) {
  const child = spawnAsk(args);
  child.stdin.end(input);
  const [stdout, stderr, [status]] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'close'),
  ]);
  return { status, stdout, stderr };
}

describe('ask', { concurrency: 2 }, () => {
  test('writes one JSON line per input line, refusals included, and exits with status 0', async () => {
    const { status, stdout } = await runAsk(FEED_ARGS, '/v1/stops/Z/departures\r\n\n/v1/stops?near=x\n/v1/routes/r1');
    const statuses = stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line).status);
    assert.deepEqual({ status, statuses }, { status: 0, statuses: [404, 404, 400, 200] });
  });

  test('answers a line from the realtime file before the input ends', async (t) => {
    const child = spawnAsk([...FEED_ARGS, '--realtime', REALTIME_PATH]);
    t.after(() => child.stdin.end());
    child.stdin.write('/v1/stops/A/departures\n');
    const [line] = await once(createInterface({ input: child.stdout }), 'line');
    assert.equal(Date.parse(JSON.parse(line).body.departures[0].expectedAt), getTestTimeMs('09:02'));
  });

  test('uses one realtime file although another is damaged', async () => {
    const args = [...FEED_ARGS, '--realtime', DAMAGED_REALTIME_PATH, '--realtime', REALTIME_PATH];
    const { stdout, stderr } = await runAsk(args, '/v1/stops/A/departures');
    assert.equal(JSON.parse(stdout).body.departures[0].live, true);
    assert.match(stderr, /damaged\.pb/);
  });

  const incompleteFeed = buildFeedZip({ trips: TRIPS, tables: { 'routes.txt': null } });
  const failures = [
    ['a feed with a missing table', ['--feed', writeFixture('incomplete.zip', incompleteFeed)], /routes\.txt/],
    ['a feed that does not exist', ['--feed', path.join(directory, 'absent.zip')], /absent\.zip/],
    ['a damaged realtime file', [...FEED_ARGS, '--realtime', DAMAGED_REALTIME_PATH], /damaged\.pb/],
    ['an unknown flag', ['--fead', 'gtfs.zip'], /--fead/],
  ];
  for (const [title, args, expectedCause] of failures) {
    test(`exits with status 1 and one line of cause for ${title}`, async () => {
      const { status, stdout, stderr } = await runAsk(args);
      assert.deepEqual([status, stdout, stderr.trimEnd().split('\n').length], [1, '', 1]);
      assert.match(stderr, expectedCause);
    });
  }
});
