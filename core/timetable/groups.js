/**
 * Groups the indexes of `keys` by their value, with a stable counting sort. Each key is in [0, `keyCount`).
 * Returns `{ offsets, indexes }`: the group of key k is `indexes[offsets[k]]` up to `indexes[offsets[k + 1]]`.
 */
export function groupIndexesByKey(keys, keyCount) {
  const offsets = new Int32Array(keyCount + 1);
  for (let index = 0; index < keys.length; index++) offsets[keys[index] + 1]++;
  for (let key = 0; key < keyCount; key++) offsets[key + 1] += offsets[key];

  const cursors = offsets.slice(0, keyCount);
  const indexes = new Int32Array(keys.length);
  for (let index = 0; index < keys.length; index++) indexes[cursors[keys[index]]++] = index;
  return { offsets, indexes };
}

export function getGroup({ offsets, indexes }, key) {
  return indexes.subarray(offsets[key], offsets[key + 1]);
}
