/** Returns the value of `key` in a Map or WeakMap, storing `createValue()` there on the first call. */
export function getOrCreate(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue());
  return map.get(key);
}

/** Like getOrCreate, but evicts the least recently used entry once `map` holds more than `capacity`. */
export function getOrCreateWithEviction(map, key, createValue, capacity) {
  const value = getOrCreate(map, key, createValue);
  map.delete(key);
  map.set(key, value);
  if (map.size > capacity) map.delete(map.keys().next().value);
  return value;
}
