import { getGuidance } from '@waslet/core/guidance/getGuidance.js';
import { getLegStart } from '@waslet/core/guidance/progress.js';
import { createDirectOption, createPoint, getTimeMs } from '@waslet/core/guidance/testing/journeyFixture.js';
import { buildTracks } from '@waslet/core/guidance/track.js';
import { formatRideJourneyId } from '@waslet/core/planner/itinerary/journeyId.js';

import { getJoinedJourneyId, getReplacementOrigin } from './replacement';

const LINK = { from: '0,0', fromName: 'Home' };

function getOriginAt(
  minute,
  { option = createDirectOption(), confirmed = getLegStart(option.legs, 0), problem, riderEastMetres } = {},
) {
  const nowMs = getTimeMs(minute);
  const position = riderEastMetres ? { ...createPoint(riderEastMetres), timeMs: nowMs } : null;
  const guidance = getGuidance({ tracks: buildTracks(option.legs), problem, confirmed, position, vehicles: [], nowMs });
  return getReplacementOrigin({ link: LINK, option, guidance, position });
}

test('before the journey, the origin is the planned one', () => {
  expect(getOriginAt(0)).toMatchObject({ from: '0,0', fromName: 'Home', departAtMs: getTimeMs(6) });
});

test('the departure time excludes the delay of the first ride', () => {
  const option = createDirectOption();
  option.legs[1].scheduledDepartAt = new Date(getTimeMs(6)).toISOString();
  expect(getOriginAt(0, { option }).departAtMs).toBe(getTimeMs(2));
});

test('on foot, the origin is the position of the rider', () => {
  expect(getOriginAt(8, { riderEastMetres: 150 }).from).toMatchObject(createPoint(150));
});

test('after a missed ride, the origin is the position of a rider far from the start', () => {
  expect(getOriginAt(14, { riderEastMetres: -2000 }).from).toMatchObject(createPoint(-2000));
});

test('on board and off the route, the origin is the position of the rider', () => {
  const confirmed = { legIndex: 1, isAboard: true, offsetMetres: 2000 };
  expect(getOriginAt(24, { confirmed, riderEastMetres: 5000 })).toMatchObject({
    from: createPoint(5000),
    keptRides: null,
  });
});

test('on board, a later problem gives the alighting stop a minute after arrival', () => {
  const origin = getOriginAt(14, { problem: { kind: 'cancelled', legIndex: 3 } });
  expect(origin).toMatchObject({
    from: { stopId: 'S3300' },
    departAtMs: getTimeMs(20),
    keptRides: [{ toStopSequence: 4 }],
  });
});

test('on board, a problem of the current ride shortens it to the next stop', () => {
  const origin = getOriginAt(14, { problem: { kind: 'cancelled', legIndex: 1 }, riderEastMetres: 1500 });
  expect(origin).toMatchObject({
    from: { stopId: 'S2300' },
    departAtMs: getTimeMs(16),
    keptRides: [{ toStopSequence: 3 }],
  });
});

test('a replacement on another run follows the kept ride', () => {
  const option = createDirectOption();
  const keptRide = { ...option.legs[1], tripId: 'trip-41' };
  expect(getJoinedJourneyId([keptRide], option)).toBe(formatRideJourneyId([keptRide, option.legs[1]]));
});

test('a replacement on the same run extends the kept ride', () => {
  const ride = createDirectOption().legs[1];
  const replacement = { legs: [{ ...ride, fromStopSequence: 2 }] };
  expect(getJoinedJourneyId([{ ...ride, toStopSequence: 2 }], replacement)).toBe(formatRideJourneyId([ride]));
});
