import { getWallClock } from '../time/zone.js';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;

function parseMinuteOfDay(clockTime) {
  const [hour, minute] = clockTime.split(':').map(Number);
  return hour * 60 + minute;
}

/** Minutes forward from one minute of the day to another, across midnight if necessary. */
function countMinutesBetween(fromMinute, toMinute) {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/**
 * The on-demand pickup times in the 24 hours from `fromMs`, in epoch milliseconds. They are `slotMinutes` apart on the
 * wall clock of `timeZone`, from `opensAt` to `closesAt` inclusive. Both are 'HH:MM', and equal values mean all day.
 */
export function listPickupTimesMs({ opensAt, closesAt, slotMinutes }, timeZone, fromMs) {
  const openingMinute = parseMinuteOfDay(opensAt);
  const serviceMinutes = countMinutesBetween(openingMinute, parseMinuteOfDay(closesAt)) || MINUTES_PER_DAY;

  function isPickupTime(epochMs) {
    const { hour, minute } = getWallClock(timeZone, epochMs);
    const elapsedMinutes = countMinutesBetween(openingMinute, hour * 60 + minute);
    return elapsedMinutes <= serviceMinutes && elapsedMinutes % slotMinutes === 0;
  }

  const firstMinuteMs = Math.ceil(fromMs / MINUTE_MS) * MINUTE_MS;
  return Array.from({ length: MINUTES_PER_DAY }, (_, index) => firstMinuteMs + index * MINUTE_MS).filter(isPickupTime);
}
