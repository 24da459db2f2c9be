import { isRide } from '@waslet/core/guidance/track.js';

import { getClockMinutes, getWalkMinutes } from './describeJourney';

// A smaller difference is rounding, and no reason to choose one option over another.
const MIN_ADVANTAGE_MINUTES = 2;

/** The first of `options` with the least `getMinutes(option)`, or null when the options hardly differ in it. */
function findBestOption(options, getMinutes) {
  const values = options.map(getMinutes);
  const minimum = Math.min(...values);
  return Math.max(...values) - minimum >= MIN_ADVANTAGE_MINUTES ? options[values.indexOf(minimum)] : null;
}

/** The tag names of `option` among `options`, cautions first. A comparison that tells no options apart gives none. */
export function listOptionTags(option, options, { getDayOffset }) {
  const tags = {
    tomorrow: getDayOffset(option.departAt) === 1,
    lastOfNight: option.lastOfNight,
    tightChange: option.tight,
    fastest: option === findBestOption(options, getClockMinutes),
    direct: option.changes === 0 && option.legs.some(isRide) && options.some(({ changes }) => changes > 0),
    leastWalking: option === findBestOption(options, getWalkMinutes),
  };
  return Object.keys(tags).filter((name) => tags[name]);
}
