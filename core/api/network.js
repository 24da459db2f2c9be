import { buildPointTree } from '../geo/pointTree.js';
import { findLocality } from '../places/locality.js';
import { createPlanner } from '../planner/planner.js';
import { createLocalityTownFinder } from '../search/placeNames.js';
import { listSearchEntries } from '../search/searchEntries.js';
import { buildSearchIndex } from '../search/searchIndex.js';
import { memoizeResult } from '../timetable/memoize.js';
import { getStopPoint } from '../timetable/stops.js';

/**
 * Joins the static data that requests are answered from. `streets` and `places` are null without a region.
 * Each index is built on first use and kept, so create one network per timetable.
 */
export function createNetwork({ timetable, streets = null, places = null, premiumStopIds = [] }) {
  const { stops } = timetable;
  const localities = new Array(stops.count);

  function getStopLocality(stopIndex) {
    if (localities[stopIndex] === undefined) {
      localities[stopIndex] = places && findLocality(places, getStopPoint(timetable, stopIndex));
    }
    return localities[stopIndex];
  }

  const network = {
    timetable,
    streets,
    places,
    premiumStopIds: new Set(premiumStopIds),
    planner: createPlanner({ timetable, streets }),
    getStopLocality,
    findLocalityTown: createLocalityTownFinder(places),
    getPlaceTree: memoizeResult(() => buildPointTree(places.list.length, (index) => places.list[index])),
    getSearchIndex: memoizeResult(() => buildSearchIndex(listSearchEntries(network))),
  };
  return network;
}

/** A network with other premium stops that shares the indexes of `network`. */
export function replacePremiumStops(network, premiumStopIds) {
  return { ...network, premiumStopIds: new Set(premiumStopIds) };
}
