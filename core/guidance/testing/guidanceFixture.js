import assert from 'node:assert/strict';

import { getGuidance } from '../getGuidance.js';
import { getLegStart } from '../progress.js';
import { buildTracks } from '../track.js';
import { createDirectOption, createPoint, createVehicle, getTimeMs } from './journeyFixture.js';

export const LEGS = createDirectOption().legs;
export const RIDE = LEGS[1];
export const WAITING = getLegStart(LEGS, 1);
export const ABOARD = { ...WAITING, isAboard: true };

/** `rider` is `[eastMetres, northMetres]`. */
export function createPosition(minute, rider) {
  return { ...createPoint(...rider), accuracyMetres: 10, timeMs: getTimeMs(minute) };
}

/** `fix` overrides fields of the position of `rider`; `bus` is `{ eastMetres, nextStopSequence }` on RIDE. */
export function getGuidanceAt(
  minute,
  { legs = LEGS, confirmed = getLegStart(legs, 0), rider, fix, bus, ...rest } = {},
) {
  return getGuidance({
    tracks: buildTracks(legs),
    confirmed,
    position: rider ? { ...createPosition(minute, rider), ...fix } : null,
    vehicles: bus ? [createVehicle(RIDE, { minute, ...bus })] : [],
    nowMs: getTimeMs(minute),
    ...rest,
  });
}

export function assertFields(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);
}
