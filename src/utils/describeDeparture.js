import { getDepartureTimeMs, getMinutesUntil, getPunctuality } from '@waslet/core/departures/rules.js';

const MINUTES_PER_HOUR = 60;
const STRUCK_STATUSES = ['cancelled', 'skipped'];
const PUNCTUALITY_TONES = { scheduled: 'ink', onTime: 'green', late: 'amber', early: 'amber' };
const OCCUPANCY_NOTES = {
  standing: { key: 'stop.crowded', tone: 'amber' },
  crushed: { key: 'stop.crowded', tone: 'amber' },
  full: { key: 'stop.full', tone: 'red' },
  notBoarding: { key: 'stop.notBoarding', tone: 'red' },
};

/** Returns `{ label, tone, icon }` when `occupancy` is a warning, otherwise null. */
export function describeCrowding(occupancy, t) {
  const note = OCCUPANCY_NOTES[occupancy];
  return note ? { label: t(note.key), tone: note.tone, icon: 'people' } : null;
}

/** "Route 13", or "Route 13 to Valletta" with `headsign`. */
export function describeService(route, headsign, t) {
  const name = route.shortName || route.longName;
  const service = t(route.vehicleKind === 'ferry' ? 'stop.ferryName' : 'stop.routeName', { name });
  return headsign ? t('stop.serviceTo', { service, headsign }) : service;
}

/** A countdown within the hour. Beyond it, the label is the clock time, and `timeLabel` gives the wait or the day. */
function describeWait(departure, nowMs, { t, formatClock, formatDay, getDayOffset }) {
  const minutes = getMinutesUntil(departure, nowMs);
  const timeMs = getDepartureTimeMs(departure);
  const clockTime = formatClock(timeMs);
  if (minutes <= 0) return { label: t('stop.due'), timeLabel: clockTime, spoken: t('stop.spokenDue') };
  if (minutes < MINUTES_PER_HOUR) {
    const spoken = t('stop.spokenMinutes', { count: minutes });
    return { label: t('stop.minutes', { minutes }), timeLabel: clockTime, spoken };
  }

  const spokenTime = t('stop.spokenAt', { time: clockTime });
  if (getDayOffset(timeMs) > 0) {
    const day = formatDay(timeMs);
    return { label: clockTime, timeLabel: day, spoken: `${day} ${spokenTime}` };
  }
  const wait = { hours: Math.floor(minutes / MINUTES_PER_HOUR), minutes: minutes % MINUTES_PER_HOUR };
  const timeLabel = t(wait.minutes === 0 ? 'stop.inHours' : 'stop.inHoursAndMinutes', wait);
  return { label: clockTime, timeLabel, spoken: spokenTime };
}

function describeStatus(departure, t) {
  const { kind, minutes } = getPunctuality(departure);
  const tone = PUNCTUALITY_TONES[kind];
  if (kind === 'onTime') return { tone, label: t('stop.onTime'), spoken: null };
  if (kind === 'late') {
    return { tone, label: t('stop.late', { minutes }), spoken: t('stop.spokenLate', { count: minutes }) };
  }
  if (kind === 'early') {
    return { tone, label: t('stop.early', { minutes }), spoken: t('stop.spokenEarly', { count: minutes }) };
  }
  if (departure.isUntracked) return { tone, label: t('stop.untracked'), spoken: t('stop.spokenUntracked') };
  return { tone, label: null, spoken: null };
}

function listNotes(departure, t) {
  const lastOfDay = departure.isLastOfDay && { label: t('stop.lastOfDay'), tone: 'blue', icon: 'moon' };
  return [describeCrowding(departure.occupancy, t), lastOfDay].filter(Boolean);
}

function describeStruckDeparture(departure, { t, formatClock }) {
  const clockTime = formatClock(departure.scheduledAt);
  const statusLabel = t(`stop.${departure.status}`);
  return {
    label: null,
    clockTime,
    timeLabel: clockTime,
    isLive: false,
    isStruck: true,
    sourceLabel: null,
    statusLabel,
    tone: 'red',
    notes: [],
    spokenParts: [t('stop.spokenAt', { time: clockTime }), statusLabel.toLowerCase()],
  };
}

function describeRunningDeparture(departure, nowMs, format) {
  const { t, formatClock } = format;
  const wait = describeWait(departure, nowMs, format);
  const status = describeStatus(departure, t);
  const notes = listNotes(departure, t);
  const isLive = departure.expectedAt != null;
  const sourceLabel = t(isLive ? 'stop.live' : 'stop.scheduled');
  return {
    label: wait.label,
    clockTime: formatClock(getDepartureTimeMs(departure)),
    timeLabel: wait.timeLabel,
    isLive,
    isStruck: false,
    sourceLabel,
    statusLabel: status.label,
    tone: status.tone,
    notes,
    spokenParts: [wait.spoken, sourceLabel, status.spoken, ...notes.map(({ label }) => label.toLowerCase())],
  };
}

/**
 * Decides the labels, tone and spoken form of a departure for every view. `tone` expresses punctuality, never
 * nearness. Without `route`, `spoken` omits the route and destination. `format` is from `useTextFormat`.
 */
export function describeDeparture({ departure, route, nowMs }, format) {
  const { spokenParts, ...description } = STRUCK_STATUSES.includes(departure.status)
    ? describeStruckDeparture(departure, format)
    : describeRunningDeparture(departure, nowMs, format);
  const service = route && describeService(route, departure.headsign, format.t);
  return { ...description, spoken: [service, ...spokenParts].filter(Boolean).join(', ') };
}
