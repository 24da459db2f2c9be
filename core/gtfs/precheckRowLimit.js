import { readEntryChunks } from './archive.js';
import { assertWithinLimit } from './limits.js';

const MIN_ROW_BYTES = 8;
const SAMPLED_FRACTION = 0.02;
// Rows vary in length, so counting continues while the projected total is at least this fraction of the limit.
const MIN_PROJECTED_FRACTION = 0.8;
const LINE_FEED = 10;
const BLANK_ROW_FIRST_BYTES = new Set([...'\r\n\t ,;|'].map((character) => character.charCodeAt(0)));

/** `precedingByte` is the last byte of the previous chunk. */
function countRowStarts(bytes, precedingByte) {
  let count = 0;
  let previousByte = precedingByte;
  for (let index = 0; index < bytes.length; index++) {
    if (previousByte === LINE_FEED && !BLANK_ROW_FIRST_BYTES.has(bytes[index])) count++;
    previousByte = bytes[index];
  }
  return count;
}

/**
 * Counts the rows of an archive's `entry` without parsing them, so that a table past `limit` is refused in a fraction of
 * the import time. It stops once the rows so far project a total well within the limit, so the parser must count too.
 */
export function precheckRowLimit(entry, limit) {
  if (entry.declaredSize < limit.max * MIN_ROW_BYTES) return;
  let rowCount = 0;
  let byteCount = 0;
  let lastByte = 0;
  for (const chunk of readEntryChunks(entry)) {
    rowCount += countRowStarts(chunk, lastByte);
    byteCount += chunk.length;
    lastByte = chunk.at(-1) ?? lastByte;
    assertWithinLimit(entry.fileName, rowCount, limit);

    const readFraction = byteCount / entry.declaredSize;
    if (readFraction >= SAMPLED_FRACTION && rowCount / readFraction < limit.max * MIN_PROJECTED_FRACTION) return;
  }
}
