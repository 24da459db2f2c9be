// The sample is drawn on a plane. A point is `{ x, y }` in metres east and north of the origin, a line is an array of
// points, and a ring is a line whose last point joins its first implicitly.
import { getMetresPerLonDegree, METRES_PER_DEGREE } from '@waslet/core/geo/distance.js';

const ORIGIN = { lat: 35.9, lon: 14.5 };
const METRES_PER_LON_DEGREE = getMetresPerLonDegree(ORIGIN.lat);
const OSM_UNITS_PER_DEGREE = 1e7;
const CIRCLE_VERTEX_COUNT = 24;

const roundDegrees = (degrees) => Math.round(degrees * OSM_UNITS_PER_DEGREE) / OSM_UNITS_PER_DEGREE;

export function projectPoint(lat, lon) {
  return { x: (lon - ORIGIN.lon) * METRES_PER_LON_DEGREE, y: (lat - ORIGIN.lat) * METRES_PER_DEGREE };
}

export function unprojectPoint({ x, y }) {
  return {
    lat: roundDegrees(ORIGIN.lat + y / METRES_PER_DEGREE),
    lon: roundDegrees(ORIGIN.lon + x / METRES_PER_LON_DEGREE),
  };
}

export const getDistance = (from, to) => Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);

/** Radians anticlockwise from east. */
export const getAngle = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

export function movePoint({ x, y }, angle, metres) {
  return { x: x + Math.cos(angle) * metres, y: y + Math.sin(angle) * metres };
}

export function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** A coordinate frame at `origin`, whose x axis points along `angle` and whose y axis points to the left of it. */
export function createFrame(origin, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {
    getPoint: (x, y) => ({ x: origin.x + x * cosine - y * sine, y: origin.y + x * sine + y * cosine }),
    getLocalPoint: ({ x, y }) => ({
      x: (x - origin.x) * cosine + (y - origin.y) * sine,
      y: (y - origin.y) * cosine - (x - origin.x) * sine,
    }),
  };
}

export function createRectangle(frame, [minX, minY, maxX, maxY]) {
  return [
    frame.getPoint(minX, minY),
    frame.getPoint(maxX, minY),
    frame.getPoint(maxX, maxY),
    frame.getPoint(minX, maxY),
  ];
}

export function createCircle(centre, radius) {
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    movePoint(centre, (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT, radius),
  );
}

export const closeRing = (ring) => [...ring, ring[0]];

/** `[minX, minY, maxX, maxY]`. */
export function getExtent(points) {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

export function getExtentCentre(points) {
  const [minX, minY, maxX, maxY] = getExtent(points);
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function getLength(line) {
  return line.slice(1).reduce((total, point, index) => total + getDistance(line[index], point), 0);
}

/** `{ point, angle }` at `fraction` of the length of `line`. */
export function getPositionAlong(line, fraction) {
  let remainingMetres = getLength(line) * fraction;
  let index = 1;
  while (index < line.length - 1 && getDistance(line[index - 1], line[index]) < remainingMetres) {
    remainingMetres -= getDistance(line[index - 1], line[index]);
    index++;
  }
  const [from, to] = [line[index - 1], line[index]];
  return { point: interpolatePoint(from, to, remainingMetres / getDistance(from, to)), angle: getAngle(from, to) };
}

/** The item whose `point` is nearest to `target`. */
export function findNearest(items, target) {
  let nearestItem = null;
  let nearestMetres = Infinity;
  for (const item of items) {
    const metres = getDistance(item.point, target);
    if (metres < nearestMetres) {
      nearestItem = item;
      nearestMetres = metres;
    }
  }
  return nearestItem;
}
