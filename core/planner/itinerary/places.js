// An end of a leg is `{ place, location }`: the record that the API shows, and the position that walks are measured
// from.
import { translateStopName } from '../../timetable/translations.js';
import { locateEnd, locateStop } from '../network/stopWalks.js';

export function describeStopPlace({ timetable, language }, stopIndex) {
  const { ids, codes, platforms, lats, lons } = timetable.stops;
  return {
    stopId: ids[stopIndex],
    name: translateStopName(timetable, stopIndex, language),
    code: codes[stopIndex],
    platform: platforms[stopIndex],
    lat: lats[stopIndex],
    lon: lons[stopIndex],
  };
}

export function createStopEnd(plan, stopIndex) {
  return {
    place: describeStopPlace(plan, stopIndex),
    location: locateStop(plan.planner, stopIndex, plan.preferences.stepFree),
  };
}

export function createPointEnd(plan, { lat, lon }) {
  return {
    place: { stopId: null, name: null, code: null, platform: null, lat, lon },
    location: locateEnd(plan.planner, { lat, lon }, plan.preferences.stepFree),
  };
}
