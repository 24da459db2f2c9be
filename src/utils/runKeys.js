/** Identifies the run of a departure, a vehicle or a ride leg. */
export function getRunKey({ tripId, serviceDate, startTime }) {
  return JSON.stringify([tripId, serviceDate, startTime]);
}

/** Identifies one call of a run. The sequence is part of it because a run may visit a stop twice. */
export function getDepartureKey(departure) {
  return getRunKey(departure) + departure.stopSequence;
}
