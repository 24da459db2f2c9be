// Google-encoded polylines at precision 5.
import polyline from '@mapbox/polyline';

export function encodePolyline(points) {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(encoded) {
  return polyline.decode(encoded).map(([lat, lon]) => ({ lat, lon }));
}
