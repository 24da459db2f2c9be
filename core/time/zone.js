// A time zone is plain JSON, so that it needs no Intl: `{ name, transitionsMs, offsetsSeconds }`.
// `offsetsSeconds[i]` applies before `transitionsMs[i]`, and the last offset applies after the last transition.

// No UTC offset is this large, and no zone changes its offset twice within twice this time.
const OFFSET_PROBE_MS = 24 * 3600 * 1000;

export function getOffsetSeconds({ transitionsMs, offsetsSeconds }, epochMs) {
  let index = 0;
  while (index < transitionsMs.length && transitionsMs[index] <= epochMs) index++;
  return offsetsSeconds[index];
}

/** Returns `{ year, month, day, hour, minute, second }` in `timeZone`; `month` is 1 to 12. */
export function getWallClock(timeZone, epochMs) {
  const shifted = new Date(epochMs + getOffsetSeconds(timeZone, epochMs) * 1000);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    second: shifted.getUTCSeconds(),
  };
}

/**
 * The inverse of `getWallClock`. A repeated wall-clock time resolves to its first occurrence, and a time inside a
 * daylight-saving gap moves forward by the length of the gap. Fields out of range carry over, as in `Date.UTC`.
 */
export function getEpochMs(timeZone, { year, month, day, hour = 0, minute = 0, second = 0 }) {
  const wallClockMs = Date.UTC(year, month - 1, day, hour, minute, second);
  const offsetBefore = getOffsetSeconds(timeZone, wallClockMs - OFFSET_PROBE_MS);
  const offsetAfter = getOffsetSeconds(timeZone, wallClockMs + OFFSET_PROBE_MS);
  const isOffsetValid = (offset) => getOffsetSeconds(timeZone, wallClockMs - offset * 1000) === offset;
  const offsetSeconds = [offsetBefore, offsetAfter].find(isOffsetValid) ?? offsetBefore;
  return wallClockMs - offsetSeconds * 1000;
}

/** When the clocks go back, a wall-clock time occurs twice. Returns which one `epochMs` is: 'first', 'second' or null. */
export function findRepeatedTimeOccurrence({ transitionsMs, offsetsSeconds }, epochMs) {
  for (const [index, transitionMs] of transitionsMs.entries()) {
    const repeatedMs = (offsetsSeconds[index] - offsetsSeconds[index + 1]) * 1000;
    if (epochMs >= transitionMs - repeatedMs && epochMs < transitionMs + repeatedMs) {
      return epochMs < transitionMs ? 'first' : 'second';
    }
  }
  return null;
}
