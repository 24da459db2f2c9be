// Builds GTFS-Realtime entities, and passes them through the real encoder, decoder and merge.
import bindings from 'gtfs-realtime-bindings';
import { decodeRealtime } from '../realtime/decodeRealtime.js';
import { mergeRealtime } from '../realtime/mergeRealtime.js';

const { FeedMessage } = bindings.transit_realtime;

export function createTripUpdate(tripId, stopTimeUpdates, tripFields = {}, updateFields = {}) {
  return { tripUpdate: { trip: { tripId, ...tripFields }, stopTimeUpdate: stopTimeUpdates, ...updateFields } };
}

export function createDelay(stopSequence, delaySeconds) {
  return { stopSequence, arrival: { delay: delaySeconds }, departure: { delay: delaySeconds } };
}

export function createCancellation(tripId) {
  return createTripUpdate(tripId, [], { scheduleRelationship: 'CANCELED' });
}

/** `fields` are further fields of the VehiclePosition; its `trip` and `position` are merged with the defaults. */
export function createVehicle(id, tripId, { lat, lon }, timeMs, fields = {}) {
  const trip = { tripId, ...fields.trip };
  const position = { latitude: lat, longitude: lon, ...fields.position };
  return { vehicle: { vehicle: { id }, timestamp: Math.floor(timeMs / 1000), ...fields, trip, position } };
}

/** The title is `id` unless `fields` has a `headerText`. */
export function createAlert(id, selectors, fields = {}) {
  return { id, alert: { informedEntity: selectors, headerText: { translation: [{ text: id }] }, ...fields } };
}

export function encodeRealtime(entities, timeMs) {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: Math.floor(timeMs / 1000) };
  const entity = entities.map((fields, index) => ({ id: `entity-${index}`, ...fields }));
  return FeedMessage.encode(FeedMessage.fromObject({ header, entity })).finish();
}

/** The snapshot of one message whose header is `ageSeconds` old at `nowMs`. */
export function buildRealtime(timetable, entities, { nowMs, ageSeconds = 0 }) {
  const message = decodeRealtime(encodeRealtime(entities, nowMs - ageSeconds * 1000), { receivedAtMs: nowMs });
  return mergeRealtime(timetable, [message], nowMs);
}
