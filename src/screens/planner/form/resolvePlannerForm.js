import { validateJourneyEnds, validateJourneyTime } from '@waslet/core/planner/validation.js';

function locateEnd(end, position) {
  if (!end?.isRiderLocation) return end;
  return position && { ...end, lat: position.lat, lon: position.lon };
}

/**
 * The form's react-hook-form resolver. Its values are the search, with the rider's `position` filled in. An error's
 * `message` is a translation key.
 */
export function resolvePlannerForm(values, { position, clock }) {
  const from = locateEnd(values.from, position);
  const to = locateEnd(values.to, position);
  const endsCode = from && to && validateJourneyEnds(from, to);
  const timeCode = values.timeMode !== 'now' && validateJourneyTime(values.timeMs, clock.getTimeMs());

  const errors = {};
  if (!from) errors.from = { type: 'required', message: 'planner.validation.from_required' };
  if (!to) errors.to = { type: 'required', message: 'planner.validation.to_required' };
  if (endsCode) errors.to = { type: endsCode, message: `errors.${endsCode}` };
  if (timeCode) errors.timeMs = { type: timeCode, message: `errors.${timeCode}` };
  return { errors, values: Object.keys(errors).length === 0 ? { ...values, from, to } : {} };
}
