import { get, set } from 'idb-keyval';

const STORAGE_KEY = 'waslet:timetable';

/** Resolves to the stored bytes, or to undefined when there are none. */
export function readTimetableBytes() {
  return get(STORAGE_KEY);
}

export function writeTimetableBytes(bytes) {
  return set(STORAGE_KEY, bytes);
}
