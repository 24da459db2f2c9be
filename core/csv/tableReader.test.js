import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatIsoDate } from '../time/serviceDay.js';
import { TableReader } from './tableReader.js';

const readIdAndName = (row) => [row.getText('hotel_id'), row.getText('name')];

function readRows(text, readRow = readIdAndName, chunkBytes = Infinity) {
  const results = [];
  const handleRow = (row) => results.push(readRow(row));
  const reader = new TableReader({ fileName: 'hotels.csv', requiredColumns: ['hotel_id', 'name'], handleRow });
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += chunkBytes)
    reader.pushBytes(bytes.subarray(offset, offset + chunkBytes));
  reader.endInput();
  return results;
}

const readValue = (value, readRow) => readRows(`hotel_id;name\n1;${value}`, readRow)[0];
const readDate = (value) => formatIsoDate(readValue(value, (row) => row.getDay('name')));
const readInteger = (value) => readValue(value, (row) => row.getInteger('name', { min: 0, max: 5000 }));

const EQUIVALENT_TEXTS = {
  'a byte-order mark before a quoted header': '\uFEFF"hotel_id","name"\n01,Għadira\n',
  'CRLF line ends': 'hotel_id,name\r\n01,Għadira\r\n',
  'CR line ends': 'hotel_id,name\r01,Għadira\r',
  'no final line end': 'hotel_id,name\n01,"Għadira"',
  'semicolon separators': 'hotel_id;name\n01;Għadira\n',
  'tab separators': 'hotel_id\tname\n01\t"Għadira"\n',
  'pipe separators': 'hotel_id|name\n01|"Għadira"\n',
  'a header in another case with spaces': ' Hotel ID , NAME\n01,Għadira\n',
  'another column order and an unknown column': 'stars,name,hotel_id\n4,Għadira,01\n',
  'padding around plain and quoted values': 'hotel_id,name\n 01 ,  "Għadira" \n',
  'empty rows and rows of separators': '\nhotel_id,name\n\n,\n01,Għadira\n , \n',
  'a title above the header': 'Hotels, summer edition\nsep=;\nhotel_id;name\n01;Għadira\n',
  'trailing separators': 'hotel_id,name\n01,Għadira,,\n',
  'an end-of-file control character': 'hotel_id,name\r\n01,Għadira\r\n\x1a',
  'a repeated header': 'hotel_id,name\n01,Għadira\nhotel_id,name\n',
};

for (const [variant, text] of Object.entries(EQUIVALENT_TEXTS)) {
  test(`reads a table with ${variant}`, () => {
    assert.deepEqual(readRows(text), [['01', 'Għadira']]);
  });
}

test('reads separators, quotes and line breaks inside a quoted value', () => {
  assert.deepEqual(readRows('hotel_id,name\n1,"Sea, ""View"" ,\nAnnexe"'), [['1', 'Sea, "View" ,\nAnnexe']]);
});

test('keeps text after a closing quote in the same column', () => {
  assert.deepEqual(readRows('name,hotel_id,stars\n"Il-Port" Suites,1,'), [['1', '"Il-Port" Suites']]);
});

test('refuses an unclosed quote that the quote of a later row closes', () => {
  assert.throws(() => readRows('hotel_id,name\n1,"Sea\n2,"Rock"'), /line 2/);
});

test('reads the missing values of a short row as blank', () => {
  assert.deepEqual(readRows('hotel_id,name\n1\n2,Bay').flat(), ['1', '', '2', 'Bay']);
});

test('reads an empty file as no rows', () => {
  assert.deepEqual(readRows('\uFEFF\n'), []);
});

test('keeps values and line numbers when chunks split rows, quotes and characters', () => {
  const expected = Array.from({ length: 20_000 }, (_, index) => [2 + 2 * index, `Ħal "${index}",\r\nŻ`]);
  const lines = expected.map(([line, name]) => `${line},"${name.replaceAll('"', '""')}"`);
  const rows = readRows(['hotel_id,name', ...lines].join('\r\n'), (row) => [row.line, row.getText('name')], 1009);
  assert.deepEqual(rows, expected);
});

test('names a missing column and the line of the header', () => {
  assert.throws(() => readRows('Title\nhotel_id,stars\n1,4'), {
    message: 'hotels.csv, line 2: missing required column name',
  });
});

test('refuses a file with no recognisable header', () => {
  assert.throws(() => readRows('<html></html>'), /hotels\.csv: expected UTF-8 text with a header row/);
});

test('refuses a row with more values than the header', () => {
  assert.throws(() => readRows('hotel_id,name\n1,Sea, View'), /line 2: the row has 3 values/);
});

test('names the line of a quote that is never closed', () => {
  const text = `hotel_id,name\n1,Bay\n2,"Sea\n${'3,Rock\n'.repeat(100_000)}`;
  assert.throws(() => readRows(text), /line 3: a quoted value is not closed/);
});

test('refuses a row of unbounded length', () => {
  assert.throws(() => readRows(`hotel_id,name\n1,${'x'.repeat(1_000_000)}`), /line 2: the row is longer than/);
});

test('names the file, line, column and value of an invalid number', () => {
  const expected = 'hotels.csv, line 2, column name: expected a number, got "N/A"';
  assert.throws(() => readValue('N/A', (row) => row.getNumber('name')), { message: expected });
});

test('reads a decimal comma', () => {
  assert.equal(
    readValue('35,899', (row) => row.getNumber('name')),
    35.899,
  );
});

test('reads an integer that a spreadsheet gave a zero fraction', () => {
  assert.equal(readInteger('1200.0'), 1200);
});

test('refuses an integer with a thousands separator', () => {
  for (const value of ['1.000', '1,500', '1 500']) assert.throws(() => readInteger(value), /in digits only/);
});

test('reads unambiguous date spellings', () => {
  const spellings = [
    '20260325',
    '20260325.0',
    '2026-03-25 00:00:00',
    '2026/3/25',
    '25.03.2026',
    '3/25/2026',
    '25 Mar 2026',
  ];
  assert.deepEqual(new Set(spellings.map(readDate)), new Set(['2026-03-25']));
});

test('refuses a date whose day and month could be swapped', () => {
  assert.throws(() => readDate('04/03/2026'), /order of day and month is ambiguous.*"04\/03\/2026"/);
});
