import { dsvFormat } from 'd3-dsv';
import { appendLineEnd } from './appendLineEnd.js';
import { CsvError } from './csvError.js';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;

/** Reduces `Stop ID`, `stop-id` and `stop_id` to one key. It also removes a byte-order mark. */
export function normaliseColumnName(name) {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function parseHeaderCandidate(lineText, line, separator, requiredColumns) {
  const [values = []] = dsvFormat(separator).parseRows(appendLineEnd(lineText, '\n'));
  const columnKeys = values.map(normaliseColumnName);
  const missingColumns = requiredColumns.filter((column) => !columnKeys.includes(normaliseColumnName(column)));
  return { line, separator, columnKeys, missingColumns };
}

/**
 * Finds the first line of `text` that holds all `requiredColumns`, so that a title above the header is skipped.
 * Returns `{ line, separator, columnKeys }`, or throws a CsvError that names the columns that the closest line lacks.
 */
export function findHeader(text, fileName, requiredColumns) {
  let closest = null;
  for (const [index, lineText] of text.split(/\r\n|\r|\n/, MAX_HEADER_LINE).entries()) {
    for (const separator of SEPARATORS) {
      const candidate = parseHeaderCandidate(lineText, index + 1, separator, requiredColumns);
      if (candidate.missingColumns.length === 0) return candidate;
      if (!closest || candidate.missingColumns.length < closest.missingColumns.length) closest = candidate;
    }
  }
  const columnList = closest.missingColumns.join(', ');
  if (closest.missingColumns.length === requiredColumns.length) {
    throw new CsvError({ fileName }, `expected UTF-8 text with a header row that names ${columnList}`);
  }
  throw new CsvError({ fileName, line: closest.line }, `missing required column ${columnList}`);
}
