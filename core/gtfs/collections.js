/** A typed array that grows, for tables with too many rows to hold as objects. */
export class GrowableColumn {
  length = 0;
  #values;

  constructor(initialCapacity, ArrayType = Int32Array) {
    this.#values = new ArrayType(initialCapacity);
  }

  push(value) {
    if (this.length === this.#values.length) {
      const grown = new this.#values.constructor(Math.ceil(this.length * 1.5) + 1);
      grown.set(this.#values);
      this.#values = grown;
    }
    this.#values[this.length++] = value;
  }

  toArray() {
    return this.#values.subarray(0, this.length);
  }
}

/** Returns the value of `key`, after storing `createValue()` under it if it was absent. */
export function getOrCreate(map, key, createValue) {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

/** The index of `text` in the insertion order of `indexByText`, where it is added if new; -1 for no text. */
export function assignIndex(indexByText, text) {
  return text ? getOrCreate(indexByText, text, () => indexByText.size) : -1;
}

/** FNV-1a over 32-bit values. */
function hashIntegerArrays(arrays) {
  let hash = 0x811c9dc5;
  for (const array of arrays) {
    for (let index = 0; index < array.length; index++) hash = Math.imul(hash ^ array[index], 0x01000193);
  }
  return hash;
}

function areArraysEqual(first, second) {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

/** A map whose key is a fixed number of integer arrays, compared by value. */
export class IntegerArraysMap {
  #bucketByHash = new Map();

  getOrCreate(key, createValue) {
    const bucket = getOrCreate(this.#bucketByHash, hashIntegerArrays(key), () => []);
    let entry = bucket.find((candidate) => candidate.key.every((array, index) => areArraysEqual(array, key[index])));
    if (!entry) {
      entry = { key, value: createValue() };
      bucket.push(entry);
    }
    return entry.value;
  }
}

/** Orders by UTF-16 code unit, which no locale changes. */
export function compareText(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Sorts records that have an `id`, so that row order does not reach the timetable. Returns `{ list, indexById }`. */
export function indexRecords(records, compareRecords = () => 0) {
  const list = [...records].sort((first, second) => compareRecords(first, second) || compareText(first.id, second.id));
  return { list, indexById: new Map(list.map((record, index) => [record.id, index])) };
}
