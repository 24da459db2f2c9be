// The simulation: each feed is a pure function of the network, the scenario and the time.
import bindings from 'gtfs-realtime-bindings';
import { listAlertEntities } from './alerts.js';
import { createScenario } from './scenario.js';
import { listTripUpdateEntities } from './tripUpdates.js';
import { listVehicleEntities } from './vehicles.js';

const { FeedMessage } = bindings.transit_realtime;

const ENTITY_LISTERS = {
  tripUpdates: listTripUpdateEntities,
  vehicles: listVehicleEntities,
  alerts: listAlertEntities,
};

/** Returns GTFS-Realtime bytes. `kind` is tripUpdates, vehicles or alerts. */
export function buildRealtimeFeed(kind, network, nowMs, scenario = createScenario()) {
  const nowSeconds = Math.floor(nowMs / 1000);
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', incrementality: 'FULL_DATASET', timestamp: nowSeconds },
    entity: ENTITY_LISTERS[kind](network, scenario, nowSeconds),
  });
  return FeedMessage.encode(message).finish();
}

/** Returns `{ tripUpdates, vehicles, alerts }` in the default scenario. */
export function buildRealtimeFeeds(network, nowMs) {
  return Object.fromEntries(Object.keys(ENTITY_LISTERS).map((kind) => [kind, buildRealtimeFeed(kind, network, nowMs)]));
}
