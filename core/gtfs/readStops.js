import { readTable } from './archive.js';
import { indexRecords } from './collections.js';
import { FeedError } from './feedError.js';
import { addUniqueRecord, NON_NEGATIVE, readDisplayText, readWheelchair } from './fields.js';

const LOCATION_TYPE_STATION = 1;

function linkToStation(stop, stops) {
  const parentIndex = stops.indexById.get(stop.parentId) ?? -1;
  const station = stops.list[parentIndex];
  if (stop.isStation || !station?.isStation) return;
  stop.parentIndex = parentIndex;
  stop.name ??= station.name;
  stop.wheelchair ||= station.wheelchair;
}

/** Reads stops and stations as `{ list, indexById }`. Entrances, pathway nodes and boarding areas are left out. */
export function readStops(archive, issueLog) {
  const stopById = new Map();
  readTable(archive, 'stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    const locationType = row.getInteger('location_type', NON_NEGATIVE, 0);
    if (locationType > LOCATION_TYPE_STATION) return;
    if (!row.getText('stop_lat') && !row.getText('stop_lon')) {
      issueLog.addRowIssue('stop_without_position', row, 'stop_id');
      return;
    }
    const stop = {
      id: row.getRequiredText('stop_id'),
      code: row.getText('stop_code') || null,
      name: readDisplayText(row, 'stop_name', issueLog),
      platform: row.getText('platform_code') || null,
      parentId: row.getText('parent_station'),
      parentIndex: -1,
      isStation: locationType === LOCATION_TYPE_STATION,
      wheelchair: readWheelchair(row, 'wheelchair_boarding'),
      ...row.getPoint('stop_lat', 'stop_lon'),
    };
    addUniqueRecord(stopById, stop, row, issueLog);
  });
  if (stopById.size === 0) throw new FeedError('stops.txt has no stop with a position');

  const stops = indexRecords(stopById.values());
  for (const stop of stops.list) {
    linkToStation(stop, stops);
    stop.name ??= stop.code ?? stop.id;
  }
  return stops;
}
