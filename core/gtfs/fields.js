// Field types of the GTFS reference, read from a csv Row.
import { parseGtfsTime } from '../time/gtfsTime.js';

export const BLANK_TIME = -1;
export const NON_NEGATIVE = { min: 0, max: 2 ** 31 - 1 };

/** Seconds from the start of the service day. With no `fallback`, a blank value is refused. */
export function readTime(row, column, fallback) {
  const text = row.getText(column);
  if (text === '' && fallback !== undefined) return fallback;
  const seconds = parseGtfsTime(text);
  if (seconds === null) throw row.createValueError(column, 'a time as HH:MM:SS');
  return seconds;
}

/** 1 for accessible, 2 for not accessible, and 0 for any other value. */
export function readWheelchair(row, column) {
  const value = row.parseNumber(column);
  return value === 1 || value === 2 ? value : 0;
}

/** Replaces each run of white space and control characters with one space. */
export function collapseWhitespace(text) {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Text that riders see, or null when it is blank. Bytes that are not UTF-8 are reported. */
export function readDisplayText(row, column, issueLog) {
  const text = collapseWhitespace(row.getText(column));
  if (text.includes('\uFFFD')) issueLog.addRowIssue('text_not_utf8', row, column);
  return text || null;
}

/** Adds `record` unless its id is taken: the first row with an id wins. */
export function addUniqueRecord(recordById, record, row, issueLog) {
  if (recordById.has(record.id)) issueLog.addIssue('duplicate_id', `${row.describeLocation()}: "${record.id}"`);
  else recordById.set(record.id, record);
}
