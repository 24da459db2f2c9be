const INITIAL_CAPACITY = 256;

/** A typed array that grows, for tables with too many rows to hold as objects. */
export class GrowableColumn {
  length = 0;
  #values;

  constructor(ArrayType = Int32Array) {
    this.#values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value) {
    if (this.length === this.#values.length) {
      const grown = new this.#values.constructor(Math.ceil(this.length * 1.5));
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
