// The Planner's params are `{ from, fromName, to, toName, departAt, arriveBy }`, all optional. In the form, an end is
// RIDER_LOCATION or `{ lat, lon, stopId, name }`, where `stopId` and `name` are optional.
import { formatJourneyEnd, parseJourneyEnd } from '@waslet/core/api/journeyEnd.js';

import { findById } from '../../../utils/findById';

export const RIDER_LOCATION = { isRiderLocation: true };
const RIDER_LOCATION_PARAM = 'here';
const FIXED_TIME_MODES = ['departAt', 'arriveBy'];
export const TIME_MODES = ['now', ...FIXED_TIME_MODES];

/** The end for a search result or a favourite. */
export function createEnd({ kind, id, name, lat, lon }) {
  return { name, lat, lon, ...(kind === 'stop' && { stopId: id }) };
}

export function getPlannerLinkKey({ from, to, departAt, arriveBy }) {
  return JSON.stringify([from, to, departAt, arriveBy]);
}

export function listLinkedStopIds({ from, to }) {
  return [from, to].map((param) => parseJourneyEnd(String(param))?.stopId).filter(Boolean);
}

function parseEnd(param, name, stops) {
  if (param === RIDER_LOCATION_PARAM) return RIDER_LOCATION;
  const end = parseJourneyEnd(String(param));
  if (!end?.stopId) return end && { ...end, name: name || null };
  const stop = findById(stops, end.stopId);
  return stop ? createEnd({ ...stop, kind: 'stop' }) : null;
}

/** The form's values for `params`. `stops` covers `listLinkedStopIds`. A malformed or unknown end is left empty. */
export function parsePlannerLink(params, stops) {
  const timeMode = FIXED_TIME_MODES.find((mode) => Number.isFinite(Date.parse(params[mode])));
  return {
    from: parseEnd(params.from ?? RIDER_LOCATION_PARAM, params.fromName, stops),
    to: parseEnd(params.to, params.toName, stops),
    timeMode: timeMode ?? 'now',
    timeMs: timeMode ? Date.parse(params[timeMode]) : null,
  };
}

const formatEnd = (end) => (end.isRiderLocation ? RIDER_LOCATION_PARAM : formatJourneyEnd(end));

/** The params of a submitted search. */
export function createPlannerLink({ from, to, timeMode, timeMs }) {
  return {
    from: formatEnd(from),
    ...(from.name && { fromName: from.name }),
    to: formatEnd(to),
    ...(to.name && { toName: to.name }),
    ...(timeMode !== 'now' && { [timeMode]: new Date(timeMs).toISOString() }),
  };
}
