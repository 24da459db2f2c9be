import * as z from 'zod/mini';
import { getDistanceMetres } from '../../geo/distance.js';
import { findPlaceTranslation } from '../../search/placeNames.js';
import { findMatches } from '../../search/search.js';
import { listSignificantWords } from '../../search/words.js';
import { summariseRoute } from '../../timetable/routes.js';
import { createLimitSchema, POINT } from '../parameters.js';
import { buildStopRecord, listStopRouteBadges, translateLocality } from '../records.js';

const MAX_QUERY_LENGTH = 200;

function containsWords(name, otherName) {
  if (name === otherName) return true;
  const words = listSignificantWords(name);
  return listSignificantWords(otherName).every((word) => words.includes(word));
}

const RESULT_BUILDERS = {
  stop(context, stopIndex) {
    const { id, name, lat, lon, code, locality, towards, platform } = buildStopRecord(context, stopIndex);
    return {
      kind: 'stop',
      id,
      name,
      lat,
      lon,
      code,
      locality,
      towards,
      platform,
      routes: listStopRouteBadges(context, stopIndex),
    };
  },
  route({ timetable, language }, routeIndex) {
    const route = summariseRoute(timetable, routeIndex, language);
    return { kind: 'route', ...route, name: route.longName || route.shortName };
  },
  place(context, placeIndex, matchedName) {
    const place = context.network.places.list[placeIndex];
    const { id, kind: category, lat, lon } = place;
    const name = findPlaceTranslation(place, context.language) ?? place.name;
    const locality = translateLocality(context, place.locality, place);
    // The matched name tells the rider why a place with a different name is listed.
    const otherName = containsWords(name, matchedName) ? null : matchedName;
    return { kind: 'place', id, name, lat, lon, category, locality, otherName };
  },
};

function buildResult(context, { entry: { kind, index, point }, matchedName }, near) {
  const result = RESULT_BUILDERS[kind](context, index, matchedName);
  result.distanceMetres = near && point ? Math.round(getDistanceMetres(near, point)) : null;
  return result;
}

export const searchEndpoint = {
  pattern: '/v1/search',
  querySchema: z.object({
    q: z
      .string('must be one text')
      .check(z.maxLength(MAX_QUERY_LENGTH, `must be at most ${MAX_QUERY_LENGTH} characters`)),
    near: z.optional(POINT),
    limit: createLimitSchema({ defaultCount: 20, maxCount: 50 }),
  }),
  answer(context, { q: text, near, limit }) {
    const matches = findMatches(context.network.getSearchIndex(), text, { near, limit });
    return { results: matches.map((match) => buildResult(context, match, near)) };
  },
};
