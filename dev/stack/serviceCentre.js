import { getBoundsAround } from '@waslet/core/geo/bounds.js';
import KDBush from 'kdbush';
import { findMinimum } from '../operator/collections.js';

const NEIGHBOURHOOD_RADIUS_METRES = 500;

function countCallsByStop({ stops, calls, patterns }) {
  const callCounts = new Int32Array(stops.count);
  calls.stopIndexes.forEach((stopIndex, callIndex) => {
    const patternIndex = calls.patternIndexes[callIndex];
    callCounts[stopIndex] += patterns.runOffsets[patternIndex + 1] - patterns.runOffsets[patternIndex];
  });
  return callCounts;
}

/** Returns `{ name, lat, lon }` of the busiest stop in the neighbourhood that has the most timetabled calls. */
export function findServiceCentre(timetable) {
  const { count, names, lats, lons } = timetable.stops;
  const callCounts = countCallsByStop(timetable);
  const spatialIndex = new KDBush(count);
  for (let index = 0; index < count; index++) spatialIndex.add(lons[index], lats[index]);
  spatialIndex.finish();

  const listNeighbours = (index) =>
    spatialIndex.range(...getBoundsAround({ lat: lats[index], lon: lons[index] }, NEIGHBOURHOOD_RADIUS_METRES));
  const sumCalls = (indexes) => indexes.reduce((sum, index) => sum + callCounts[index], 0);
  const densestIndex = findMinimum(callCounts.keys(), (index) => -sumCalls(listNeighbours(index)));
  const busiestIndex = findMinimum(listNeighbours(densestIndex), (index) => -callCounts[index]);
  return { name: names[busiestIndex], lat: lats[busiestIndex], lon: lons[busiestIndex] };
}
