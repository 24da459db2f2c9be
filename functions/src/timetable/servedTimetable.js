import { getServedEntry } from './pointer.js';
import { createTimetableStore } from './timetableStore.js';

/**
 * Returns `readServedTimetable({ nowMs, loadedVersion })`. It resolves to `{ version, gzippedBytes, onDemandStopIds }`,
 * or to null before the first import. `gzippedBytes` is null when `version` is `loadedVersion`. Nothing is validated.
 */
export function createServedTimetableReader(database) {
  const store = createTimetableStore(database);
  return async function readServedTimetable({ nowMs, loadedVersion }) {
    const [pointer, onDemand] = await Promise.all([store.readPointer(), database.doc('settings/onDemand').get()]);
    const entry = getServedEntry(pointer, nowMs);
    if (!entry) return null;
    const gzippedBytes = entry.version === loadedVersion ? null : await store.readChunks(entry);
    return { version: entry.version, gzippedBytes, onDemandStopIds: onDemand.get('stopIds') };
  };
}
