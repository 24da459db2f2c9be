import { getOrCreate } from '../gtfs/collections.js';

/** Like getOrCreate, but evicts the least recently used entry once `map` holds more than `capacity`. */
export function getOrCreateWithEviction(map, key, createValue, capacity) {
  const value = getOrCreate(map, key, createValue);
  map.delete(key);
  map.set(key, value);
  if (map.size > capacity) map.delete(map.keys().next().value);
  return value;
}
