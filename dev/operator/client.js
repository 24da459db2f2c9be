import { OPERATOR_URL } from '../addresses.js';

/** A client of the control API. Every method resolves once the change applies, and rejects on invalid parameters. */
export function createOperatorClient(operatorUrl) {
  function bindCommand(name) {
    return async (parameters = {}) => {
      const response = await fetch(`${operatorUrl}/control/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(parameters),
      });
      if (!response.ok) throw new Error(`${name} failed with status ${response.status}: ${await response.text()}`);
    };
  }

  return {
    /**
     * `{ id, title, description?, severity?, routeIds?, stopIds?, closesStops?, startsAtMs?, endsAtMs? }`. A text is a
     * string or `{ en, mt }`. With no route or stop ids, the alert concerns the whole agency. `closesStops` closes
     * `stopIds` from `startsAtMs`, by default now, until `endsAtMs`.
     */
    publishAlert: bindCommand('publishAlert'),
    /** `{ id }`: removes a published or a standing alert. */
    endAlert: bindCommand('endAlert'),
    /** `{ tripId, delaySeconds }`: tracks the trip with that delay at every call. A negative delay is early. */
    delayTrip: bindCommand('delayTrip'),
    /** `{ tripId }` */
    cancelTrip: bindCommand('cancelTrip'),
    /** `{ tripId }`: removes the trip from the realtime feeds. */
    silenceTrip: bindCommand('silenceTrip'),
    /** `{ tripId, stopId }` */
    skipStop: bindCommand('skipStop'),
    /** `{ tripId, occupancy }`, where `occupancy` is the name of a GTFS-Realtime OccupancyStatus, such as FULL. */
    setOccupancy: bindCommand('setOccupancy'),
    /** `{ tripId, ageSeconds }`: the vehicle reports its position and timestamp of `ageSeconds` ago. */
    ageVehicle: bindCommand('ageVehicle'),
    /** `{ isEnabled }`: when false, every trip is tracked and punctual, and there are no standing alerts. */
    setDisruptions: bindCommand('setDisruptions'),
    /** `{ ageSeconds? }`: the realtime feeds stay at the instant `ageSeconds` before this call. */
    freezeFeeds: bindCommand('freezeFeeds'),
    /** `{ mode, feeds? }`. `mode` is error, hang, garbage, truncated or null; `feeds` defaults to all. */
    setOutage: bindCommand('setOutage'),
    /** `{ stopId, newStopId }`: changes the GTFS zip. The stop keeps its code. */
    renumberStop: bindCommand('renumberStop'),
    /** `{ stopId }`: changes the GTFS zip. */
    removeStop: bindCommand('removeStop'),
    /** `{ nowMs, isHeld? }`: the dev clock runs on from `nowMs`, or stays there when `isHeld`. */
    setClock: bindCommand('setClock'),
    /** Restores the initial state and clock. */
    reset: bindCommand('reset'),
  };
}

export const localOperator = createOperatorClient(OPERATOR_URL);
