// The `transit` function of the dev entry, on the Functions emulator. These tests only read.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getDeparturesPath,
  getRoutePath,
  getRoutesPath,
  NETWORK_PATH,
  TIMETABLE_PATH,
} from '@waslet/core/api/paths.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { APP_URL, TRANSIT_URL } from '../addresses.js';

const fetchPath = (path, options) => fetch(TRANSIT_URL + path, options);
const fetchBody = async (path) => (await fetchPath(path)).json();

test("a stop of the operator's timetable lists the route that serves it", async () => {
  const { routes } = await fetchBody(getRoutesPath());
  const { route } = await fetchBody(getRoutePath(routes[0].id));
  const { stop } = await fetchBody(getDeparturesPath(route.stopIds[0]));
  assert.ok(stop.routeIds.includes(route.id));
});

test('a large answer is gzipped only for a client that accepts gzip', async () => {
  const fetchEncoding = async (accepted) =>
    (await fetchPath(getRoutesPath(), { headers: { 'Accept-Encoding': accepted } })).headers.get('Content-Encoding');
  assert.deepEqual([await fetchEncoding('gzip'), await fetchEncoding('identity')], ['gzip', null]);
});

test('an answer that carries the server time cannot be cached', async () => {
  assert.equal((await fetchPath(NETWORK_PATH)).headers.get('Cache-Control'), 'no-store');
});

test('a web page of another origin may read an answer', async () => {
  const { headers } = await fetchPath(NETWORK_PATH, { headers: { Origin: APP_URL } });
  assert.equal(headers.get('Access-Control-Allow-Origin'), '*');
});

test('a method other than GET is refused', async () => {
  const response = await fetchPath(NETWORK_PATH, { method: 'POST' });
  assert.deepEqual([response.status, (await response.json()).error.code], [405, 'method_not_allowed']);
});

test('an id with reserved characters reaches the handler unchanged', async () => {
  const { error } = await fetchBody(getDeparturesPath('Ħ a/b?100%'));
  assert.deepEqual(error, { code: 'stop_not_found', message: 'There is no stop with id "Ħ a/b?100%".' });
});

for (const encoding of ['gzip', 'identity']) {
  test(`the timetable downloads with ${encoding} encoding, in the version that the network reports`, async () => {
    const response = await fetchPath(TIMETABLE_PATH, { headers: { 'Accept-Encoding': encoding } });
    const { version } = loadTimetable(new Uint8Array(await response.arrayBuffer()));
    assert.equal(version, (await fetchBody(NETWORK_PATH)).timetableVersion);
  });
}

test('the timetable is not sent to a client that has its ETag', async () => {
  const etag = (await fetchPath(TIMETABLE_PATH)).headers.get('ETag');
  assert.equal((await fetchPath(TIMETABLE_PATH, { headers: { 'If-None-Match': etag } })).status, 304);
});
