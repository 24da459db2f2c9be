// Uses Intl, so it runs on the server only. Phones read the result from the timetable.
import { SECONDS_PER_DAY } from './serviceDay.js';

const SCAN_STEP_SECONDS = 7 * SECONDS_PER_DAY;

function createOffsetReader(name) {
  const format = new Intl.DateTimeFormat('en-US', { timeZone: name, timeZoneName: 'longOffset' });
  return function readOffsetSeconds(epochSeconds) {
    const match = /GMT([+-])(\d{2}):(\d{2})/.exec(format.format(epochSeconds * 1000));
    if (!match) return 0;
    return (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 3600 + Number(match[3]) * 60);
  };
}

/** Binary search for the first second in (`startSeconds`, `endSeconds`] with another offset than `startSeconds`. */
function findTransitionSeconds(readOffsetSeconds, startSeconds, endSeconds) {
  const startOffset = readOffsetSeconds(startSeconds);
  let low = startSeconds;
  let high = endSeconds;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (readOffsetSeconds(middle) === startOffset) low = middle;
    else high = middle;
  }
  return high;
}

export function isKnownTimeZone(name) {
  try {
    createOffsetReader(name);
    return true;
  } catch {
    return false;
  }
}

/** Builds the value that zone.js reads for an IANA zone `name`, exact from `fromMs` to `toMs`. */
export function buildTimeZone(name, fromMs, toMs) {
  const readOffsetSeconds = createOffsetReader(name);
  const fromSeconds = Math.floor(fromMs / 1000);
  const transitionsMs = [];
  const offsetsSeconds = [readOffsetSeconds(fromSeconds)];
  for (let seconds = fromSeconds; seconds * 1000 < toMs; seconds += SCAN_STEP_SECONDS) {
    const nextOffset = readOffsetSeconds(seconds + SCAN_STEP_SECONDS);
    if (nextOffset === offsetsSeconds.at(-1)) continue;
    transitionsMs.push(findTransitionSeconds(readOffsetSeconds, seconds, seconds + SCAN_STEP_SECONDS) * 1000);
    offsetsSeconds.push(nextOffset);
  }
  return { name, transitionsMs, offsetsSeconds };
}
