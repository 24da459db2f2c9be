import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { getSearchPath } from '../api/paths.js';
import { createTestApi, formatRefusal, listIds } from '../api/testing/apiFixture.js';
import { getTestPoint } from '../testing/feedBuilder.js';

const requestPath = createTestApi({
  stops: {
    A: { name: 'Għargħur', code: '0413' },
    B: { name: 'Ta’ Qali' },
    C: { name: 'Il-Ħofra' },
    D: { name: 'Knisja' },
    E: { name: 'Knisja' },
    F: { name: 'Marsaskala' },
    G: { name: 'Marsa' },
    H: { name: 'Marfa' },
    closed: { name: 'Marfa', east: 15_000 },
  },
  trips: {
    t1: { route: 'r13', calls: 'A 09:00 > B 09:05 > C 09:10 > D 09:15' },
    t2: { route: 'r133', calls: 'E 09:00 > F 09:05 > G 09:10 > H 09:15' },
    t3: { route: 'r14', calls: 'A 09:00 > B 09:05' },
  },
  places: [
    { kind: 'town', name: 'Valletta', east: 0 },
    { kind: 'town', name: 'San Ġiljan', names: { mt: 'San Ġiljan', en: "St. Julian's" }, east: 5500 },
    { kind: 'town', name: 'Marsaskala', east: 9000 },
    { kind: 'airport', name: 'Luqa International', east: 3000 },
    { kind: 'hotel', name: 'Bellavista', locality: 'San Ġiljan', east: 5600 },
    { kind: 'hotel', name: 'Castille', locality: 'Valletta', east: 100 },
    { kind: 'street', name: "Rue d'Argens", east: 4000 },
    { kind: 'street', name: 'Triq Valletta', east: 4500 },
  ],
});

const searchFor = (text, options) => requestPath(getSearchPath(text, options)).body.results;
const listNames = (text) => searchFor(text).map(({ name }) => name);

