import { decodePolyline } from '@waslet/core/geo/polyline.js';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useMapScene } from '../../components/map/useMapScene';
import { listFramePoints } from '../stop/approachingVehicles';
import { listProgressLines } from './routeLines';

/** Draws the line, stops and alerts of `view`, a result of `useRouteView`, and frames them when the line changes. */
export function useRouteScene(view, { onPressStop, onPressAlert }) {
  const { route, polyline, stops, alerts, runVehicle, riderStop } = view;
  const camera = useMapCamera();

  const points = useMemo(() => (polyline ? decodePolyline(polyline) : []), [polyline]);
  const lines = useMemo(
    () => (points.length > 0 ? listProgressLines(route, points, runVehicle) : []),
    [route, points, runVehicle],
  );
  const passedStops = useMemo(() => stops.map((stop) => ({ ...stop, colour: route.colour })), [stops, route]);

  useMapScene({ lines, passedStops, selectedStop: riderStop, alerts, onPressStop, onPressAlert });

  const hasApproach = Boolean(runVehicle && riderStop);
  const frameMap = useEffectEvent(() =>
    camera.fitPoints(hasApproach ? listFramePoints(riderStop, [runVehicle]) : points),
  );
  useEffect(() => frameMap(), [polyline, hasApproach]);
}
