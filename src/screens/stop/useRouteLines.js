import { getRoutePath } from '@waslet/core/api/paths.js';
import { decodePolyline } from '@waslet/core/geo/polyline.js';
import { useMemo } from 'react';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { createRouteLine } from '../route/routeLines';

/** Map lines of the directions of `routeId` (null for none) that call at `stopId`. */
export function useRouteLines(routeId, stopId) {
  const { language } = useTextFormat();
  const { data } = useTransit(routeId ? getRoutePath(routeId, { lang: language }) : null, {
    showSavedFirst: true,
  });
  const route = data?.route;
  return useMemo(() => {
    if (!route) return [];
    const callingDirections = route.directions.filter(({ stopIds }) => stopIds.includes(stopId));
    const directions = callingDirections.length > 0 ? callingDirections : route.directions;
    return directions.map(({ polyline }) => createRouteLine(route, decodePolyline(polyline)));
  }, [route, stopId]);
}
