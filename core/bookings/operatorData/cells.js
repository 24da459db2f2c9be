// Getters for the values that spreadsheets format. Like those of Row, each throws a CsvError for a bad value.
const MAX_TEXT_LENGTH = 200;
const REPLACEMENT_CHARACTER = '\uFFFD';
const CONTROL_CHARACTER = /[^\P{Cc}\s]/u;

const CURRENCY_MARK = /^(?:€|EUR)\s*|\s*(?:€|EUR)$/i;
// Three decimals are refused, because 1.250 may mean one thousand two hundred and fifty.
const AMOUNT = /^(\d{1,3})(?:[.,](\d{1,2}))?$/;
const SCIENTIFIC_NOTATION = /^\d[.,]?\d*e[+-]?\d+$/i;
const CLOCK_TIME = /^(\d{1,2}):([0-5]\d)(?::00)?\s*(?:([ap])\.?m\.?)?$/i;

/** Returns '' for a blank value. */
export function getOptionalText(row, column) {
  const text = row.getText(column);
  if (text.includes(REPLACEMENT_CHARACTER)) throw row.createValueError(column, 'text saved as "CSV UTF-8"');
  if (CONTROL_CHARACTER.test(text)) throw row.createValueError(column, 'text without control characters');
  if (text.length > MAX_TEXT_LENGTH) throw row.createValueError(column, `at most ${MAX_TEXT_LENGTH} characters`);
  return text.normalize().replace(/\s+/g, ' ');
}

export function getRequiredText(row, column) {
  const text = getOptionalText(row, column);
  if (text === '') throw row.createValueError(column, 'a value');
  return text;
}

export function getCents(row, column) {
  const text = getRequiredText(row, column).replace(CURRENCY_MARK, '');
  const decimalText = SCIENTIFIC_NOTATION.test(text) ? String(row.parseNumber(column)) : text;
  const [, euros, decimals = ''] = AMOUNT.exec(decimalText) ?? [];
  const cents = Number(euros) * 100 + Number(decimals.padEnd(2, '0'));
  if (cents > 0) return cents;
  throw row.createValueError(column, 'euros from 0.01 to 999.99, with at most two decimals');
}

/** Returns 'HH:MM' for a time on the 24-hour or the 12-hour clock. 24:00 becomes 00:00. */
export function getClockTime(row, column) {
  const [, hourText, minuteText, meridiem] = CLOCK_TIME.exec(row.getText(column)) ?? [];
  const hour = Number(hourText);
  const isValid = meridiem ? hour >= 1 && hour <= 12 : hour < 24 || (hour === 24 && minuteText === '00');
  if (!isValid) throw row.createValueError(column, 'a time of day such as 06:30');
  const hourOfDay = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour % 24;
  return `${String(hourOfDay).padStart(2, '0')}:${minuteText}`;
}
