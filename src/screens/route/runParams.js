/** The parameters that open Route Detail on the run of `departure`, at its stop. A link cannot carry null. */
export function getRunParams({ routeId, tripId, serviceDate, startTime, stopId, stopSequence }) {
  return { routeId, tripId, serviceDate, ...(startTime && { startTime }), stopId, stopSequence };
}
