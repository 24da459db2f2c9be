import { createI18n } from '../locales/i18n';
import { createDeparture, createRoute, NOW_MS } from '../testing/departureFixtures';
import { describeDeparture } from './describeDeparture';
import { createTimeFormat } from './timeFormat';

const TIME_ZONE = { name: 'Europe/Malta', transitionsMs: [], offsetsSeconds: [3600] };

function describeFields(fields, language = 'en') {
  const { t } = createI18n(language);
  const timeFormat = createTimeFormat({ timeZone: TIME_ZONE, language, clock: { getTimeMs: () => NOW_MS }, t });
  const subject = { departure: createDeparture(fields), route: createRoute('13'), nowMs: NOW_MS };
  return describeDeparture(subject, { t, ...timeFormat });
}

test.each([
  [-30, 'Due'],
  [0, 'Due'],
  [1, '1 min'],
  [61, '2 min'],
  [59 * 60, '59 min'],
  [60 * 60, '11:00'],
])('a departure in %i seconds is labelled "%s"', (inSeconds, expectedLabel) => {
  expect(describeFields({ inSeconds }).label).toBe(expectedLabel);
});

test('a live departure is spoken as one sentence', () => {
  expect(describeFields({ delaySeconds: 0 }).spoken).toBe('Route 13 to Valletta, 4 minutes, live');
});

test('a late departure counts down to its expected time, in amber', () => {
  expect(describeFields({ delaySeconds: 180 })).toMatchObject({
    label: '7 min',
    clockTime: '10:07',
    statusLabel: '3 min late',
    tone: 'amber',
  });
});

test('an early departure says how early it is', () => {
  expect(describeFields({ delaySeconds: -120 }).statusLabel).toBe('2 min early');
});

test('the tone does not depend on nearness', () => {
  const tones = [0, 60, 1800].map((inSeconds) => describeFields({ inSeconds, delaySeconds: 0 }).tone);
  expect(tones).toEqual(['green', 'green', 'green']);
});

test('a scheduled departure is never on time', () => {
  expect(describeFields({})).toMatchObject({ isLive: false, sourceLabel: 'scheduled', statusLabel: null });
});

test.each([
  ['cancelled', 'Route 13 to Valletta, at 10:04, cancelled'],
  ['skipped', 'Route 13 to Valletta, at 10:04, not stopping here'],
])('a %s departure keeps its timetabled time and has no countdown', (status, spoken) => {
  expect(describeFields({ status, delaySeconds: 300 })).toMatchObject({ label: null, isStruck: true, spoken });
});

test('an untracked departure says so', () => {
  expect(describeFields({ isUntracked: true }).statusLabel).toBe('Not tracked');
});

test.each([
  ['manySeats', []],
  ['standing', ['Crowded']],
  ['full', ['Full']],
])('occupancy %s gives the notes %j', (occupancy, expectedLabels) => {
  expect(describeFields({ occupancy }).notes.map(({ label }) => label)).toEqual(expectedLabels);
});

test('the spoken form includes lateness, crowding and the last of the day', () => {
  expect(describeFields({ delaySeconds: 120, occupancy: 'full', isLastOfDay: true }).spoken).toBe(
    'Route 13 to Valletta, 6 minutes, live, 2 minutes late, full, last of the day',
  );
});

test('a departure later today gives its wait in hours and minutes', () => {
  expect(describeFields({ inSeconds: 65 * 60 }).timeLabel).toBe('in 1 h 5 min');
});

test('a departure on the next day names the day', () => {
  expect(describeFields({ inSeconds: 20 * 3600 })).toMatchObject({ label: '06:00', timeLabel: 'Tomorrow' });
});

test.each([
  [1, 'minuta'],
  [4, '4 minuti'],
  [12, '12-il minuta'],
  [25, '25 minuta'],
])('%i minutes are spoken in Maltese as "%s"', (minutes, expectedText) => {
  expect(describeFields({ inSeconds: minutes * 60 }, 'mt').spoken).toBe(
    `Rotta 13 lejn Valletta, ${expectedText}, skedat`,
  );
});
