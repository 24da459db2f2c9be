// Timetable changes that tests can apply. Each returns a new network.

export function renumberStop(network, stopId, newStopId) {
  return {
    ...network,
    stops: network.stops.map((stop) => (stop.id === stopId ? { ...stop, id: newStopId } : stop)),
    patterns: network.patterns.map((pattern) => ({
      ...pattern,
      stopIds: pattern.stopIds.map((id) => (id === stopId ? newStopId : id)),
    })),
  };
}

function removeCalls(pattern, stopId) {
  const filterCalls = (values) => values.filter((value, index) => pattern.stopIds[index] !== stopId);
  const { turnaround } = pattern;
  return {
    ...pattern,
    turnaround: turnaround && {
      ...turnaround,
      callIndex: filterCalls(pattern.stopIds.slice(0, turnaround.callIndex)).length,
    },
    stopIds: filterCalls(pattern.stopIds),
    stopOffsetsMetres: filterCalls(pattern.stopOffsetsMetres),
    profiles: Object.fromEntries(
      Object.entries(pattern.profiles).map(([period, profile]) => [period, filterCalls(profile)]),
    ),
  };
}

export function removeStop(network, stopId) {
  const patterns = network.patterns.map((pattern) => removeCalls(pattern, stopId));
  return {
    ...network,
    stops: network.stops.filter((stop) => stop.id !== stopId),
    patterns: patterns.filter(({ stopIds }) => stopIds.length >= 2),
  };
}
