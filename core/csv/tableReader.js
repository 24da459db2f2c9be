import { dsvFormat } from 'd3-dsv';
import { CsvError } from './csvError.js';
import { findHeader, normaliseColumnName } from './header.js';
import { Row } from './row.js';

// The header must lie within this many characters from the start, and no row may be longer.
const MAX_PENDING_LENGTH = 256 * 1024;
const LINE_BREAK = /\r\n|\r|\n/g;

const isBlank = (value) => value.trim() === '';

/** Length of the complete lines of `text`. A final CR is held back, because its LF may be in the next chunk. */
function measureCompleteLines(text) {
  const lineFeedIndex = text.lastIndexOf('\n');
  return (lineFeedIndex >= 0 ? lineFeedIndex : text.slice(0, -1).lastIndexOf('\r')) + 1;
}

/** The parser recognises a quote only as the first character of a value, so padding around quotes is removed. */
function trimAroundQuotes(text, separator) {
  return text.replace(new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*") *`, 'gm'), '$1$2');
}

function countLineBreaks(values) {
  return values.join('').match(LINE_BREAK)?.length ?? 0;
}

/**
 * Reads delimited text that arrives in chunks, and calls `handleRow(row)` for each row that is not blank.
 * It accepts any line end and column order, four separators, a title above the header and padded values.
 */
export class TableReader {
  #options;
  #header = null;
  #headerFirstValue = null;
  #row = null;
  #pendingText = '';
  #line = 1;

  /** `options` is `{ fileName, requiredColumns, handleRow }`. */
  constructor(options) {
    this.#options = options;
  }

  pushText(text) {
    this.#pendingText += text;
    if (!this.#header && this.#pendingText.length <= MAX_PENDING_LENGTH) return;
    const isOverLimit = this.#header !== null && this.#pendingText.length - text.length > MAX_PENDING_LENGTH;
    const length = measureCompleteLines(this.#pendingText);
    if (length === 0 && isOverLimit) throw this.#createError(`the row is longer than ${MAX_PENDING_LENGTH} characters`);
    if (this.#parseLines(this.#pendingText.slice(0, length), !isOverLimit)) {
      this.#pendingText = this.#pendingText.slice(length);
    }
  }

  /** Reads the remaining text. A table with no text at all has no rows. */
  endInput() {
    if (!isBlank(this.#pendingText)) this.#parseLines(`${this.#pendingText}\n`, false);
  }

  /** Returns false, and reads nothing, when `text` ends inside a quoted value that the next chunk `mayContinue`. */
  #parseLines(text, mayContinue) {
    const { fileName, requiredColumns } = this.#options;
    this.#header ??= findHeader(text, fileName, requiredColumns);
    this.#row ??= new Row(fileName, this.#header.columnKeys);

    const { separator } = this.#header;
    const hasQuotes = text.includes('"');
    // The appended CR parses as one more, empty row unless a quoted value is still open.
    const rows = dsvFormat(separator).parseRows(`${hasQuotes ? trimAroundQuotes(text, separator) : text}\r`);
    const isQuoteOpen = rows.pop().join(separator) !== '';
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
