import { getBoundsAround } from '@waslet/core/geo/bounds.js';
import { CAN_BOARD } from '@waslet/core/timetable/callFlags.js';
import KDBush from 'kdbush';
import { findMinimum } from '../operator/collections.js';

const NEIGHBOURHOOD_RADIUS_METRES = 500;

function countDeparturesByStop({ stops, calls, patterns }) {
  const departureCounts = new Int32Array(stops.count);
  calls.stopIndexes.forEach((stopIndex, callIndex) => {
    if (!(calls.flags[callIndex] & CAN_BOARD)) return;
    const patternIndex = calls.patternIndexes[callIndex];
    departureCounts[stopIndex] += patterns.runOffsets[patternIndex + 1] - patterns.runOffsets[patternIndex];
  });
  return departureCounts;
}

/** Returns `{ name, lat, lon }` of the busiest stop in the neighbourhood that has the most departures. */
export function findServiceCentre(timetable) {
  const { count, names, lats, lons } = timetable.stops;
  const departureCounts = countDeparturesByStop(timetable);
  const spatialIndex = new KDBush(count);
  for (let index = 0; index < count; index++) spatialIndex.add(lons[index], lats[index]);
  spatialIndex.finish();

  const listNeighbours = (index) =>
    spatialIndex.range(...getBoundsAround({ lat: lats[index], lon: lons[index] }, NEIGHBOURHOOD_RADIUS_METRES));
  const sumDepartures = (indexes) => indexes.reduce((sum, index) => sum + departureCounts[index], 0);
  const densestIndex = findMinimum(departureCounts.keys(), (index) => -sumDepartures(listNeighbours(index)));
  const busiestIndex = findMinimum(listNeighbours(densestIndex), (index) => -departureCounts[index]);
  return { name: names[busiestIndex], lat: lats[busiestIndex], lon: lons[busiestIndex] };
}
