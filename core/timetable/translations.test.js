import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimetable } from '../testing/feedBuilder.js';
import { getTripHeadsign } from './datedRun.js';
import { summariseRoute } from './routes.js';
import { describeStop } from './stops.js';
import { listStopNames, translateStopName } from './translations.js';

const BY_VALUE = {
  table_name: 'stops',
  field_name: 'stop_name',
  language: 'mt',
  field_value: 'Airport',
  translation: 'Ajruport',
};

function buildTranslatedTimetable(rows) {
  return buildTimetable({
    stops: { A: { name: 'Airport' } },
    trips: { t1: { calls: 'A 09:00 > B 09:10', headsign: 'Gozo' } },
    tables: { 'translations.txt': rows },
  });
}

test('translates by value for any regional variant of the language', () => {
  assert.equal(translateStopName(buildTranslatedTimetable([BY_VALUE]), 0, 'mt-MT'), 'Ajruport');
});

test('keeps the text of the feed for a language without translations', () => {
  assert.equal(translateStopName(buildTranslatedTimetable([BY_VALUE]), 0, 'it'), 'Airport');
});

test('prefers the translation of a record to that of its value', () => {
  const byRecord = { ...BY_VALUE, field_value: '', record_id: 'A', translation: 'Mitjar' };
  assert.equal(translateStopName(buildTranslatedTimetable([byRecord, BY_VALUE]), 0, 'mt'), 'Mitjar');
});

test('translates a headsign and the towards label that is taken from it', () => {
  const row = {
    table_name: 'trips',
    field_name: 'trip_headsign',
    language: 'mt',
    record_id: 't1',
    translation: 'Għawdex',
  };
  const timetable = buildTranslatedTimetable([row]);
  assert.deepEqual(
    [getTripHeadsign(timetable, 0, 0, 'mt'), describeStop(timetable, 0, 'mt').towards],
    ['Għawdex', 'Għawdex'],
  );
});

test('translates a route name', () => {
  const row = {
    table_name: 'routes',
    field_name: 'route_long_name',
    language: 'mt',
    record_id: 'r1',
    translation: 'Rotta',
  };
  assert.equal(summariseRoute(buildTranslatedTimetable([row]), 0, 'mt').longName, 'Rotta');
});

test('reads the legacy format of translations.txt', () => {
  const timetable = buildTranslatedTimetable([{ trans_id: 'Airport', lang: 'MT', translation: 'Ajruport' }]);
  assert.deepEqual(listStopNames(timetable, 0), ['Airport', 'Ajruport']);
});
