import { findBaseCents } from '../fare.js';
import { TERMINAL_IDS } from '../rules.js';
import { getCents, getOptionalText, getRequiredText } from './cells.js';
import { readRecords } from './readRecords.js';

const getZone = (row) => getRequiredText(row, 'zone').toUpperCase();

function getTerminalId(row, terminalIds) {
  const terminalId = row.getText('terminal').toLowerCase();
  if (!terminalIds.includes(terminalId)) throw row.createValueError('terminal', terminalIds.join(' or '));
  return terminalId;
}

function readTerminals(file) {
  return readRecords(file, {
    requiredColumns: ['terminal', 'name', 'lat', 'lon'],
    parseRow: (row) => ({
      id: getTerminalId(row, TERMINAL_IDS),
      name: getRequiredText(row, 'name'),
      ...row.getPoint('lat', 'lon'),
    }),
    describeKey: ({ id }) => `terminal ${id}`,
  });
}

function readFares(file, terminalIds) {
  return readRecords(file, {
    requiredColumns: ['terminal', 'zone', 'fare'],
    parseRow: (row) => ({
      terminal: getTerminalId(row, terminalIds),
      zone: getZone(row),
      baseCents: getCents(row, 'fare'),
    }),
    describeKey: ({ terminal, zone }) => `the fare between ${terminal} and zone ${JSON.stringify(zone)}`,
  });
}

/** Every hotel's zone must have one of `fares` for each of `terminalIds`. */
function readHotels(file, fares, terminalIds) {
  function parseRow(row) {
    const zone = getZone(row);
    const unpricedId = terminalIds.find((terminalId) => findBaseCents(fares, terminalId, zone) === null);
    if (unpricedId) throw row.createValueError('zone', `a zone that has a fare for terminal ${unpricedId}`);
    return {
      id: getRequiredText(row, 'id'),
      name: getRequiredText(row, 'name'),
      locality: getOptionalText(row, 'locality') || null,
      ...row.getPoint('lat', 'lon'),
      zone,
    };
  }
  const describeKey = ({ id }) => `id ${JSON.stringify(id)}`;
  return readRecords(file, { requiredColumns: ['id', 'name', 'lat', 'lon', 'zone'], parseRow, describeKey });
}

/**
 * Each file is `{ fileName, bytes }`. Returns `{ data, errors }`, where `data` is null if there are errors.
 * A file with errors is not used to check another, which would report the same mistake on many lines.
 */
export function parseShuttle({ terminalsFile, faresFile, hotelsFile }) {
  const terminals = readTerminals(terminalsFile);
  const terminalIds = terminals.records.map(({ id }) => id);
  const fares = readFares(faresFile, terminals.errors.length === 0 ? terminalIds : TERMINAL_IDS);
  const hotels = readHotels(hotelsFile, fares.records, fares.errors.length === 0 ? terminalIds : []);

  const errors = [...terminals.errors, ...fares.errors, ...hotels.errors];
  if (errors.length > 0) return { data: null, errors };
  return { data: { terminals: terminals.records, fares: fares.records, hotels: hotels.records }, errors };
}
