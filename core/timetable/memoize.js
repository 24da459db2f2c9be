import { getOrCreate } from '../gtfs/collections.js';

const createCache = () => new Map();

/**
 * Caches `computeValue(timetable, key)` for as long as the timetable lives. Beyond `maxSize` entries the oldest is
 * evicted, so keys that come from requests cannot exhaust memory. Callers must not change a cached value.
 */
export function memoizePerTimetable(maxSize, computeValue) {
  const cacheByTimetable = new WeakMap();
  return function getValue(timetable, key) {
    const cache = getOrCreate(cacheByTimetable, timetable, createCache);
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= maxSize) cache.delete(cache.keys().next().value);
      value = computeValue(timetable, key);
      cache.set(key, value);
    }
    return value;
  };
}

/** As memoizePerTimetable, for keys that index a table of the timetable, whose size bounds the cache. */
export function memoizePerIndex(computeValue) {
  return memoizePerTimetable(Infinity, computeValue);
}

/** Calls `compute` on first use, and keeps its result. */
export function memoizeResult(compute) {
  let result;
  return () => (result ??= compute());
}
