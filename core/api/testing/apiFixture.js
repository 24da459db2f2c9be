import { encodePlaces } from '../../places/encodePlaces.js';
import { loadPlaces } from '../../places/loadPlaces.js';
import { buildTimetable, getTestPoint, getTestTimeMs } from '../../testing/feedBuilder.js';
import { buildRealtime } from '../../testing/realtimeBuilder.js';
import { answerRequest } from '../answerRequest.js';
import { createNetwork } from '../network.js';

export const NOW_MS = getTestTimeMs('08:55');

function buildPlace({ east = 0, north = 0, names = {}, ...fields }, index) {
  const otherNames = Object.values(names).filter((name) => name !== fields.name);
  return { id: `n${index}`, locality: null, names, otherNames, ...getTestPoint(east, north), ...fields };
}

/**
 * Returns `requestPath(path)` for a network built from a feed specification (see feedBuilder.js) plus `entities`
 * (realtime), `places` (`{ kind, name, names, locality, east, north }`), `premiumStopIds` and `nowMs`.
 */
export function createTestApi({ entities, places, premiumStopIds, nowMs = NOW_MS, ...specification }) {
  const timetable = buildTimetable(specification);
  const network = createNetwork({
    timetable,
    premiumStopIds,
    places: places && loadPlaces(encodePlaces({ list: places.map(buildPlace), boundaries: [] })),
  });
  const realtime = entities ? buildRealtime(timetable, entities, { nowMs }) : null;
  return (path) => answerRequest({ network, realtime, nowMs }, path);
}

export function listIds(records) {
  return records.map(({ id }) => id);
}

/** A refusal as one comparable text, such as "404 stop_not_found". */
export function formatRefusal({ status, body }) {
  return `${status} ${body.error?.code}`;
}
