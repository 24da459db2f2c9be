// Converts the parts of a scene to GeoJSON, one collection for each mark source.
import { decodePolyline } from '@waslet/core/geo/polyline.js';
import { getRouteLineColour } from '../../../utils/routeColours';

export function createCollection(features) {
  return { type: 'FeatureCollection', features };
}

export function createPointFeature({ lat, lon }, properties) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

export function getFeaturePoint(feature) {
  const [lon, lat] = feature.geometry.coordinates;
  return { lat, lon };
}

function getStopKind({ id, isChoice, isStation, stationId }, { labelledStopId, groupsBays }) {
  if (id === labelledStopId) return 'labelled';
  if (groupsBays && isStation) return 'station';
  if (groupsBays && stationId) return 'bay';
  return isChoice ? 'choice' : 'plain';
}

/**
 * One feature for each stop. A stop given more than once takes its most prominent kind. With `groupsBays`, stations
 * and their bays get kinds of their own, which are drawn on either side of BAYS_MIN_ZOOM.
 */
export function buildStopCollection({ stops = [], passedStops = [], labelledStopId, selectedStop, groupsBays }, theme) {
  const featuresById = new Map();
  function addStop(stop, kind) {
    const colour = stop.colour && getRouteLineColour(stop.colour, theme);
    featuresById.set(stop.id, createPointFeature(stop, { id: stop.id, name: stop.name, colour, kind }));
  }
  stops.forEach((stop) => addStop(stop, getStopKind(stop, { labelledStopId, groupsBays })));
  passedStops.forEach((stop) => addStop(stop, 'passed'));
  if (selectedStop) addStop(selectedStop, 'selected');
  return createCollection([...featuresById.values()]);
}

export function buildLineCollection(lines = [], theme) {
  const features = lines.map(({ kind, polyline, points = decodePolyline(polyline), colour, isDimmed = false }) => ({
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lon }) => [lon, lat]) },
    properties: { kind, colour: colour && getRouteLineColour(colour, theme), isDimmed },
  }));
  // MapLibre Native rejects a whole collection that has a line of fewer than two points.
  return createCollection(features.filter(({ geometry }) => geometry.coordinates.length >= 2));
}

export function buildWaypointCollection(waypoints = []) {
  return createCollection(
    waypoints.map((waypoint) => createPointFeature(waypoint, { kind: waypoint.kind, name: waypoint.name ?? '' })),
  );
}

/** `alerts` are ordered most severe first. The collection is reversed, so that the most severe sign is on top. */
export function buildAlertCollection(alerts = []) {
  const features = alerts.flatMap(({ id, severity, positions }) =>
    positions.map((position) => createPointFeature(position, { id, severity })),
  );
  return createCollection(features.reverse());
}

export function buildRiderCollection(position) {
  return createCollection(position ? [createPointFeature(position, {})] : []);
}
