import { getPointAlongLine, measureLine } from '@waslet/core/geo/line.js';
import { getTripDescriptor, getVehicleDescriptor, listReportedRuns } from './runs.js';

/** A vehicle reaches each stop this long before the time of the call. Every leg is timetabled to take longer. */
const DWELL_SECONDS = 8;

const measuredLineByPoints = new WeakMap();

function getMeasuredLine({ points }) {
  if (!measuredLineByPoints.has(points)) measuredLineByPoints.set(points, measureLine(points));
  return measuredLineByPoints.get(points);
}

/** Returns `{ callIndex, offsetMetres, isStopped }` at `epochSeconds`, or null after the last call. */
function getProgress({ pattern, actualSeconds }, epochSeconds) {
  const callIndex = actualSeconds.findIndex((seconds) => seconds >= epochSeconds);
  if (callIndex === -1) return null;
  const stopMetres = pattern.stopOffsetsMetres[callIndex];
  const arrivalSeconds = actualSeconds[callIndex] - DWELL_SECONDS;
  if (callIndex === 0 || epochSeconds >= arrivalSeconds)
    return { callIndex, offsetMetres: stopMetres, isStopped: true };

  const previousMetres = pattern.stopOffsetsMetres[callIndex - 1];
  const previousSeconds = actualSeconds[callIndex - 1];
  const fraction = (epochSeconds - previousSeconds) / (arrivalSeconds - previousSeconds);
  return { callIndex, offsetMetres: previousMetres + (stopMetres - previousMetres) * fraction, isStopped: false };
}

function createVehiclePosition(run, { callIndex, offsetMetres, isStopped }, timestamp) {
  const { lat, lon, bearing } = getPointAlongLine(getMeasuredLine(run.pattern), offsetMetres);
  return {
    trip: getTripDescriptor(run),
    vehicle: getVehicleDescriptor(run),
    position: { latitude: lat, longitude: lon, bearing },
    currentStopSequence: callIndex + 1,
    stopId: run.pattern.stopIds[callIndex],
    currentStatus: isStopped ? 'STOPPED_AT' : 'IN_TRANSIT_TO',
    occupancyStatus: run.occupancy,
    timestamp,
  };
}

export function listVehicleEntities(network, scenario, nowSeconds) {
  return listReportedRuns(network, scenario, nowSeconds).flatMap((run) => {
    const timestamp = nowSeconds - run.vehicleAgeSeconds;
    const progress = run.status === 'tracked' && getProgress(run, timestamp);
    return progress ? { id: run.key, vehicle: createVehiclePosition(run, progress, timestamp) } : [];
  });
}
