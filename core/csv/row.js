import { CsvError } from './csvError.js';
import { normaliseColumnName } from './header.js';
import { parseDateCandidates } from './parseDate.js';

const MAX_QUOTED_VALUE_LENGTH = 60;

/**
 * A cursor on the current row of a table. The reader reuses it, so a row handler must not keep it.
 * A getter with no `fallback` argument throws a CsvError when the value is blank.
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
    return index >= 0 && index < this.values.length ? this.values[index].trim() : '';
  }

  getRequiredText(column) {
    const text = this.getText(column);
    if (text === '') throw this.createValueError(column, 'a value');
    return text;
  }

  /** Accepts a decimal point or a decimal comma, and no thousands separator. */
  getNumber(column, fallback) {
    const text = this.getText(column);
    if (text === '' && fallback !== undefined) return fallback;
    let number = Number(text);
    if (Number.isNaN(number)) number = Number(text.replace(',', '.'));
    if (text === '' || !Number.isFinite(number)) throw this.createValueError(column, 'a number');
    return number;
  }

  /** An integer from `min` to `max`, both inclusive. */
  getInteger(column, { min, max }, fallback) {
    const number = this.getNumber(column, fallback);
    if (number === fallback || (Number.isInteger(number) && number >= min && number <= max)) return number;
    throw this.createValueError(column, `an integer from ${min} to ${max}`);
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
