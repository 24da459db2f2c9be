// Invented departure times. Minutes count from the start of the service day and can exceed 24 hours.
import { formatGtfsTime } from '@waslet/core/time/gtfsTime.js';
import { getRandomInteger, pickRandom } from '../random.js';
import { SERVICE_IDS } from './calendar.js';
import { getPeriod } from './runningTimes.js';

const MINUTES_PER_DAY = 24 * 60;
const MORNING_START_MINUTES = 5 * 60;
const EVENING_START_MINUTES = 20 * 60;

/** By service level: the daytime headways to pick from, and the earliest first and last departures in hours. */
const SERVICE_LEVELS = {
  allNightFromThree: { headwaysMinutes: [10, 12, 15], firstHour: 3, lastHour: Infinity },
  allNightFromFive: { headwaysMinutes: [10, 12, 15], firstHour: 5, lastHour: Infinity },
  trunk: { headwaysMinutes: [15, 20, 30, 30], firstHour: 5.5, lastHour: 22.5 },
  local: { headwaysMinutes: [30, 30, 60], firstHour: 6, lastHour: 21 },
  night: { headwaysMinutes: [30], firstHour: 23, lastHour: 27.5 },
  channelFerry: { headwaysMinutes: [45], firstHour: 5, lastHour: Infinity },
  harbourFerry: { headwaysMinutes: [30], firstHour: 6.5, lastHour: 22 },
};

/** Maps a weekday daytime headway to the headway of nights and weekends. */
const REDUCED_HEADWAYS_MINUTES = {
  night: { 10: 15, 12: 20, 15: 30, 20: 30, 30: 60, 45: 60, 60: 60 },
  weekend: { 10: 15, 12: 15, 15: 20, 20: 30, 30: 45, 45: 45, 60: 60 },
};

function getHeadwayMinutes(daytimeHeadwayMinutes, serviceId, startMinutes) {
  const isDaytime = startMinutes >= MORNING_START_MINUTES && startMinutes < EVENING_START_MINUTES;
  if (!isDaytime) return REDUCED_HEADWAYS_MINUTES.night[daytimeHeadwayMinutes];
  return serviceId === 'weekend' ? REDUCED_HEADWAYS_MINUTES.weekend[daytimeHeadwayMinutes] : daytimeHeadwayMinutes;
}

function listStartMinutes({ routeId, directionId, serviceLevel }, serviceId) {
  const { headwaysMinutes, firstHour, lastHour } = SERVICE_LEVELS[serviceLevel];
  const headwayMinutes = pickRandom(`headway/${routeId}`, headwaysMinutes);
  const firstMinutes = firstHour * 60 + getRandomInteger(`first/${routeId}/${directionId}`, 0, 29);
  const lastMinutes = lastHour * 60 + getRandomInteger(`last/${routeId}`, 0, 75);
  const endMinutes = Math.min(lastMinutes, firstMinutes + MINUTES_PER_DAY - headwayMinutes);

  const startsMinutes = [];
  let minutes = firstMinutes;
  while (minutes <= endMinutes) {
    startsMinutes.push(minutes);
    minutes += getHeadwayMinutes(headwayMinutes, serviceId, minutes);
  }
  return startsMinutes;
}

/** Returns `{ id, serviceId, startSeconds, period }` for each trip of `{ routeId, directionId, serviceLevel }`. */
export function listTrips(direction) {
  return SERVICE_IDS.flatMap((serviceId) =>
    listStartMinutes(direction, serviceId).map((startMinutes) => {
      const startSeconds = startMinutes * 60;
      const [hours, minutes] = formatGtfsTime(startSeconds).split(':');
      const id = `${direction.routeId}-${direction.directionId}-${serviceId}-${hours}${minutes}`;
      return { id, serviceId, startSeconds, period: getPeriod(serviceId, startMinutes) };
    }),
  );
}
