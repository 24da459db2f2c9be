import { listPublishedAlerts, listClosedStopIds } from './alerts.js';
import { findFirstReportedCallIndex, getTripDescriptor, getVehicleDescriptor, listReportedRuns } from './runs.js';

function createStopTimeUpdate(run, callIndex, closedStopIds) {
  const stopId = run.pattern.stopIds[callIndex];
  const stopSequence = callIndex + 1;
  if (closedStopIds.includes(stopId) || run.skippedStopIds.includes(stopId)) {
    return { stopSequence, stopId, scheduleRelationship: 'SKIPPED' };
  }
  const time = run.actualSeconds[callIndex];
  const event = { time, delay: time - run.scheduledSeconds[callIndex] };
  return { stopSequence, stopId, arrival: event, departure: event };
}

function createTripUpdate(run, closedStopIds, nowSeconds) {
  const tripUpdate = { trip: getTripDescriptor(run), timestamp: nowSeconds };
  if (run.status === 'cancelled') return tripUpdate;
  const callIndexes = [...run.pattern.stopIds.keys()].slice(findFirstReportedCallIndex(run, nowSeconds));
  return {
    ...tripUpdate,
    vehicle: getVehicleDescriptor(run),
    stopTimeUpdate: callIndexes.map((callIndex) => createStopTimeUpdate(run, callIndex, closedStopIds)),
  };
}

export function listTripUpdateEntities(network, scenario, nowSeconds) {
  const closedStopIds = listClosedStopIds(listPublishedAlerts(network, scenario, nowSeconds));
  return listReportedRuns(network, scenario, nowSeconds).map((run) => ({
    id: run.key,
    tripUpdate: createTripUpdate(run, closedStopIds, nowSeconds),
  }));
}
