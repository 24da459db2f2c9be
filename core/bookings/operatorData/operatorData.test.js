import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseOnDemand } from './parseOnDemand.js';
import { parseShuttle } from './parseShuttle.js';

const HOTELS_HEADER = 'id,name,lat,lon,zone\n';

const createFile = (fileName, content) => ({ fileName, bytes: Buffer.from(content) });

function parseShuttleFiles({
  hotels = `${HOTELS_HEADER}H,Ankra,35.9,14.5,A`,
  fares = 'terminal,zone,fare\nairport,A,7',
}) {
  return parseShuttle({
    terminalsFile: createFile('terminals.csv', 'terminal,name,lat,lon\nairport,Luqa,35.85,14.49'),
    faresFile: createFile('fares.csv', fares),
    hotelsFile: createFile('hotels.csv', hotels),
  });
}

function parseTerms({ price = '3', opensAt = '06:00' }) {
  const csv = `Seat price;Seats per bus;Slot minutes;Opens at;Closes at\n${price};16;15;${opensAt};23:00`;
  const files = { termsFile: createFile('terms.csv', csv), stopsFile: createFile('stops.csv', 'stop_id\nA') };
  return parseOnDemand(files, () => true);
}

test('a title row, semicolons, decimal commas and any case are read', () => {
  const hotels = '\uFEFFHotels;;;;\r\n\r\nZONE;Name;ID;Lat;Lon\r\na;"Żerniq; Annexe";007;35,9;14,5\r\n;;;;\r\n';
  assert.deepEqual(parseShuttleFiles({ hotels }).data.hotels, [
    { id: '007', name: 'Żerniq; Annexe', locality: null, lat: 35.9, lon: 14.5, zone: 'A' },
  ]);
});

test('every bad row is reported by line, and no data is returned', () => {
  const hotels = `${HOTELS_HEADER}1,A,35,14,A\n2,,35,14,A\n3,C,95,14,A\n1,D,35,14,A\n5,E,35,14,Z`;
  assert.deepEqual(parseShuttleFiles({ hotels }), {
    data: null,
    errors: [
      'hotels.csv, line 3, column name: expected a value, got ""',
      'hotels.csv, line 4, column lat: expected a latitude from -90 to 90, got "95"',
      'hotels.csv, line 5: id "1" is already on line 2',
      'hotels.csv, line 6, column zone: expected a zone that has a fare for terminal airport, got "Z"',
    ],
  });
});

for (const [description, files, expectedError] of [
  ['a fare for a terminal that is not listed', { fares: 'terminal,zone,fare\ncruise,A,7' }, /line 2.*expected airport/],
  ['a header without rows', { hotels: HOTELS_HEADER }, /no rows/],
  ['Latin-1 text', { hotels: Buffer.from(`${HOTELS_HEADER}H,Café,35,14,A`, 'latin1') }, /line 2.*CSV UTF-8/],
  ['a control character', { hotels: `${HOTELS_HEADER}H,Ankra\0,35,14,A` }, /line 2.*control characters/],
  ['2,001 rows', { hotels: HOTELS_HEADER + 'H,A,35,14,A\n'.repeat(2001) }, /line 2002.*more than 2000 rows/],
]) {
  test(`${description} is refused`, () => {
    assert.match(parseShuttleFiles(files).errors.at(-1), expectedError);
  });
}

for (const price of ['4.10', '4,1', '€4,10', '4,10\u00A0€', 'EUR 4.10', '4.10E+00']) {
  test(`the price ${price} is 410 cents`, () => {
    assert.equal(parseTerms({ price }).data.seatPriceCents, 410);
  });
}

for (const price of ['1.250', '-3', '0', '$3', '#REF!']) {
  test(`the price ${price} is refused`, () => {
    assert.match(parseTerms({ price }).errors[0], /line 2, column seat_price/);
  });
}

for (const [opensAt, expectedTime] of [
  ['5:30', '05:30'],
  ['05:30:00', '05:30'],
  ['12:15 AM', '00:15'],
  ['5:30:00 pm', '17:30'],
  ['24:00', '00:00'],
  ['24:30', undefined],
  ['13:00 PM', undefined],
  ['0.25', undefined],
]) {
  test(`the time ${opensAt} is ${expectedTime ?? 'refused'}`, () => {
    assert.equal(parseTerms({ opensAt }).data?.opensAt, expectedTime);
  });
}
