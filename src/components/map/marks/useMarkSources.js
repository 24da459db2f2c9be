import { getStopCallIndexes, getStopPoint } from '@waslet/core/timetable/stops.js';
import { useEffect, useMemo, useState } from 'react';
import { MARK_SOURCE_IDS } from '../../../config/mapStyle/createMapStyle';
import { createObservable } from '../observable';
import {
  buildAlertCollection,
  buildLineCollection,
  buildRiderCollection,
  buildStopCollection,
  buildWaypointCollection,
  createCollection,
} from './features';

const EMPTY_COLLECTION = createCollection([]);

function createMarkSources() {
  return Object.fromEntries(MARK_SOURCE_IDS.map((sourceId) => [sourceId, createObservable(EMPTY_COLLECTION)]));
}

function listServedStops(timetable) {
  const { ids, names } = timetable.stops;
  return ids.flatMap((id, stopIndex) => {
    const isServed = getStopCallIndexes(timetable, stopIndex).length > 0;
    return isServed ? [{ id, name: names[stopIndex], ...getStopPoint(timetable, stopIndex) }] : [];
  });
}

/**
 * Returns an observable GeoJSON collection for each mark source, by source id, and keeps all but `vehicle` in step
 * with the arguments. A source is rebuilt only when its own part of `scene` changes.
 */
export function useMarkSources({ scene, timetable, riderPosition }) {
  const [sources] = useState(createMarkSources);
  const { stops, passedStops, labelledStopId, selectedStop, showsNetworkStops, lines, waypoints, alerts } = scene;
  const networkStops = useMemo(
    () => (timetable ? buildStopCollection({ stops: listServedStops(timetable) }) : EMPTY_COLLECTION),
    [timetable],
  );

  useEffect(
    () => sources.stop.set(buildStopCollection({ stops, passedStops, labelledStopId, selectedStop })),
    [sources, stops, passedStops, labelledStopId, selectedStop],
  );
  useEffect(
    () => sources.networkStop.set(showsNetworkStops ? networkStops : EMPTY_COLLECTION),
    [sources, showsNetworkStops, networkStops],
  );
  useEffect(() => sources.line.set(buildLineCollection(lines)), [sources, lines]);
  useEffect(() => sources.waypoint.set(buildWaypointCollection(waypoints)), [sources, waypoints]);
  useEffect(() => sources.alert.set(buildAlertCollection(alerts)), [sources, alerts]);
  useEffect(() => sources.rider.set(buildRiderCollection(riderPosition)), [sources, riderPosition]);

  return sources;
}
