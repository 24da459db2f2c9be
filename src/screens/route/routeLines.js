import { measureLine, projectOntoLine, sliceLine } from '@waslet/core/geo/line.js';

const OFFSET_TOLERANCE_METRES = 200;
const MAX_OFF_LINE_METRES = 50;

export function createRouteLine(route, points) {
  return { kind: route.vehicleKind === 'ferry' ? 'ferry' : 'ride', points, colour: route.colour };
}

/**
 * `vehicle.offsetMetres` tells the two passes of a loop apart. It is only a hint, because it counts along the whole
 * shape, which may begin before the first stop.
 */
function findVehicleOffsetMetres(line, vehicle) {
  const minOffsetMetres = Math.max(0, (vehicle.offsetMetres ?? 0) - OFFSET_TOLERANCE_METRES);
  const hinted = projectOntoLine(line, vehicle, minOffsetMetres, minOffsetMetres + 2 * OFFSET_TOLERANCE_METRES);
  return (hinted.distanceMetres <= MAX_OFF_LINE_METRES ? hinted : projectOntoLine(line, vehicle)).offsetMetres;
}

/** The map lines along `points`: grey behind `vehicle` and coloured ahead of it, or all coloured without one. */
export function listProgressLines(route, points, vehicle) {
  if (!vehicle || points.length < 2) return [createRouteLine(route, points)];
  const line = measureLine(points);
  const offsetMetres = findVehicleOffsetMetres(line, vehicle);
  return [
    { ...createRouteLine(route, sliceLine(line, 0, offsetMetres)), isDimmed: true },
    createRouteLine(route, sliceLine(line, offsetMetres, line.lengthMetres)),
  ];
}
