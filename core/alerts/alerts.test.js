import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceMetres } from '../geo/distance.js';
import { buildContext, createTimeEvent } from '../testing/contextBuilder.js';
import { formatTestTime, getTestPoint, TEST_DATE } from '../testing/feedBuilder.js';
import { buildRealtime, createAlert } from '../testing/realtimeBuilder.js';
import { parseIsoDate } from '../time/serviceDay.js';
import { createDatedRun } from '../timetable/datedRun.js';
import { listAlerts, listRideAlertIds } from './alerts.js';

const { timetable, nowMs } = buildContext({
  stops: { hub: { east: 8000, isStation: true }, E: { parent: 'hub' } },
  trips: {
    t1: { calls: 'A 09:00 > B 09:10 > C 09:20', direction: 0 },
    t2: { calls: 'D 09:00 > A 09:20', direction: 1 },
    t3: { calls: 'B 09:00 > E 09:20', route: 'r2' },
  },
});
const ON_ROUTE = [{ routeId: 'r1' }];

const buildAlertContext = (entities, ageSeconds) => ({
  timetable,
  nowMs,
  realtime: buildRealtime(timetable, entities, { nowMs, ageSeconds }),
});
const findAlert = (fields, language) =>
  listAlerts({ ...buildAlertContext([createAlert('a1', ON_ROUTE, fields)]), language })[0];
const createPeriod = (start, end) => ({
  start: start && createTimeEvent(start).time,
  end: end && createTimeEvent(end).time,
});
const createText = (entries) => ({ translation: entries.map(([language, text]) => ({ language, text })) });

/** The ids of the stops and routes at which an alert with `selectors` shows, once per listing. */
function formatScope(selectors) {
  const context = buildAlertContext([createAlert('a1', selectors)]);
  const stopIds = timetable.stops.ids.flatMap((id, stopIndex) => listAlerts(context, { stopIndex }).map(() => id));
  const routeIds = timetable.routes.ids.flatMap((id, routeIndex) => listAlerts(context, { routeIndex }).map(() => id));
  return [...stopIds, ...routeIds].join(' ');
}

function listFirstRideAlertIds(entities) {
  return listRideAlertIds(buildAlertContext(entities), createDatedRun(timetable, 0, parseIsoDate(TEST_DATE)), 0, 2);
}

const SCOPES = [
  ['a route at each of its stops', [{ routeId: 'r2' }], 'B E hub r2'],
  ['two routes once at a shared stop', [{ routeId: 'r1' }, { routeId: 'r2' }], 'A B C D E hub r1 r2'],
  ['a route at one stop at that stop and route only', [{ routeId: 'r1', stopId: 'B' }], 'B r1'],
  ['a stop at that stop only', [{ stopId: 'C' }], 'C'],
  ['a station at its bays', [{ stopId: 'hub' }], 'E hub'],
  ['one direction at the stops of that direction', [{ routeId: 'r1', directionId: 0 }], 'A B C r1'],
  ['a trip at the stops of that trip', [{ trip: { tripId: 't2' } }], 'A D r1'],
  ['an agency everywhere', [{ agencyId: 'bus' }], 'A B C D E F G H hub r1 r2'],
  ["an agency's route on that route only", [{ agencyId: 'bus', routeId: 'r2' }], 'B E hub r2'],
  ['a route type on the routes of that type', [{ routeType: 3 }], 'A B C D E hub r1 r2'],
  ['route type 0 nowhere in a bus network', [{ routeType: 0 }], ''],
  [
    'contradictory fields nowhere',
    [
      { routeId: 'r1', routeType: 4 },
      { routeId: 'r2', stopId: 'A' },
    ],
    '',
  ],
  ['unknown ids nowhere', [{ agencyId: 'x' }, { routeId: 'x' }, { stopId: 'x' }, { trip: { tripId: 'x' } }], ''],
  ['an empty selector nowhere', [{}], ''],
];

for (const [description, selectors, expected] of SCOPES) {
  test(`shows an alert about ${description}`, () => {
    assert.equal(formatScope(selectors), expected);
  });
}

test('gives a route the alerts of its own stops with includeStopAlerts', () => {
  const context = buildAlertContext([createAlert('own', [{ stopId: 'C' }]), createAlert('other', [{ stopId: 'E' }])]);
  const alertIds = listAlerts(context, { routeIndex: 0, includeStopAlerts: true }).map(({ id }) => id);
  assert.deepEqual(alertIds, ['own']);
});

test('lists the routes of a selected route type in routeIds', () => {
  assert.deepEqual(findAlert({ informedEntity: [{ routeType: 3 }] }).routeIds, ['r1', 'r2']);
});

