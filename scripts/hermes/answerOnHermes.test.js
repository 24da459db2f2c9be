import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerRequest } from '@waslet/core/api/answerRequest.js';
import { createNetwork } from '@waslet/core/api/network.js';
import {
  getDeparturesPath,
  getJourneyPath,
  getJourneysPath,
  getNearbyBoardsPath,
  getSearchPath,
} from '@waslet/core/api/paths.js';
import { importFeed } from '@waslet/core/gtfs/importFeed.js';
import { encodePlaces } from '@waslet/core/places/encodePlaces.js';
import { loadPlaces } from '@waslet/core/places/loadPlaces.js';
import { buildStreetGraph } from '@waslet/core/streets/buildStreetGraph.js';
import { loadStreetGraph } from '@waslet/core/streets/loadStreetGraph.js';
import { buildOsm } from '@waslet/core/streets/testing/osmBuilder.js';
import { buildFeedZip, getTestPoint, getTestTimeMs } from '@waslet/core/testing/feedBuilder.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { answerOnHermes, HERMES_SKIP_REASON } from './answerOnHermes.js';

const FEED = {
  stops: { A: { name: 'Għargħur' }, X: { east: 2100, north: 100 } },
  trips: { t1: 'A 09:00 > B 09:10', t2: { calls: 'X 09:15 > C 09:25', route: 'r2' } },
};
const TOWN = {
  id: 'n1',
  kind: 'town',
  name: 'Ħal Għargħur',
  names: {},
  otherNames: [],
  locality: null,
  ...getTestPoint(50),
};

test("the phone's offline answers on Hermes equal those on Node", { skip: HERMES_SKIP_REASON }, () => {
  const files = {
    timetable: importFeed(buildFeedZip(FEED)).bytes,
    streets: buildStreetGraph(buildOsm(['-300,200 -300,0 2100,0 4000,0', '2100,0 2100,100'])),
    places: encodePlaces({ list: [TOWN], boundaries: [] }),
  };
  const network = createNetwork({
    timetable: loadTimetable(files.timetable),
    streets: loadStreetGraph(files.streets),
    places: loadPlaces(files.places),
  });
  const nowMs = getTestTimeMs('08:45');
  const answerOnNode = (path) => JSON.parse(JSON.stringify(answerRequest({ network, realtime: null, nowMs }, path)));

  const ends = { from: getTestPoint(-300, 200), to: { stopId: 'C' } };
  const [option] = answerOnNode(getJourneysPath(ends)).body.options;
  const paths = [
    getDeparturesPath('A'),
    getNearbyBoardsPath(ends.from),
    getSearchPath('gharghur'),
    getJourneysPath(ends),
    getJourneysPath({ ...ends, arriveBy: getTestTimeMs('10:00') }),
    getJourneyPath(option.id, ends),
  ];
  const responses = answerOnHermes({ files, nowMs, paths }).answers.map((answer) => answer.response);

  assert.ok(responses.every((response) => response.status === 200));
  assert.deepEqual(responses, paths.map(answerOnNode));
});
