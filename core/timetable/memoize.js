/**
 * Caches `computeValue(timetable, key)` for as long as the timetable lives. Beyond `maxSize` entries the oldest is
 * evicted, so keys that come from requests cannot exhaust memory. Callers must not change a cached value.
 */
export function memoizePerTimetable(maxSize, computeValue) {
  const cacheByTimetable = new WeakMap();
  return function getValue(timetable, key) {
    if (!cacheByTimetable.has(timetable)) cacheByTimetable.set(timetable, new Map());
    const cache = cacheByTimetable.get(timetable);
    if (!cache.has(key)) {
      if (cache.size >= maxSize) cache.delete(cache.keys().next().value);
      cache.set(key, computeValue(timetable, key));
    }
    return cache.get(key);
  };
}
