import { closeRing, getAngle, getDistance, interpolatePoint, movePoint } from './plane.js';

const CURVE_STEP_METRES = 28;
const OVERSHOOT_METRES = 1;

/** One pass of Chaikin's corner cutting. */
export function smoothRing(ring) {
  return closeRing(ring)
    .slice(1)
    .flatMap((to, index) => [interpolatePoint(ring[index], to, 0.25), interpolatePoint(ring[index], to, 0.75)]);
}

function evaluateBezier(controlPoints, fraction) {
  if (controlPoints.length === 1) return controlPoints[0];
  const reduced = controlPoints.slice(1).map((to, index) => interpolatePoint(controlPoints[index], to, fraction));
  return evaluateBezier(reduced, fraction);
}

/** A smooth line through every one of `waypoints`. */
export function createCurve(waypoints) {
  const tangents = waypoints.map((point, index) =>
    getAngle(waypoints[index - 1] ?? point, waypoints[index + 1] ?? point),
  );
  const curve = [waypoints[0]];
  for (let index = 1; index < waypoints.length; index++) {
    const [from, to] = [waypoints[index - 1], waypoints[index]];
    const metres = getDistance(from, to);
    const controlPoints = [
      from,
      movePoint(from, tangents[index - 1], metres / 3),
      movePoint(to, tangents[index], -metres / 3),
      to,
    ];
    const stepCount = Math.ceil(metres / CURVE_STEP_METRES);
    for (let step = 1; step < stepCount; step++) curve.push(evaluateBezier(controlPoints, step / stepCount));
    curve.push(to);
  }
  return curve;
}

/** Inserts a waypoint about every `spacingMetres`, displaced sideways by up to `amplitudeMetres`. */
export function addBends(waypoints, { spacingMetres, amplitudeMetres }, random) {
  return waypoints.flatMap((to, index) => {
    if (index === 0) return [to];
    const from = waypoints[index - 1];
    const bendCount = Math.floor(getDistance(from, to) / spacingMetres);
    const bends = Array.from({ length: bendCount }, (_, bendIndex) => {
      const point = interpolatePoint(from, to, (bendIndex + 1) / (bendCount + 1));
      return movePoint(point, getAngle(from, to) + Math.PI / 2, (2 * random() - 1) * amplitudeMetres);
    });
    return [...bends, to];
  });
}

/** Lengthens both ends of `line` slightly, so that it crosses the streets that it ends on despite rounding. */
export function addOvershoot(line) {
  const extendSegment = (from, to) => movePoint(to, getAngle(from, to), OVERSHOOT_METRES);
  return [extendSegment(line[1], line[0]), ...line.slice(1, -1), extendSegment(line.at(-2), line.at(-1))];
}
