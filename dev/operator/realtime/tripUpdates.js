import { isStopClosed, listPublishedAlerts } from './alerts.js';
import { findFirstReportedCallIndex, getTripDescriptor, getVehicleDescriptor, listReportedRuns } from './runs.js';

function createStopTimeUpdate(run, callIndex, alerts) {
  const stopId = run.pattern.stopIds[callIndex];
  const stopSequence = callIndex + 1;
  const time = run.actualSeconds[callIndex];
  if (isStopClosed(alerts, stopId, time * 1000) || run.skippedStopIds.includes(stopId)) {
    return { stopSequence, stopId, scheduleRelationship: 'SKIPPED' };
  }
  const event = { time, delay: time - run.scheduledSeconds[callIndex] };
  return { stopSequence, stopId, arrival: event, departure: event };
}

function createTripUpdate(run, alerts, nowSeconds) {
  const tripUpdate = { trip: getTripDescriptor(run), timestamp: nowSeconds };
  if (run.status === 'cancelled') return tripUpdate;
  const callIndexes = [...run.pattern.stopIds.keys()].slice(findFirstReportedCallIndex(run, nowSeconds));
  return {
    ...tripUpdate,
    vehicle: getVehicleDescriptor(run),
    stopTimeUpdate: callIndexes.map((callIndex) => createStopTimeUpdate(run, callIndex, alerts)),
  };
}

export function listTripUpdateEntities(network, scenario, nowSeconds) {
  const alerts = listPublishedAlerts(network, scenario, nowSeconds);
  return listReportedRuns(network, scenario, nowSeconds).map((run) => ({
    id: run.key,
    tripUpdate: createTripUpdate(run, alerts, nowSeconds),
  }));
}
