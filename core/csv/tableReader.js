import { dsvFormat } from 'd3-dsv';
import { appendLineEnd } from './appendLineEnd.js';
import { CsvError } from './csvError.js';
import { findHeader, normaliseColumnName } from './header.js';
import { Row } from './row.js';

const HEADER_SEARCH_BYTES = 32 * 1024;
// No row may be longer.
const MAX_PENDING_BYTES = 128 * 1024;
// Small slices keep parsed rows short-lived, which makes them cheap to collect.
const SLICE_BYTES = 16 * 1024;
const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const LINE_BREAK = /\r\n|\r|\n/g;
// Control characters count as blank, because some tools end a file with Ctrl-Z or pad it with NUL.
const NON_BLANK_CHARACTER = /[^\s\p{Cc}]/u;

const isBlank = (value) => !NON_BLANK_CHARACTER.test(value);

/** Length of the complete lines of `bytes`. A final CR is held back, because its LF may be in the next chunk. */
function measureCompleteLines(bytes) {
  const lineFeedIndex = bytes.lastIndexOf(LINE_FEED);
  return (lineFeedIndex >= 0 ? lineFeedIndex : bytes.lastIndexOf(CARRIAGE_RETURN, -2)) + 1;
}

/** A quick test for a quote beside a space or inside a value, which spares a regular table the rewrite. */
function hasIrregularQuote(text, separator) {
  return new RegExp(` "|" |[^${separator}"\r\n]"+[^${separator}"\r\n]`).test(text);
}

/**
 * The parser expects a quote to be the first character of its value, and starts a new value after the closing quote.
 * Padding around quotes is therefore removed, and a value such as `"A" Street` is quoted as a whole.
 */
function normaliseQuotes(text, separator) {
  if (!hasIrregularQuote(text, separator)) return text;
  const pattern = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")(?!")([^${separator}\r\n]*)`, 'gm');
  return text.replace(pattern, (match, prefix, quotedText, suffix) => {
    if (suffix.trim() === '') return prefix + quotedText;
    // Across a line break the cause is an unclosed quote, and quoting it would merge two rows.
    if (countLineBreaks([quotedText]) > 0) return match;
    return prefix + dsvFormat(separator).formatValue(quotedText + suffix);
  });
}

/** Parses complete lines. When `text` ends inside a quoted value, `isQuoteOpen` is true and `rows` lacks that row. */
function parseRows(text, separator) {
  const format = dsvFormat(separator);
  if (!text.includes('"')) return { rows: format.parseRows(text), hasQuotes: false, isQuoteOpen: false };
  // The appended CR parses as one more, empty row unless a quoted value is still open.
  const rows = format.parseRows(appendLineEnd(normaliseQuotes(text, separator), '\r'));
  return { rows, hasQuotes: true, isQuoteOpen: rows.pop().join(separator) !== '' };
}

function countLineBreaks(values) {
  return values.join('').match(LINE_BREAK)?.length ?? 0;
}

/**
 * Reads delimited UTF-8 text that arrives in chunks, and calls `handleRow(row)` for each row that is not blank.
 * It accepts any line end and column order, four separators, a title above the header and padded values.
 */
export class TableReader {
  #options;
  #header = null;
  #headerFirstValue = null;
  #row = null;
  #decoder = new TextDecoder();
  #buffer = new Uint8Array(MAX_PENDING_BYTES + SLICE_BYTES);
  #pendingLength = 0;
  #line = 1;

  /** `options` is `{ fileName, requiredColumns, handleRow }`. */
  constructor(options) {
    this.#options = options;
  }

  pushBytes(bytes) {
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
      this.#pushSlice(bytes.subarray(offset, offset + SLICE_BYTES));
    }
  }

  /** Reads the remaining bytes. A table with no text at all has no rows. */
  endInput() {
    const text = this.#decoder.decode(this.#buffer.subarray(0, this.#pendingLength));
    if (!isBlank(text)) this.#readLines(appendLineEnd(text, '\n'), { mayContinue: false });
  }

  #pushSlice(slice) {
    this.#buffer.set(slice, this.#pendingLength);
    this.#pendingLength += slice.length;
    const isBufferFull = this.#pendingLength > MAX_PENDING_BYTES;
    if (!this.#header && this.#pendingLength < HEADER_SEARCH_BYTES) return;

    const length = measureCompleteLines(this.#buffer.subarray(0, this.#pendingLength));
    const text = this.#decoder.decode(this.#buffer.subarray(0, length));
    if (length > 0 && this.#readLines(text, { mayContinue: !isBufferFull })) {
      this.#buffer.copyWithin(0, length, this.#pendingLength);
      this.#pendingLength -= length;
    }
    if (this.#pendingLength > MAX_PENDING_BYTES)
      throw this.#createError(`the row is longer than ${MAX_PENDING_BYTES} bytes`);
  }

  /** Returns false, and reads nothing, when `text` ends inside a quoted value that the next slice may continue. */
  #readLines(text, { mayContinue }) {
    const { fileName, requiredColumns } = this.#options;
    this.#header ??= findHeader(text, fileName, requiredColumns);
    this.#row ??= new Row(fileName, this.#header.columnKeys);

    const { rows, hasQuotes, isQuoteOpen } = parseRows(text, this.#header.separator);
    if (isQuoteOpen && mayContinue) return false;

    for (const values of rows) {
      this.#readRow(values);
      this.#line += 1 + (hasQuotes ? countLineBreaks(values) : 0);
    }
    if (isQuoteOpen) throw this.#createError('a quoted value is not closed');
    return true;
  }

  #readRow(values) {
    const { line: headerLine, columnKeys } = this.#header;
    if (this.#line === headerLine) this.#headerFirstValue = values[0];
    if (this.#line <= headerLine || values.every(isBlank) || this.#isRepeatedHeader(values)) return;
    if (values.length > columnKeys.length && !values.slice(columnKeys.length).every(isBlank)) {
      throw this.#createError(`the row has ${values.length} values, but the header has ${columnKeys.length} columns`);
    }
    this.#row.line = this.#line;
    this.#row.values = values;
    this.#options.handleRow(this.#row);
  }

  #isRepeatedHeader(values) {
    if (values[0] !== this.#headerFirstValue) return false;
    return values.every((value, index) => normaliseColumnName(value) === this.#header.columnKeys[index]);
  }

  #createError(problem) {
    return new CsvError({ fileName: this.#options.fileName, line: this.#line }, problem);
  }
}
