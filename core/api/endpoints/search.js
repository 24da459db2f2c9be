import * as z from 'zod/mini';
import { findMatches } from '../../search/search.js';
import { summariseRoute } from '../../timetable/routes.js';
import { createLimitSchema, POINT } from '../parameters.js';
import { translatePlaceName } from '../placeNames.js';
import { buildStopRecord, listStopRouteSummaries } from '../records.js';

const MAX_QUERY_LENGTH = 200;

const RESULT_BUILDERS = {
  stop(context, stopIndex) {
    const { id, name, lat, lon, code, locality, towards, platform } = buildStopRecord(context, stopIndex);
    return {
      id,
      name,
      lat,
      lon,
      code,
      locality,
      towards,
      platform,
      routes: listStopRouteSummaries(context, stopIndex),
    };
  },
  route({ timetable, language }, routeIndex) {
    const route = summariseRoute(timetable, routeIndex, language);
    return { ...route, name: route.longName || route.shortName };
  },
  place({ network, language }, placeIndex, matchedName) {
    const place = network.places.list[placeIndex];
    const { id, kind: category, lat, lon, locality } = place;
    const name = translatePlaceName(place, language);
    // The matched name tells the rider why a place with a different name is listed.
    const otherName = name.includes(matchedName) ? null : matchedName;
    return { id, name, lat, lon, category, locality, otherName };
  },
};

export const searchEndpoint = {
  pattern: '/v1/search',
  querySchema: z.object({
    q: z
      .string('must be one text')
      .check(z.maxLength(MAX_QUERY_LENGTH, `must be at most ${MAX_QUERY_LENGTH} characters`)),
    near: z.optional(POINT),
    limit: createLimitSchema({ defaultCount: 20, maxCount: 50 }),
  }),
  answer: (context, { q: text, near, limit }) => ({
    results: findMatches(context.network.getSearchIndex(), text, { near, limit }).map(
      ({ entry: { kind, index }, matchedName, distanceMetres }) => ({
        kind,
        ...RESULT_BUILDERS[kind](context, index, matchedName),
        distanceMetres: distanceMetres === null ? null : Math.round(distanceMetres),
      }),
    ),
  }),
};
