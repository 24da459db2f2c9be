import { getCents, getClockTime } from './cells.js';
import { readRecords } from './readRecords.js';

function readTerms(file) {
  return readRecords(file, {
    requiredColumns: ['seat_price', 'seats_per_bus', 'slot_minutes', 'opens_at', 'closes_at'],
    parseRow: (row) => ({
      seatPriceCents: getCents(row, 'seat_price'),
      seatsPerBus: row.getInteger('seats_per_bus', { min: 1, max: 200 }),
      slotMinutes: row.getInteger('slot_minutes', { min: 5, max: 720 }),
      opensAt: getClockTime(row, 'opens_at'),
      closesAt: getClockTime(row, 'closes_at'),
    }),
    describeKey: () => 'the one row of settings',
  });
}

function readStopIds(file, isKnownStop) {
  function parseRow(row) {
    const stopId = row.getRequiredText('stop_id');
    if (!isKnownStop(stopId)) throw row.createValueError('stop_id', 'the stop_id of a stop in the timetable');
    return stopId;
  }
  const describeKey = (stopId) => `stop_id ${JSON.stringify(stopId)}`;
  return readRecords(file, { requiredColumns: ['stop_id'], parseRow, describeKey });
}

/** Each file is `{ fileName, bytes }`. Returns `{ data, errors }`, where `data` is null if there are errors. */
export function parseOnDemand({ termsFile, stopsFile }, isKnownStop) {
  const terms = readTerms(termsFile);
  const stopIds = readStopIds(stopsFile, isKnownStop);
  const errors = [...terms.errors, ...stopIds.errors];
  return { data: errors.length > 0 ? null : { ...terms.records[0], stopIds: stopIds.records }, errors };
}
