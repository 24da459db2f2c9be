const OCCUPANCY_BY_STATUS = new Map([
  ['EMPTY', 'empty'],
  ['MANY_SEATS_AVAILABLE', 'manySeats'],
  ['FEW_SEATS_AVAILABLE', 'fewSeats'],
  ['STANDING_ROOM_ONLY', 'standing'],
  ['CRUSHED_STANDING_ROOM_ONLY', 'crushed'],
  ['FULL', 'full'],
  ['NOT_ACCEPTING_PASSENGERS', 'notBoarding'],
  ['NOT_BOARDABLE', 'notBoarding'],
]);

/** The API's name for a GTFS-Realtime OccupancyStatus; null when there is no data. */
export function convertOccupancy(occupancyStatus) {
  return OCCUPANCY_BY_STATUS.get(occupancyStatus) ?? null;
}