test('includes the start of a period and excludes its end', () => {
  const isActive = (period) => findAlert({ activePeriod: [period] }) !== undefined;
  const periods = [createPeriod('08:50', '09:00'), createPeriod('08:00', '08:50'), createPeriod('08:50:01')];
  assert.deepEqual(periods.map(isActive), [true, false, false]);
});

test('reports the time of the message as an open start', () => {
  const entity = createAlert('a1', ON_ROUTE, { activePeriod: [createPeriod(undefined, '09:00')] });
  const [{ startsAt, hasOpenStart }] = listAlerts(buildAlertContext([entity], 60));
  assert.deepEqual([formatTestTime(startsAt), hasOpenStart], ['08:49', true]);
});

test('prefers the communication period to the active period', () => {
  const { endsAt } = findAlert({
    activePeriod: [createPeriod('08:00', '09:00')],
    communicationPeriod: [createPeriod('08:00', '09:30')],
  });
  assert.equal(formatTestTime(endsAt), '09:30');
});

test('reports an open end as null', () => {
  assert.equal(findAlert({ activePeriod: [createPeriod('08:00')] }).endsAt, null);
});

test('reports the current one of several periods', () => {
  const { startsAt, endsAt } = findAlert({
    activePeriod: [createPeriod('06:00', '07:00'), createPeriod('08:30', '09:30')],
  });
  assert.deepEqual([startsAt, endsAt].map(formatTestTime), ['08:30', '09:30']);
});

test('keeps an alert with no period while it is in the feed, however old the header', () => {
  assert.equal(listAlerts(buildAlertContext([createAlert('a1', ON_ROUTE)], 3600)).length, 1);
});

test("selects the rider's language, then English", () => {
  const headerText = createText([
    ['it', 'Deviazione'],
    ['en-GB', 'Diversion'],
    ['MT', 'Devjazzjoni'],
  ]);
  assert.deepEqual(
    ['mt', 'fr', undefined].map((language) => findAlert({ headerText }, language).title),
    ['Devjazzjoni', 'Diversion', 'Diversion'],
  );
});

test('selects text with no language before text in another language', () => {
  assert.equal(
    findAlert(
      {
        headerText: createText([
          ['it', 'Deviazione'],
          [undefined, 'Diversion'],
        ]),
      },
      'mt',
    ).title,
    'Diversion',
  );
});

test('passes markup through as plain text', () => {
  assert.equal(
    findAlert({ descriptionText: createText([['en', 'Waits < 5 min & <b>']]) }).description,
    'Waits < 5 min & <b>',
  );
});

test('keeps only web addresses as the link', () => {
  const getUrl = (text) => findAlert({ url: createText([['en', text]]) }).url;
  assert.deepEqual(['https://bus.example/a', 'javascript:void(0)'].map(getUrl), ['https://bus.example/a', null]);
});

test('orders alerts by their stated severity, or else by the severity of their effect', () => {
  const entities = [
    createAlert('stated', ON_ROUTE, { effect: 'NO_SERVICE', severityLevel: 'INFO' }),
    createAlert('moved', ON_ROUTE, { effect: 'STOP_MOVED' }),
    createAlert('closed', ON_ROUTE, { effect: 'NO_SERVICE' }),
  ];
  const summaries = listAlerts(buildAlertContext(entities)).map(
    ({ id, severity, effect }) => `${id} ${severity} ${effect}`,
  );
  assert.deepEqual(summaries, ['closed severe noService', 'moved warning stopMoved', 'stated info noService']);
});

test('puts one caution sign at each selected stop', () => {
  const informedEntity = [
    { routeId: 'r1', stopId: 'B' },
    { routeId: 'r2', stopId: 'B' },
  ];
  assert.deepEqual(findAlert({ informedEntity }).positions, [{ ...getTestPoint(2000), stopId: 'B' }]);
});

test('puts the caution sign of a route halfway along it', () => {
  assert.ok(getDistanceMetres(findAlert({}).positions[0], getTestPoint(2000)) < 1);
});

test('gives a ride the alerts of its run and its end stops only', () => {
  const entities = [
    createAlert('route', ON_ROUTE),
    createAlert('endStop', [{ stopId: 'C' }]),
    createAlert('passedStop', [{ stopId: 'B' }]),
    createAlert('otherDirection', [{ routeId: 'r1', directionId: 1 }]),
    createAlert('otherDate', [{ trip: { tripId: 't1', startDate: '20260311' } }]),
  ];
  assert.deepEqual(listFirstRideAlertIds(entities), ['route', 'endStop']);
});

test('does not give a ride an alert that ends before it', () => {
  assert.deepEqual(
    listFirstRideAlertIds([createAlert('a1', ON_ROUTE, { activePeriod: [createPeriod('08:00', '08:55')] })]),
    [],
  );
});
