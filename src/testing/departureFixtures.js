/** 10:00 in Malta. */
export const NOW_MS = Date.parse('2026-03-10T09:00:00Z');

export const getTimeAfter = (seconds) => new Date(NOW_MS + seconds * 1000).toISOString();

export function createRoute(shortName) {
  return { id: shortName, shortName, longName: 'Valletta – Baħar iċ-Ċagħaq', colour: '#0A72BB', vehicleKind: 'bus' };
}

/** A departure `inSeconds` after NOW_MS by the timetable. `delaySeconds` makes it live. */
export function createDeparture({ inSeconds = 240, delaySeconds, ...fields } = {}) {
  const live = delaySeconds !== undefined;
  return {
    stopId: 'A',
    routeId: '13',
    tripId: `trip-${inSeconds}`,
    serviceDate: '2026-03-10',
    startTime: null,
    stopSequence: 1,
    headsign: 'Valletta',
    scheduledAt: getTimeAfter(inSeconds),
    expectedAt: live ? getTimeAfter(inSeconds + delaySeconds) : null,
    live,
    status: 'running',
    occupancy: null,
    isLastOfDay: false,
    isUntracked: false,
    ...fields,
  };
}
