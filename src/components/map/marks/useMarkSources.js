import { memoizePerTimetable } from '@waslet/core/timetable/memoize.js';
import { getBayIndexes, getStopCallIndexes, getStopPoint } from '@waslet/core/timetable/stops.js';
import { useEffect, useState } from 'react';
import { useTheme } from '../../../hooks/useTheme';
import {
  buildAlertCollection,
  buildLineCollection,
  buildRiderCollection,
  buildStopCollection,
  buildWaypointCollection,
} from './features';
import { createMarkSources, EMPTY_COLLECTION } from './markSources';

function listServedStops(timetable) {
  const { ids, names, isStation, parentIndexes } = timetable.stops;
  const hasCalls = (stopIndex) => getStopCallIndexes(timetable, stopIndex).length > 0;
  return ids.flatMap((id, stopIndex) => {
    if (!getBayIndexes(timetable, stopIndex).some(hasCalls)) return [];
    return {
      id,
      name: names[stopIndex],
      isStation: isStation[stopIndex] === 1,
      stationId: ids[parentIndexes[stopIndex]],
      ...getStopPoint(timetable, stopIndex),
    };
  });
}

const getNetworkStops = memoizePerTimetable(1, (timetable) =>
  buildStopCollection({ stops: listServedStops(timetable), groupsBays: true }),
);

/**
 * Returns an observable GeoJSON collection for each mark source, by source id, and keeps all but `vehicle` in step
 * with the arguments. A source is rebuilt only when its own part of `scene` changes.
 */
export function useMarkSources({ scene, timetable, riderPosition }) {
  const theme = useTheme();
  const [sources] = useState(createMarkSources);
  const { stops, passedStops, labelledStopId, selectedStop, showsNetworkStops, lines, waypoints, alerts } = scene;
  const networkStops = showsNetworkStops && timetable ? getNetworkStops(timetable) : EMPTY_COLLECTION;
  // Only the network's stops include the stations that stand for bays.
  const groupsBays = Boolean(showsNetworkStops);

  useEffect(
    () =>
      sources.stop.set(buildStopCollection({ stops, passedStops, labelledStopId, selectedStop, groupsBays }, theme)),
    [sources, stops, passedStops, labelledStopId, selectedStop, groupsBays, theme],
  );
  useEffect(() => sources.networkStop.set(networkStops), [sources, networkStops]);
  useEffect(() => sources.line.set(buildLineCollection(lines, theme)), [sources, lines, theme]);
  useEffect(() => sources.waypoint.set(buildWaypointCollection(waypoints)), [sources, waypoints]);
  useEffect(() => sources.alert.set(buildAlertCollection(alerts)), [sources, alerts]);
  useEffect(() => sources.rider.set(buildRiderCollection(riderPosition)), [sources, riderPosition]);

  return sources;
}
