import { CsvError } from './csvError.js';
import { normaliseColumnName } from './header.js';
import { parseDateCandidates } from './parseDate.js';

const MAX_QUOTED_VALUE_LENGTH = 60;
// Spreadsheets write 12 as 12.0 or 12.00. Three zeros are refused, because 12.000 may mean twelve thousand.
const INTEGER = /^[+-]?\d+(?:[.,]00?)?$/;
const ZERO_CODE = '0'.charCodeAt(0);
const NINE_CODE = '9'.charCodeAt(0);

// An import reads millions of values, mostly numbers. These checks cost far less than `trim` and `Number`.
const isDigitCode = (code) => code >= ZERO_CODE && code <= NINE_CODE;
const isSingleDigit = (text) => text.length === 1 && isDigitCode(text.charCodeAt(0));

function trimValue(value) {
  if (value === '') return value;
  return isDigitCode(value.charCodeAt(0)) && isDigitCode(value.charCodeAt(value.length - 1)) ? value : value.trim();
}

/**
 * A cursor on the current row of a table. The reader reuses it, so a row handler must not keep it.
 * A getter throws a CsvError that names the line and the column when the value is not of its type.
 */
export class Row {
  line = 0;
  values = [];
  #fileName;
  #columnKeys;
  #indexByColumn = new Map();

  constructor(fileName, columnKeys) {
    this.#fileName = fileName;
    this.#columnKeys = columnKeys;
  }

  /** The trimmed value; '' when it is blank or the table has no such column. */
  getText(column) {
    let index = this.#indexByColumn.get(column);
    if (index === undefined) {
      index = this.#columnKeys.indexOf(normaliseColumnName(column));
      this.#indexByColumn.set(column, index);
    }
    return index >= 0 && index < this.values.length ? trimValue(this.values[index]) : '';
  }

  getRequiredText(column) {
    const text = this.getText(column);
    if (text === '') throw this.createValueError(column, 'a value');
    return text;
  }

  /** Accepts a decimal point or a decimal comma. Returns NaN for a value that is blank or no number. */
  parseNumber(column) {
    const text = this.getText(column);
    if (text === '') return NaN;
    if (isSingleDigit(text)) return text.charCodeAt(0) - ZERO_CODE;
    const number = Number(text);
    return Number.isNaN(number) ? Number(text.replace(',', '.')) : number;
  }

  getNumber(column) {
    const number = this.parseNumber(column);
    if (!Number.isFinite(number)) throw this.createValueError(column, 'a number');
    return number;
  }

  /** An integer from `min` to `max`, both inclusive. `fallback`, if given, is the result for a blank value. */
  getInteger(column, { min, max }, fallback) {
    const text = this.getText(column);
    if (text === '' && fallback !== undefined) return fallback;
    const integer = INTEGER.test(text) ? parseInt(text, 10) : NaN;
    if (integer >= min && integer <= max) return integer;
    throw this.createValueError(column, `an integer from ${min} to ${max}, in digits only`);
  }

  /** A date, in days since 1970-01-01. */
  getDay(column) {
    const days = parseDateCandidates(this.getText(column));
    if (days.length === 1) return days[0];
    const reason = days.length > 1 ? ' (the order of day and month is ambiguous)' : '';
    throw this.createValueError(column, `a date as YYYYMMDD${reason}`);
  }

  /** Returns `{ lat, lon }`. */
  getPoint(latColumn, lonColumn) {
    const lat = this.getNumber(latColumn);
    const lon = this.getNumber(lonColumn);
    if (Math.abs(lat) > 90) throw this.createValueError(latColumn, 'a latitude from -90 to 90');
    if (Math.abs(lon) > 180) throw this.createValueError(lonColumn, 'a longitude from -180 to 180');
    return { lat, lon };
  }

  describeLocation() {
    return `${this.#fileName}, line ${this.line}`;
  }

  /** `expectation` completes the sentence "expected …". */
  createValueError(column, expectation) {
    const value = JSON.stringify(this.getText(column).slice(0, MAX_QUOTED_VALUE_LENGTH));
    return new CsvError({ fileName: this.#fileName, line: this.line, column }, `expected ${expectation}, got ${value}`);
  }
}
