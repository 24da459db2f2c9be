// A timetable is stored gzipped, split over `timetableChunks/<version>-<index>`. The document `timetables/pointer`
// (see pointer.js) is the only one that makes a version visible.
import { gunzipSync } from 'node:zlib';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { EMPTY_POINTER } from './pointer.js';

// A Firestore document holds at most 1 MiB.
const CHUNK_BYTES = 900_000;

export function countChunks(gzippedBytes) {
  return Math.ceil(gzippedBytes.length / CHUNK_BYTES);
}

/** Returns null when `gzippedBytes` are incomplete, damaged or of another format version. */
export function decodeStoredTimetable(gzippedBytes) {
  try {
    return loadTimetable(gunzipSync(gzippedBytes));
  } catch {
    return null;
  }
}

function listVersions({ current, upcoming, changeover }) {
  return [current, upcoming, changeover].filter(Boolean).map(({ version }) => version);
}

export function createTimetableStore(database) {
  const pointerReference = database.doc('timetables/pointer');
  const chunkCollection = database.collection('timetableChunks');

  const listChunkReferences = ({ version, chunkCount }) =>
    Array.from({ length: chunkCount }, (_, index) => chunkCollection.doc(`${version}-${index}`));

  async function readChunks(entry) {
    const snapshots = await database.getAll(...listChunkReferences(entry));
    return Buffer.concat(snapshots.map((snapshot) => snapshot.get('bytes')).filter(Buffer.isBuffer));
  }

  return {
    async readPointer() {
      return (await pointerReference.get()).data() ?? EMPTY_POINTER;
    },

    /**
     * Returns `{ timetable, gzippedBytes }`, or null when the stored chunks are missing, damaged or of another format
     * version. Rejects only when Firestore fails.
     */
    async readTimetable(entry) {
      const gzippedBytes = await readChunks(entry);
      const timetable = decodeStoredTimetable(gzippedBytes);
      return timetable && { timetable, gzippedBytes };
    },

    readChunks,

    async writeChunks(entry, gzippedBytes) {
      const writeChunk = (reference, index) =>
        reference.set({
          version: entry.version,
          bytes: gzippedBytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
        });
      await Promise.all(listChunkReferences(entry).map(writeChunk));
    },

    /**
     * Stores `pointer`, then deletes the chunks that neither it nor `previousPointer` refers to. An instance may still
     * be reading those of `previousPointer`.
     */
    async switchPointer(pointer, previousPointer) {
      await pointerReference.set(pointer);
      const retainedVersions = [pointer, previousPointer].flatMap(listVersions);
      const { docs } = await chunkCollection.select('version').get();
      const obsoleteChunks = docs.filter((chunk) => !retainedVersions.includes(chunk.get('version')));
      await Promise.all(obsoleteChunks.map((chunk) => chunk.ref.delete()));
    },
  };
}
