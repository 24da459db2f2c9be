import { readTable } from './archive.js';
import { NON_NEGATIVE } from './fields.js';

const FIRST_LINKED_TRIP_TYPE = 4;
const TRANSFER_TYPES = [0, 1, 2, 3, 4, 5];

// `[property, column, table]`
const REFERENCES = [
  ['fromStopIndex', 'from_stop_id', 'stops'],
  ['toStopIndex', 'to_stop_id', 'stops'],
  ['fromRouteIndex', 'from_route_id', 'routes'],
  ['toRouteIndex', 'to_route_id', 'routes'],
  ['fromTripIndex', 'from_trip_id', 'trips'],
  ['toTripIndex', 'to_trip_id', 'trips'],
];

function isComplete(transfer) {
  if (!TRANSFER_TYPES.includes(transfer.type)) return false;
  if (transfer.type >= FIRST_LINKED_TRIP_TYPE) return transfer.fromTripIndex >= 0 && transfer.toTripIndex >= 0;
  return transfer.fromStopIndex >= 0 && transfer.toStopIndex >= 0;
}

function compareTransfers(first, second) {
  for (const [property] of REFERENCES) {
    if (first[property] !== second[property]) return first[property] - second[property];
  }
  return first.type - second.type;
}

/** Reads transfer rules. `tables` is `{ stops, routes, trips }`, each with an `indexById`; a blank reference is -1. */
export function readTransfers(archive, tables, issueLog) {
  const transfers = [];
  readTable(archive, 'transfers.txt', ['transfer_type'], (row) => {
    const transfer = {
      type: row.getInteger('transfer_type', NON_NEGATIVE, 0),
      minTransferSeconds: row.getInteger('min_transfer_time', NON_NEGATIVE, null),
    };
    for (const [property, column, table] of REFERENCES) {
      const id = row.getText(column);
      transfer[property] = id ? tables[table].indexById.get(id) : -1;
      if (transfer[property] === undefined) {
        issueLog.addRowIssue('invalid_transfer', row, column);
        return;
      }
    }
    if (isComplete(transfer)) transfers.push(transfer);
    else issueLog.addRowIssue('invalid_transfer', row, 'transfer_type');
  });
  return transfers.sort(compareTransfers);
}
