// An itinerary link is the Itinerary screen's params, all strings, which suffice to ask the API for the journey again:
// `{ id, from, fromName, to, toName, pace, stepFree, last }`. The last two are 'true' or absent.
import { formatJourneyEnd } from '@waslet/core/api/journeyEnd.js';

/** `from` and `to` are points, stops or their text forms. */
export function createItineraryLink(option, { from, fromName, to, toName, pace, stepFree }) {
  return {
    id: option.id,
    from: formatJourneyEnd(from),
    fromName,
    to: formatJourneyEnd(to),
    toName,
    pace,
    ...(stepFree && { stepFree: 'true' }),
    ...(option.lastOfNight && { last: 'true' }),
  };
}

/** Identifies the journey of `link`. The option's id alone names its rides but not its walks. */
export function getItineraryKey({ id, from, to, pace, stepFree }) {
  return [id, from, to, pace, stepFree].join(' ');
}
