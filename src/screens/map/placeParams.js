import { formatPoint, parsePoint } from '@waslet/core/api/journeyEnd.js';

/** The route params of the Place screen. Without `name`, the place is a dropped pin. */
export function createPlaceParams(point, name) {
  const [lat, lon] = formatPoint(point).split(',');
  return name ? { lat, lon, name } : { lat, lon };
}

/** The point of a Place link, or null when its coordinates are missing or invalid. */
export function parsePlacePoint(lat, lon) {
  return parsePoint(`${lat},${lon}`);
}
