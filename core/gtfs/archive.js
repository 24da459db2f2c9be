import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { TableReader } from '../csv/tableReader.js';
import { FeedError } from './feedError.js';
import { assertWithinLimit, FEED_LIMITS } from './limits.js';

// DEFLATE expands by at most 1,032 times, so one slice never inflates to more than 34 MB.
const COMPRESSED_SLICE_BYTES = 32 * 1024;
const SHORT_ROW_BYTES = 32;
const CORE_TABLES = ['agency.txt', 'stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt'];

/** Reads the unzipped size of each entry from the central directory, without inflating anything. */
function readDeclaredSizes(zipBytes) {
  const sizeByPath = new Map();
  function recordSize({ name, originalSize }) {
    sizeByPath.set(name, originalSize);
    return false;
  }
  unzipSync(zipBytes, { filter: recordSize });
  return sizeByPath;
}

/** Returns `[{ directory, fileName, declaredSize, stream }]`. A stream inflates nothing until it is started. */
function listEntries(zipBytes) {
  const sizeByPath = readDeclaredSizes(zipBytes);
  const totalSize = [...sizeByPath.values()].reduce((sum, size) => sum + size, 0);
  assertWithinLimit('The feed', totalSize, FEED_LIMITS.unzippedBytes);

  const entries = [];
  const unzip = new Unzip((stream) => {
    const segments = stream.name.split(/[/\\]/);
    const fileName = segments.pop().toLowerCase();
    if (!sizeByPath.has(stream.name) || segments.includes('__MACOSX')) return;
    entries.push({ directory: segments.join('/'), fileName, declaredSize: sizeByPath.get(stream.name), stream });
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < zipBytes.length; start += COMPRESSED_SLICE_BYTES) {
    const end = start + COMPRESSED_SLICE_BYTES;
    unzip.push(zipBytes.subarray(start, end), end >= zipBytes.length);
  }
  return entries;
}

/** The directory with the most core tables; the root wins a tie, and any other tie is refused. */
function findFeedDirectory(entries) {
  const countByDirectory = new Map([['', 0]]);
  for (const { directory, fileName } of entries) {
    if (CORE_TABLES.includes(fileName)) countByDirectory.set(directory, (countByDirectory.get(directory) ?? 0) + 1);
  }
  const [[directory, count], runnerUp] = [...countByDirectory].sort((first, second) => second[1] - first[1]);
  if (directory !== '' && runnerUp[1] === count) {
    throw new FeedError(`The zip holds more than one feed, in "${directory}" and "${runnerUp[0]}"`);
  }
  return directory;
}

/** Opens a GTFS zip as a Map from lower-case file name to entry. */
export function openArchive(zipBytes) {
  assertWithinLimit('The feed', zipBytes.length, FEED_LIMITS.zippedBytes);
  let entries;
  try {
    entries = listEntries(zipBytes);
  } catch (cause) {
    if (cause instanceof FeedError) throw cause;
    throw new FeedError(`The feed is not a complete zip file: ${cause.message}`, { cause });
  }
  const feedDirectory = findFeedDirectory(entries);
  return new Map(entries.filter((entry) => entry.directory === feedDirectory).map((entry) => [entry.fileName, entry]));
}

/** Inflates an entry in chunks. It stops at the first byte beyond the declared size, which defeats a zip bomb. */
export function streamEntry({ fileName, declaredSize, stream }, handleBytes) {
  let size = 0;
  let handlerError = null;
  stream.ondata = (error, bytes, isLast) => {
    if (error) throw error;
    size += bytes.length;
    if (size > declaredSize || (isLast && size < declaredSize)) {
      throw new Error(`its unzipped size differs from the declared ${declaredSize} bytes`);
    }
    try {
      handleBytes(bytes);
    } catch (cause) {
      handlerError = cause;
      throw cause;
    }
  };
  try {
    stream.start();
  } catch (cause) {
    throw handlerError ?? new FeedError(`${fileName} is damaged in the zip: ${cause.message}`, { cause });
  }
}

/** Calls `handleRow(row)` for each row of a table. An absent table has no rows. */
export function readTable(archive, fileName, requiredColumns, handleRow) {
  if (!archive.has(fileName)) return;
  const reader = new TableReader({ fileName, requiredColumns, handleRow });
  streamEntry(archive.get(fileName), (bytes) => reader.pushBytes(bytes));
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
