import crc32 from 'crc-32';
import { readTable } from './archive.js';
import { indexRecords } from './collections.js';
import { FeedError } from './feedError.js';
import { addUniqueRecord, NON_NEGATIVE, readDisplayText } from './fields.js';

const ROUTE_TYPE_BUS = 3;

// `[first route_type, last route_type, kind]`: the basic types, then the extended (Hierarchical Vehicle Type) ranges.
const VEHICLE_KIND_RANGES = [
  [0, 0, 'tram'],
  [1, 1, 'metro'],
  [2, 2, 'rail'],
  [3, 3, 'bus'],
  [4, 4, 'ferry'],
  [5, 5, 'tram'],
  [6, 6, 'cableCar'],
  [7, 7, 'funicular'],
  [11, 11, 'bus'],
  [12, 12, 'metro'],
  [100, 199, 'rail'],
  [200, 299, 'bus'],
  [300, 399, 'rail'],
  [400, 699, 'metro'],
  [700, 899, 'bus'],
  [900, 999, 'tram'],
  [1000, 1099, 'ferry'],
  [1200, 1299, 'ferry'],
  [1300, 1399, 'cableCar'],
  [1400, 1499, 'funicular'],
];

// Each has a contrast of at least 4.5:1 with white.
const FALLBACK_COLOURS = ['#0A72BB', '#2E7D32', '#AD1457', '#6A1B9A', '#00796B', '#BF360C', '#3949AB', '#795548'];

const naturalCollator = new Intl.Collator('en', { numeric: true });

function getVehicleKind(routeType) {
  return VEHICLE_KIND_RANGES.find(([first, last]) => routeType >= first && routeType <= last)?.[2] ?? 'other';
}

function readColour(row, column) {
  const match = /^#?([0-9a-f]{6})$/i.exec(row.getText(column));
  return match && `#${match[1].toUpperCase()}`;
}

/** Depends on the name and not on the id, because many operators renumber ids with each feed. */
function getFallbackColour(name) {
  return FALLBACK_COLOURS[(crc32.str(name) >>> 0) % FALLBACK_COLOURS.length];
}

function compareRoutes(first, second) {
  return naturalCollator.compare(first.shortName || first.longName, second.shortName || second.longName);
}

/** Reads routes as `{ list, indexById }`, in natural order of their names: 2, 13, X1. */
export function readRoutes(archive, agencies, issueLog) {
  const routeById = new Map();
  readTable(archive, 'routes.txt', ['route_id', 'route_type'], (row) => {
    const id = row.getRequiredText('route_id');
    const longName = readDisplayText(row, 'route_long_name', issueLog) ?? '';
    const shortName = readDisplayText(row, 'route_short_name', issueLog) ?? (longName ? '' : id);
    const colour = readColour(row, 'route_color');
    const routeType = row.getInteger('route_type', NON_NEGATIVE, ROUTE_TYPE_BUS);
    const route = {
      id,
      shortName,
      longName,
      colour: colour ?? getFallbackColour(shortName || longName),
      textColour: colour && readColour(row, 'route_text_color'),
      routeType,
      vehicleKind: getVehicleKind(routeType),
      agencyId: row.getText('agency_id') || agencies[0].id,
    };
    addUniqueRecord(routeById, route, row, issueLog);
  });
  if (routeById.size === 0) throw new FeedError('routes.txt has no rows');
  return indexRecords(routeById.values(), compareRoutes);
}
