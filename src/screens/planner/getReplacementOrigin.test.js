import { getGuidance } from '@waslet/core/guidance/getGuidance.js';
import { getLegStart } from '@waslet/core/guidance/progress.js';
import { createDirectOption, createPoint, getTimeMs } from '@waslet/core/guidance/testing/journeyFixture.js';
import { buildTracks } from '@waslet/core/guidance/track.js';

import { getReplacementOrigin } from './getReplacementOrigin';

const LINK = { from: '0,0', fromName: 'Home' };

function getOriginAt(minute, { option = createDirectOption(), riderEastMetres } = {}) {
  const nowMs = getTimeMs(minute);
  const position = riderEastMetres ? { ...createPoint(riderEastMetres), timeMs: nowMs } : null;
  const confirmed = getLegStart(option.legs, 0);
  const guidance = getGuidance({ tracks: buildTracks(option.legs), confirmed, position, vehicles: [], nowMs });
  return getReplacementOrigin({ link: LINK, option, guidance, position });
}

test('before the journey, the origin is the planned one', () => {
  expect(getOriginAt(0)).toEqual({ from: '0,0', fromName: 'Home', departAtMs: getTimeMs(6) });
});

test('the departure time excludes the delay of the first ride', () => {
  const option = createDirectOption();
  option.legs[1].scheduledDepartAt = new Date(getTimeMs(6)).toISOString();
  expect(getOriginAt(0, { option }).departAtMs).toBe(getTimeMs(2));
});

test('on foot, the origin is the position of the rider', () => {
  expect(getOriginAt(8, { riderEastMetres: 150 }).from).toMatchObject(createPoint(150));
});

test('on board, the origin is the next stop at its arrival time', () => {
  expect(getOriginAt(14)).toMatchObject({ from: { stopId: 'S2300' }, departAtMs: getTimeMs(16) });
});
