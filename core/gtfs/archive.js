// adm-zip reads the zip's directory, but inflates only whole entries. minizlib inflates one in chunks, synchronously.
import AdmZip from 'adm-zip';
import crc32 from 'crc-32';
import { InflateRaw } from 'minizlib';
import { TableReader } from '../csv/tableReader.js';
import { FeedError } from './feedError.js';
import { assertWithinLimit, FEED_LIMITS } from './limits.js';

// DEFLATE expands by at most 1,032 times, so one slice never inflates to more than 34 MB.
const COMPRESSED_SLICE_BYTES = 32 * 1024;
const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;
const SHORT_ROW_BYTES = 32;
const CORE_TABLES = ['agency.txt', 'stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt'];

/** Returns `[{ directory, fileName, declaredSize, zipEntry }]` without inflating anything. */
function listEntries(zipBytes) {
  try {
    return new AdmZip(zipBytes).getEntries().map((zipEntry) => {
      const segments = zipEntry.entryName.split(/[/\\]/);
      const fileName = segments.pop().toLowerCase();
      return { directory: segments.join('/'), fileName, declaredSize: zipEntry.header.size, zipEntry };
    });
  } catch (cause) {
    throw new FeedError(`The feed is not a complete zip file: ${cause.message}`, { cause });
  }
}

/** The directory with the most core tables; the root wins a tie, and any other tie is refused. */
function findFeedDirectory(entries) {
  const countByDirectory = new Map([['', 0]]);
  for (const { directory, fileName } of entries) {
    if (CORE_TABLES.includes(fileName)) countByDirectory.set(directory, (countByDirectory.get(directory) ?? 0) + 1);
  }
  const [[directory, count], secondEntry] = [...countByDirectory].sort((first, second) => second[1] - first[1]);
  if (directory !== '' && secondEntry[1] === count) {
    throw new FeedError(`The zip holds more than one feed, in "${directory}" and "${secondEntry[0]}"`);
  }
  return directory;
}

/** Opens a GTFS zip as a Map from lower-case file name to entry. */
export function openArchive(zipBytes) {
  assertWithinLimit('The feed', zipBytes.length, FEED_LIMITS.zippedBytes);
  const entries = listEntries(zipBytes).filter(({ directory }) => !directory.includes('__MACOSX'));
  const totalSize = entries.reduce((sum, { declaredSize }) => sum + declaredSize, 0);
  assertWithinLimit('The feed', totalSize, FEED_LIMITS.unzippedBytes);
  const feedDirectory = findFeedDirectory(entries);
  return new Map(entries.filter((entry) => entry.directory === feedDirectory).map((entry) => [entry.fileName, entry]));
}

function* inflateChunks(zipEntry) {
  const { method, encrypted } = zipEntry.header;
  if (encrypted) throw new Error('it is encrypted');
  if (method !== METHOD_STORED && method !== METHOD_DEFLATE)
    throw new Error(`compression method ${method} is not supported`);
  const compressedBytes = zipEntry.getCompressedData();
  const chunks = [];
  const inflater = new InflateRaw().on('data', (chunk) => chunks.push(chunk));
  for (let start = 0; start < compressedBytes.length; start += COMPRESSED_SLICE_BYTES) {
    const slice = compressedBytes.subarray(start, start + COMPRESSED_SLICE_BYTES);
    if (method === METHOD_STORED) chunks.push(slice);
    else inflater.write(slice);
    yield* chunks.splice(0);
  }
}

/** Yields an entry's bytes in chunks. It stops as soon as they exceed the declared size, which defeats a zip bomb. */
export function* readEntryChunks({ fileName, declaredSize, zipEntry }) {
  let size = 0;
  let checksum = 0;
  try {
    for (const chunk of inflateChunks(zipEntry)) {
      size += chunk.length;
      if (size > declaredSize) {
        throw new Error(
          `it unzips to more than its declared ${declaredSize} bytes, which the limit of ${FEED_LIMITS.unzippedBytes.label} relies on`,
        );
      }
      checksum = crc32.buf(chunk, checksum);
      yield chunk;
    }
    if (checksum >>> 0 !== zipEntry.header.crc) throw new Error('its checksum does not match');
  } catch (cause) {
    throw new FeedError(`${fileName} cannot be unzipped: ${cause.message}`, { cause });
  }
}

/** Calls `handleRow(row)` for each row of a table. An absent table has no rows. */
export function readTable(archive, fileName, requiredColumns, handleRow) {
  if (!archive.has(fileName)) return;
  const reader = new TableReader({ fileName, requiredColumns, handleRow });
  for (const chunk of readEntryChunks(archive.get(fileName))) reader.pushBytes(chunk);
  reader.endInput();
}

/** A generous estimate of a table's row count, for sizing columns so that they seldom grow. */
export function estimateRowCount(archive, fileName) {
  const rowCount = Math.ceil((archive.get(fileName)?.declaredSize ?? 0) / SHORT_ROW_BYTES);
  return Math.min(rowCount, FEED_LIMITS.stopTimeCount.max);
}

export function assertRequiredTables(archive) {
  const missingTables = CORE_TABLES.filter((fileName) => !archive.has(fileName));
  if (!archive.has('calendar.txt') && !archive.has('calendar_dates.txt')) {
    missingTables.push('calendar.txt or calendar_dates.txt');
  }
  if (missingTables.length > 0) throw new FeedError(`The feed is missing ${missingTables.join(', ')}`);
}
