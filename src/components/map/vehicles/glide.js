// A glide takes a vehicle from where it is drawn to its newest reported position. It never runs ahead of a report.
// A pose is `{ lat, lon, bearing, offsetMetres }`; `offsetMetres` is null off the route's line.
import { getBearingDegrees, getDistanceMetres } from '@waslet/core/geo/distance.js';
import { getPointAlongLine } from '@waslet/core/geo/line.js';

const MIN_DURATION_MS = 1000;
const MAX_DURATION_MS = 15_000;
/** A vehicle jumps to a report that is further away, or later, than this. */
const MAX_GLIDE_METRES = 1500;
const MAX_REPORT_GAP_MS = 75_000;
/** A report further than this from the route's line is a detour, and is drawn where it is. */
const MAX_SNAP_METRES = 50;
/** A move shorter than this may be GPS noise, so it neither reverses nor turns a vehicle. */
const GPS_NOISE_METRES = 25;
/** The bearing is that of a chord this far to each side, so that the arrowhead turns gradually at a corner. */
const BEARING_CHORD_METRES = 10;

function getPoseOnLine(line, offsetMetres) {
  const { lat, lon } = getPointAlongLine(line, offsetMetres);
  const bearing = getBearingDegrees(
    getPointAlongLine(line, offsetMetres - BEARING_CHORD_METRES),
    getPointAlongLine(line, offsetMetres + BEARING_CHORD_METRES),
  );
  return { lat, lon, bearing, offsetMetres };
}

function getReportedPose(vehicle, line) {
  if (line && vehicle.offsetMetres !== null) {
    const pose = getPoseOnLine(line, vehicle.offsetMetres);
    if (getDistanceMetres(pose, vehicle) <= MAX_SNAP_METRES) return pose;
  }
  return { lat: vehicle.lat, lon: vehicle.lon, bearing: vehicle.bearing, offsetMetres: null };
}

/** A glide that has already ended at the reported position. `line` is the vehicle's measured line, or null. */
export function createFinishedGlide(vehicle, line) {
  return { vehicle, line, to: getReportedPose(vehicle, line), endMs: -Infinity };
}

/** The glide that follows `glide` when `vehicle` is reported at `timeMs` on the animation's clock. */
export function continueGlide(glide, vehicle, line, timeMs) {
  const reportGapMs = Date.parse(vehicle.updatedAt) - Date.parse(glide.vehicle.updatedAt);
  const isSamePosition = vehicle.lat === glide.vehicle.lat && vehicle.lon === glide.vehicle.lon;
  if (reportGapMs < 0) return createFinishedGlide(vehicle, line);
  if (isSamePosition && line === glide.line) return { ...glide, vehicle };

  const from = getGlidePose(glide, timeMs);
  const to = getReportedPose(vehicle, line);
  const isOnLine = line === glide.line && from.offsetMetres !== null && to.offsetMetres !== null;
  const followsLine = isOnLine && to.offsetMetres > from.offsetMetres;
  const lengthMetres = followsLine ? to.offsetMetres - from.offsetMetres : getDistanceMetres(from, to);
  const isNoise = lengthMetres < GPS_NOISE_METRES;

  if (lengthMetres > MAX_GLIDE_METRES || reportGapMs > MAX_REPORT_GAP_MS) return createFinishedGlide(vehicle, line);
  if (isOnLine && !followsLine && isNoise) return { vehicle, line, to: from, endMs: -Infinity };

  const bearing = to.bearing ?? (isNoise ? from.bearing : getBearingDegrees(from, to));
  const durationMs = Math.min(MAX_DURATION_MS, Math.max(MIN_DURATION_MS, reportGapMs));
  return {
    vehicle,
    line,
    from,
    to: { ...to, bearing },
    followsLine,
    startMs: timeMs,
    endMs: timeMs + durationMs,
    metresPerMs: lengthMetres / durationMs,
  };
}

export function getGlidePose({ line, from, to, followsLine, startMs, endMs }, timeMs) {
  if (timeMs >= endMs) return to;
  const fraction = (timeMs - startMs) / (endMs - startMs);
  const interpolateField = (field) => from[field] + (to[field] - from[field]) * fraction;
  if (followsLine) return getPoseOnLine(line, interpolateField('offsetMetres'));
  return { lat: interpolateField('lat'), lon: interpolateField('lon'), bearing: to.bearing, offsetMetres: null };
}
