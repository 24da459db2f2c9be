// Schemas of the query parameters. Each takes the decoded text and yields the parsed value.
import * as z from 'zod/mini';
import { WALKING_PACES } from '../planner/rules.js';
import { parseIsoDate } from '../time/serviceDay.js';
import { parseJourneyEnd, parsePoint } from './journeyEnd.js';

const INSTANT_PATTERN =
  /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

/** A schema from a parser that returns null for invalid text. */
function createParserSchema(parse, message) {
  return z.pipe(z.string(message), z.transform(parse)).check(z.refine((value) => value !== null, message));
}

function parseInstantMs(text) {
  // The "+" of an offset arrives as a space when the caller does not percent-encode it.
  const match = INSTANT_PATTERN.exec(text.replace(' ', '+'));
  return match && parseIsoDate(match[1]) !== null ? Date.parse(match[0]) : null;
}

export const ID = createParserSchema((text) => text || null, 'must be one id');
export const POINT = createParserSchema(parsePoint, 'must be LAT,LON in degrees');
export const JOURNEY_END = createParserSchema(parseJourneyEnd, 'must be LAT,LON in degrees or stop:ID');
export const INSTANT_MS = createParserSchema(parseInstantMs, 'must be an ISO 8601 instant with Z or a UTC offset');
export const DAY = createParserSchema(parseIsoDate, 'must be a date as YYYY-MM-DD');

export const LANGUAGE = createParserSchema(
  (text) => (/^[a-z]{2,3}(-[a-z\d]{2,8}){0,3}$/i.test(text) ? text : null),
  'must be a language tag such as mt or en-GB',
);

export const WALKING_PREFERENCES = {
  pace: z._default(z.enum(WALKING_PACES, `must be one of ${WALKING_PACES.join(', ')}`), 'normal'),
  stepFree: z._default(z.stringbool('must be true or false'), false),
};

export function createCountSchema(maxCount) {
  const parseCount = (text) =>
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= maxCount ? Number(text) : null;
  return createParserSchema(parseCount, `must be an integer from 1 to ${maxCount}`);
}

export function createLimitSchema({ defaultCount, maxCount }) {
  return z._default(createCountSchema(maxCount), defaultCount);
}

/** A repeatable parameter. Yields its distinct ids in order. */
export function createIdListSchema(maxCount) {
  return z.pipe(
    z.transform((value) => [...new Set([value].flat())]),
    z.array(ID).check(z.maxLength(maxCount, `may be given at most ${maxCount} times`)),
  );
}

function countPresent(query, names) {
  return names.filter((name) => query[name] !== undefined).length;
}

export function requireExactlyOne(...names) {
  return z.refine((query) => countPresent(query, names) === 1, `needs exactly one of ${names.join(', ')}`);
}

export function allowAtMostOne(...names) {
  return z.refine((query) => countPresent(query, names) <= 1, `takes at most one of ${names.join(', ')}`);
}
