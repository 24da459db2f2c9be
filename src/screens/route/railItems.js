// A rail item is `{ stop, vehicles, call?, isPassed?, isRiderStop?, stopsAway? }`. `vehicles` are those whose next stop
// it is. The `stops` parameters are stop records in calling order.

/** The index in `direction.stopIds` of the vehicle's next stop, or -1. On a loop, the id is ambiguous. */
function findNextStopIndex(direction, vehicle) {
  if (vehicle.patternKey === direction.patternKey) return vehicle.nextStopPosition;
  return direction.stopIds.indexOf(vehicle.nextStopId);
}

/** The stops of `direction` with the `vehicles` that travel in it. `riderStopId` is optional. */
export function listDirectionItems({ direction, stops, vehicles, riderStopId }) {
  const riderIndex = direction.stopIds.indexOf(riderStopId);
  return stops.map((stop, index) => ({
    stop,
    vehicles: vehicles.filter((vehicle) => findNextStopIndex(direction, vehicle) === index),
    isRiderStop: index === riderIndex,
  }));
}

/**
 * The calls of one run. The position of `vehicle`, where there is one, outranks the calls' times in deciding what has
 * been passed. `riderCall` is `{ stopId, stopSequence }`, either of which may be absent.
 */
export function listRunItems({ calls, stops, vehicle, riderCall }) {
  const nextIndex = calls.findIndex(({ stopSequence }) => stopSequence === vehicle?.nextStopSequence);
  const riderIndex = calls.findIndex(({ stopId, stopSequence }) =>
    riderCall.stopSequence === undefined ? stopId === riderCall.stopId : stopSequence === riderCall.stopSequence,
  );
  return calls.map((call, index) => ({
    stop: stops[index],
    vehicles: index === nextIndex ? [vehicle] : [],
    call,
    isPassed: nextIndex >= 0 ? index < nextIndex : call.isPassed,
    isRiderStop: index === riderIndex,
    stopsAway: nextIndex >= 0 && index >= nextIndex ? index - nextIndex : null,
  }));
}
