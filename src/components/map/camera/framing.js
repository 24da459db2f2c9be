// Camera padding is computed here and not by MapLibre, whose iOS, Android and web builds each apply it differently.
import { projectPoint, unprojectPoint } from './mercator';

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 18.5;
export const INITIAL_ZOOM = 14.5;
export const STREET_ZOOM = 15.5;

const MAX_FIT_ZOOM = 16.5;
/** Points kept free around fitted bounds, so that a marker on their edge is drawn whole. */
const FIT_MARGIN = 40;
/** In a small area the margins shrink, so that fitted bounds keep this fraction of each side. */
const MIN_FIT_FRACTION = 0.7;
const MIN_FIT_LENGTH = 64;

/** The rectangle of the map that no bar, sheet or panel covers, in points from the map's top left corner. */
export function getUncoveredArea(size, insets) {
  const top = Math.max(insets.top, insets.statusBar);
  const width = size.width - insets.left - insets.right;
  const height = Math.max(0, size.height - top - insets.bottom - insets.controls);
  return { width, height, centreX: insets.left + width / 2, centreY: top + height / 2 };
}

export function getUncoveredCentre({ centre, zoom }, size, insets) {
  const { centreX, centreY } = getUncoveredArea(size, insets);
  const { x, y } = projectPoint(centre, zoom);
  return unprojectPoint({ x: x + centreX - size.width / 2, y: y + centreY - size.height / 2 }, zoom);
}

function getViewCentredOn(point, zoom, size, insets) {
  const { centreX, centreY } = getUncoveredArea(size, insets);
  const { x, y } = projectPoint(point, zoom);
  return { centre: unprojectPoint({ x: x - centreX + size.width / 2, y: y - centreY + size.height / 2 }, zoom), zoom };
}

function getFitLength(areaLength) {
  return Math.max(MIN_FIT_LENGTH, areaLength * MIN_FIT_FRACTION, areaLength - 2 * FIT_MARGIN);
}

function getViewFitting([west, south, east, north], size, insets) {
  const area = getUncoveredArea(size, insets);
  const northWest = projectPoint({ lat: north, lon: west }, 0);
  const southEast = projectPoint({ lat: south, lon: east }, 0);
  const scale = Math.min(
    getFitLength(area.width) / (southEast.x - northWest.x),
    getFitLength(area.height) / (southEast.y - northWest.y),
  );
  const zoom = Math.min(MAX_FIT_ZOOM, Math.max(MIN_ZOOM, Math.log2(scale)));
  const midpoint = unprojectPoint({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 }, 0);
  return getViewCentredOn(midpoint, zoom, size, insets);
}

/** The view for a `request` of `{ bounds }`, `{ point, zoom }` or `{ view }`. Only `{ view }` ignores `insets`. */
export function resolveCameraRequest(request, size, insets) {
  if (request.view) return request.view;
  if (request.bounds) return getViewFitting(request.bounds, size, insets);
  return getViewCentredOn(request.point, request.zoom, size, insets);
}
