import { validateJourneyEnds, validateJourneyTime } from '@waslet/core/planner/validation.js';

export function locateEnd(end, position) {
  if (!end?.isRiderLocation) return end;
  return position && { ...end, lat: position.lat, lon: position.lon };
}

function createMissingEndError(endName, isUnlocated) {
  const code = isUnlocated ? 'position_unknown' : `${endName}_required`;
  return { type: 'required', message: `planner.validation.${code}` };
}

/**
 * The form's react-hook-form resolver. Its values are the search, with the rider's `position` filled in. `isPositionPending`
 * means that a position is expected but has not arrived. An error's `message` is a translation key.
 */
export function resolvePlannerForm(values, { position, isPositionPending, clock }) {
  const from = locateEnd(values.from, position);
  const to = locateEnd(values.to, position);
  const endsCode = from && to && validateJourneyEnds(from, to);
  const timeCode = values.timeMode !== 'now' && validateJourneyTime(values.timeMs, clock.getTimeMs());

  const errors = {};
  if (!from) errors.from = createMissingEndError('from', isPositionPending && values.from?.isRiderLocation);
  if (!to) errors.to = createMissingEndError('to', isPositionPending && values.to?.isRiderLocation);
  if (endsCode) errors.to = { type: endsCode, message: `errors.${endsCode}` };
  if (timeCode) errors.timeMs = { type: timeCode, message: `errors.${timeCode}` };
  return { errors, values: Object.keys(errors).length === 0 ? { ...values, from, to } : {} };
}
