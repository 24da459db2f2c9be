import { CsvError } from '../../csv/csvError.js';
import { TableReader } from '../../csv/tableReader.js';

// A load is one Firestore transaction, and the app downloads all of it.
export const MAX_ROW_COUNT = 2000;

/** Runs `operation`, and appends the message of a CsvError that it throws to `errors`. */
function collectCsvError(errors, operation) {
  try {
    operation();
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    errors.push(error.message);
  }
}

/**
 * Returns `{ records, errors }`: `parseRow(row)` of each good row of `file`, and a message for each bad one.
 * `describeKey(record)` names what must be unique, such as `id "H1"`.
 */
export function readRecords({ fileName, bytes }, { requiredColumns, parseRow, describeKey }) {
  const records = [];
  const errors = [];
  const lineByKey = new Map();

  function addRecord(row) {
    const record = parseRow(row);
    const key = describeKey(record);
    if (lineByKey.has(key)) {
      throw new CsvError({ fileName, line: row.line }, `${key} is already on line ${lineByKey.get(key)}`);
    }
    lineByKey.set(key, row.line);
    records.push(record);
  }

  function handleRow(row) {
    if (records.length + errors.length === MAX_ROW_COUNT) {
      throw new CsvError({ fileName, line: row.line }, `the table has more than ${MAX_ROW_COUNT} rows`);
    }
    collectCsvError(errors, () => addRecord(row));
  }

  collectCsvError(errors, () => {
    const reader = new TableReader({ fileName, requiredColumns, handleRow });
    reader.pushBytes(bytes);
    reader.endInput();
    if (records.length + errors.length === 0) throw new CsvError({ fileName }, 'the table has no rows');
  });
  return { records, errors };
}
