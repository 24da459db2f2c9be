// Invented running times. A profile lists the seconds from the start of a trip to each of its calls.
const TRAFFIC_FACTORS = { peak: 1.15, day: 1, night: 0.85 };
const STOP_SECONDS = 18;
const FERRY_BERTHING_SECONDS = 240;
const FERRY_METRES_PER_SECOND = 4.2;

/** A bus averages 25 km/h between close stops, rising to 45 km/h on long runs. */
function getBusSeconds(metres) {
  const metresPerSecond = Math.min(12.5, 7 + metres / 400);
  return STOP_SECONDS + metres / metresPerSecond;
}

function getLegSeconds(kind, metres, trafficFactor) {
  if (kind === 'ferry') return 60 * Math.round((FERRY_BERTHING_SECONDS + metres / FERRY_METRES_PER_SECOND) / 60);
  return 5 * Math.round((getBusSeconds(metres) * trafficFactor) / 5);
}

function buildProfile(kind, stopOffsetsMetres, trafficFactor) {
  const profile = [0];
  for (let index = 1; index < stopOffsetsMetres.length; index++) {
    const metres = stopOffsetsMetres[index] - stopOffsetsMetres[index - 1];
    profile.push(profile.at(-1) + getLegSeconds(kind, metres, trafficFactor));
  }
  return profile;
}

/** Returns a profile for each period: `{ peak, day, night }`. */
export function buildProfiles(kind, stopOffsetsMetres) {
  return Object.fromEntries(
    Object.entries(TRAFFIC_FACTORS).map(([period, factor]) => [period, buildProfile(kind, stopOffsetsMetres, factor)]),
  );
}

export function getPeriod(serviceId, startMinutes) {
  const hour = startMinutes / 60;
  if (hour < 6.5 || hour >= 21) return 'night';
  const isRushHour = (hour >= 7 && hour < 9) || (hour >= 16 && hour < 18.5);
  return serviceId === 'weekday' && isRushHour ? 'peak' : 'day';
}
