import { isVehicleExpired } from '@waslet/core/vehicles/rules.js';
import { getMetresPerPoint } from '../camera/mercator';
import { continueGlide, createFinishedGlide, getGlidePose } from './glide';
import { buildVehicleCollection, describeVehicleMarker } from './vehicleFeatures';

/** A frame is due when the fastest vehicle has moved this many points, so a zoomed-out map draws few frames. */
const POINTS_PER_FRAME = 0.5;
const MIN_FRAME_INTERVAL_MS = 40;
const MAX_FRAME_INTERVAL_MS = 1000;
const EXPIRY_CHECK_INTERVAL_MS = 1000;

/**
 * Writes the frames of gliding vehicles to the observable `source`, outside React. It writes nothing while no vehicle
 * moves, and removes a vehicle once its report has expired on `clock`. `view` is the map's observable view.
 */
export function createVehicleAnimator({ source, view, clock }) {
  let tracks = [];
  let timerId;

  function isTrackExpired({ glide }) {
    return isVehicleExpired(glide.vehicle, clock.getTimeMs());
  }

  function scheduleFrame(timeMs) {
    const speeds = tracks.filter(({ glide }) => timeMs < glide.endMs).map(({ glide }) => glide.metresPerMs);
    if (speeds.length > 0) {
      const intervalMs = (POINTS_PER_FRAME * getMetresPerPoint(view.get())) / Math.max(...speeds);
      timerId = setTimeout(drawFrame, Math.min(MAX_FRAME_INTERVAL_MS, Math.max(MIN_FRAME_INTERVAL_MS, intervalMs)));
    } else if (tracks.length > 0) {
      timerId = setTimeout(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
    }
  }

  function checkExpiry() {
    if (tracks.some(isTrackExpired)) drawFrame();
    else scheduleFrame(performance.now());
  }

  function drawFrame() {
    clearTimeout(timerId);
    tracks = tracks.filter((track) => !isTrackExpired(track));
    if (tracks.length === 0 && source.get().features.length === 0) return;

    const timeMs = performance.now();
    const markers = tracks.map(({ glide, properties }) => ({ pose: getGlidePose(glide, timeMs), properties }));
    scheduleFrame(timeMs);
    source.set(buildVehicleCollection(markers, view.get().zoom));
  }

  /** `getLine(vehicle)` returns the measured line of its route, or null. Unless `isAnimated`, vehicles jump. */
  function setVehicles(vehicles, { getLine, selectedVehicleId, isAnimated }) {
    const timeMs = performance.now();
    const glidesById = new Map(tracks.map(({ glide }) => [glide.vehicle.id, glide]));
    tracks = vehicles.map((vehicle) => {
      const line = getLine(vehicle);
      const glide =
        isAnimated && glidesById.has(vehicle.id)
          ? continueGlide(glidesById.get(vehicle.id), vehicle, line, timeMs)
          : createFinishedGlide(vehicle, line);
      return { glide, properties: describeVehicleMarker(vehicle, vehicle.id === selectedVehicleId) };
    });
    tracks.sort((first, second) => first.properties.isSelected - second.properties.isSelected);
    drawFrame();
  }

  return { setVehicles, drawFrame, cancelTimer: () => clearTimeout(timerId) };
}