describe('matching', () => {
  const cases = [
    ['ignores case', 'VALLETTA', 'Valletta'],
    ['ignores the bar of ħ', 'gharghur', 'Għargħur'],
    ['ignores dots above letters', 'san giljan', 'San Ġiljan'],
    ['ignores diacritics in the query', 'Vallétta', 'Valletta'],
    ['ignores an apostrophe', 'ta qali', 'Ta’ Qali'],
    ['ignores the kind of apostrophe', "ta' qali", 'Ta’ Qali'],
    ['ignores a possessive apostrophe', 'st julians', 'San Ġiljan'],
    ['matches the word after an elided article', 'argens', "Rue d'Argens"],
    ['reads a hyphen as a space', 'il hofra', 'Il-Ħofra'],
    ['ignores an omitted hyphen', 'ilhofra', 'Il-Ħofra'],
    ['ignores an extra space', 'marsa skala', 'Marsaskala'],
    ['ignores an article that the name lacks', 'il-marsa', 'Marsa'],
    ['matches a prefix', 'bella', 'Bellavista'],
    ['matches prefixes of several words in any order', 'gil sa', 'San Ġiljan'],
    ['matches a prefix with a typo', 'belkav', 'Bellavista'],
    ['matches despite a typo in a two-letter word', 'ra qali', 'Ta’ Qali'],
    ['matches doubled consonants typed single', 'valeta', 'Valletta'],
    ['expands an abbreviation', 'saint julians', 'San Ġiljan'],
    ['matches a stop code', '0413', 'Għargħur'],
    ['finds the airport by its common name', 'airport', 'Luqa International'],
    ['narrows a category by locality', 'hotel valletta', 'Castille'],
    ["narrows by a locality's name in another language", 'hotel st julians', 'Bellavista'],
    ['translates a common noun', 'church', 'Knisja'],
    ['ignores unmatched words after a comma', 'Valletta, Malta', 'Valletta'],
    ['ignores one unmatched word of a long query', "25 rue d'argens", "Rue d'Argens"],
  ];
  for (const [title, text, expectedName] of cases) {
    test(title, () => assert.equal(listNames(text)[0], expectedName));
  }

  test("matches the translation of a route's name", () => {
    const translation = {
      field_name: 'route_long_name',
      language: 'mt',
      record_id: 'r1',
      translation: 'Linja tal-Kosta',
    };
    const requestTranslatedPath = createTestApi({
      trips: { t1: 'A 09:00 > B 09:05' },
      tables: { 'translations.txt': [translation] },
    });
    assert.deepEqual(listIds(requestTranslatedPath(getSearchPath('kosta')).body.results), ['r1']);
  });

  test('matches a name after any one substitution, insertion, deletion or transposition', () => {
    const edits = [
      (word, index, letter) => word.slice(0, index) + letter + word.slice(index + 1),
      (word, index, letter) => word.slice(0, index) + letter + word.slice(index),
      (word, index) => word.slice(0, index) + word.slice(index + 1),
      (word, index) => word.slice(0, index) + word.charAt(index + 1) + word[index] + word.slice(index + 2),
    ];
    const names = fc.constantFrom('Marsaskala', 'Valletta', 'Knisja', 'Marsa', 'Castille');
    const letters = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
    const property = fc.property(names, fc.constantFrom(...edits), fc.nat(), letters, (name, edit, index, letter) =>
      listNames(edit(name, index % name.length, letter)).includes(name),
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('does not match a name after two substitutions', () => {
    assert.deepEqual(searchFor('cxstxlle'), []);
  });

  test('allows no typo in a route number', () => {
    assert.deepEqual(listIds(searchFor('133')), ['r133']);
  });

  test('gives no results for punctuation alone', () => {
    assert.deepEqual(searchFor(' ’-.* '), []);
  });

  test('treats names of object properties as text', () => {
    assert.deepEqual(searchFor('constructor __proto__'), []);
  });

  test('matches letters outside the Latin script', () => {
    const requestGreekPath = createTestApi({ stops: { A: { name: 'Σύνταγμα' } }, trips: { t1: 'A 09:00 > B 09:05' } });
    assert.deepEqual(listIds(requestGreekPath(getSearchPath('συντ')).body.results), ['A']);
  });
});

describe('ranking', () => {
  test('puts an exact route number before the numbers that it begins', () => {
    assert.deepEqual(listIds(searchFor('13')), ['r13', 'r133']);
  });

  test('finds a route by "bus" and its number', () => {
    assert.equal(searchFor('bus 14')[0].id, 'r14');
  });

  test('puts a town before a stop of the same name', () => {
    const [first, second] = searchFor('marsaskala');
    assert.deepEqual([first.kind, second.kind], ['place', 'stop']);
  });

  test('puts an exact name before one that is a typo away', () => {
    assert.equal(listNames('marfa')[0], 'Marfa');
  });

  test('puts the name with the typed word order first', () => {
    const requestJunctionPath = createTestApi({
      stops: { A: { name: 'Bakery / Mint' }, B: { name: 'Mint / Bakery' } },
      trips: { t1: 'A 09:00 > B 09:05', t2: { route: 'r2', calls: 'A 09:00 > C 09:05' } },
    });
    assert.deepEqual(listIds(requestJunctionPath(getSearchPath('mint bakery')).body.results), ['B', 'A']);
  });

  test('puts a served stop before an unserved one of the same name', () => {
    assert.equal(searchFor('marfa', { near: getTestPoint(15_000) })[0].id, 'H');
  });

  test('puts the nearer of two stops of the same name first', () => {
    assert.deepEqual(listIds(searchFor('knisja', { near: getTestPoint(8100) })), ['E', 'D']);
  });

  test('finds the nearest when more entries share a name than createTopMatches retains', () => {
    const places = Array.from({ length: 200 }, (_, index) => ({
      kind: 'street',
      name: 'Triq il-Kbira',
      east: index * 100,
    }));
    const requestStreetPath = createTestApi({ trips: { t1: 'A 09:00 > B 09:05' }, places });
    const path = getSearchPath('kbira', { near: getTestPoint(15_000), limit: 1 });
    assert.deepEqual(listIds(requestStreetPath(path).body.results), ['n150']);
  });

  test('selects a stop by its locality', () => {
    assert.deepEqual(listIds(searchFor('knisja marsaskala')), ['E']);
  });
});

describe('results', () => {
  test('a stop has its locality, direction and code', () => {
    const [{ locality, towards, code }] = searchFor('gharghur');
    assert.deepEqual([locality, typeof towards, code], ['Valletta', 'string', '0413']);
  });

  test('a locality is named in the requested language', () => {
    assert.equal(searchFor('hofra', { lang: 'en' })[0].locality, "St. Julian's");
  });

  test('a place is named in the requested language', () => {
    assert.equal(searchFor('giljan', { lang: 'en-GB' })[0].name, "St. Julian's");
  });

  test('a place found by another name reports that name', () => {
    assert.equal(searchFor('julians')[0].otherName, "St. Julian's");
  });

  test('limit caps the number of results', () => {
    assert.equal(searchFor('ma', { limit: 2 }).length, 2);
  });

  test('text over 200 characters is refused', () => {
    assert.equal(formatRefusal(requestPath(getSearchPath('a'.repeat(201)))), '400 invalid_request');
  });
});
