import { createDirectOption, getTimeMs } from '@waslet/core/guidance/testing/journeyFixture.js';

import { createI18n } from '../../locales/i18n';
import { createTimeFormat } from '../timeFormat';
import { describeGuidance } from './describeGuidance';
import {
  describeEffort,
  describeLeaveTime,
  describeOptionAloud,
  describeRideDirection,
  formatDuration,
  getClockMinutes,
} from './describeJourney';
import { formatJourneyText } from './formatJourneyText';

const OPTION = createDirectOption();
const timeZone = { name: 'Europe/Malta', transitionsMs: [], offsetsSeconds: [3600] };
const { t } = createI18n('en');
const format = { t, ...createTimeFormat({ timeZone, language: 'en', clock: { getTimeMs: () => getTimeMs(0) }, t }) };

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [132, '2 h 12 min'],
])('%i minutes are formatted as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes, t)).toBe(expected);
});

const createSpan = (startMinute, endMinute) => ({
  departAt: new Date(getTimeMs(startMinute)).toISOString(),
  arriveAt: new Date(getTimeMs(endMinute)).toISOString(),
});

test('the total minutes equal the difference of the clock times', () => {
  expect(getClockMinutes(createSpan(0.25, 36.5))).toBe(36);
});

test('the walk minutes equal the sum of the minutes of each walk', () => {
  const [walk, ride] = OPTION.legs;
  const legs = [{ ...walk, ...createSpan(0, 5.25) }, ride, { ...walk, ...createSpan(30, 32) }];
  expect(describeEffort({ ...OPTION, legs, walkMin: 8 }, t)).toBe('7 min walk · No changes');
});

test.each([
  [-60, 'Leave in 1 h 6 min'],
  [0.5, 'Leave in 5 min'],
  [5.5, 'Leave now'],
  [8, 'Under way'],
  [24, 'Ended'],
])('the leave label at minute %d is "%s"', (minute, expected) => {
  expect(describeLeaveTime(OPTION, getTimeMs(minute), format)).toBe(expected);
});

test.each([
  ['bus', 'Bus to Mġarr'],
  ['ferry', 'Ferry to Mġarr'],
  ['rail', 'To Mġarr'],
])('a %s ride is named "%s"', (vehicleKind, expected) => {
  expect(describeRideDirection({ route: { vehicleKind }, headsign: 'Mġarr' }, t)).toBe(expected);
});

test.each([
  [150, '2 min in hand', 'green'],
  [-10, 'Just enough time', 'amber'],
  [-90, 'Hurry, 2 min behind', 'red'],
])('%i spare seconds on a walk read "%s"', (spareSeconds, headline, tone) => {
  const guidance = { stage: 'walk', remainingMetres: 100, remainingSeconds: 80, spareSeconds };
  expect(describeGuidance(guidance, getTimeMs(0), format)).toMatchObject({ headline, tone });
});

test('the spoken label covers all three tiers of an option', () => {
  expect(describeOptionAloud(OPTION, getTimeMs(0), format)).toBe(
    'Leave at 12:06, arrive at 12:23. 17 minutes. Route 13 to Mosta, 10 minutes, live. 8 minutes of walking. No changes',
  );
});

test('the shared text has an absolute date and one line for each leg', () => {
  expect(formatJourneyText(OPTION, 'Mosta', format).split('\n')).toEqual([
    'Journey to Mosta, Fri 8 Jan',
    '12:06 Walk 4 min to Stop 300',
    '12:10 Route 13 to Mosta, from Stop 300 to Stop 3300',
    '12:19 Walk 4 min to Stop 3600',
    '12:23 Arrive at Mosta',
    'Planned with Waslet',
  ]);
});
