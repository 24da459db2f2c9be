// A stop's "towards" label is stored as a reference to a trip (its headsign) or to a stop (its name), so that the
// feed's translations apply to it. A label is `{ text, tripIndex, stopIndex }`.
import { CAN_BOARD } from '../timetable/callFlags.js';
import { getOrCreate } from './collections.js';

const NO_LABEL = { text: null, tripIndex: -1, stopIndex: -1 };

function createStopLabel(stops, stopIndex) {
  return { text: stops[stopIndex].name, tripIndex: -1, stopIndex };
}

/** A counter is a Map from a label's text to `{ label, runCount }`. */
function addToCounter(counter, label, runCount) {
  getOrCreate(counter, label.text, () => ({ label, runCount: 0 })).runCount += runCount;
}

function findMostFrequentLabel(counter) {
  return [...counter.values()].sort((first, second) => second.runCount - first.runCount)[0]?.label;
}

function countDestinations(pattern, stops, trips) {
  const counter = new Map();
  for (const { id, headsign, runStarts } of pattern.trips) {
    const label = headsign
      ? { text: headsign, tripIndex: trips.indexById.get(id), stopIndex: -1 }
      : createStopLabel(stops, pattern.stopIndexes.at(-1));
    addToCounter(counter, label, runStarts.length);
  }
  return counter;
}

/** For each stop, its most frequent `destination` and `nextStop` that differ from its own name. */
function listCandidateLabels(stops, trips, patterns) {
  const counters = stops.map(() => ({ destinations: new Map(), nextStops: new Map() }));
  for (const pattern of patterns) {
    for (const { label, runCount } of countDestinations(pattern, stops, trips).values()) {
      pattern.stopIndexes.forEach((stopIndex, position) => {
        if (!(pattern.flags[position] & CAN_BOARD)) return;
        const nextStop = createStopLabel(stops, pattern.stopIndexes[position + 1]);
        if (label.text !== stops[stopIndex].name) addToCounter(counters[stopIndex].destinations, label, runCount);
        if (nextStop.text !== stops[stopIndex].name) addToCounter(counters[stopIndex].nextStops, nextStop, runCount);
      });
    }
  }
  return counters.map(({ destinations, nextStops }) => ({
    destination: findMostFrequentLabel(destinations),
    nextStop: findMostFrequentLabel(nextStops),
  }));
}

/**
 * The label of each stop: the most frequent destination of its departures. Where stops of one name share that
 * destination, as on a circular route, and their next stops differ, the label is the next stop.
 */
export function deriveTowards(stops, trips, patterns) {
  const candidates = listCandidateLabels(stops, trips, patterns);
  const getGroupKey = (stopIndex) => JSON.stringify([stops[stopIndex].name, candidates[stopIndex].destination?.text]);
  const nextStopNamesByGroup = new Map();
  candidates.forEach(({ nextStop }, stopIndex) => {
    getOrCreate(nextStopNamesByGroup, getGroupKey(stopIndex), () => new Set()).add(nextStop?.text);
  });
  return candidates.map(({ destination, nextStop }, stopIndex) => {
    const isDestinationAmbiguous = nextStopNamesByGroup.get(getGroupKey(stopIndex)).size > 1;
    return (isDestinationAmbiguous ? (nextStop ?? destination) : (destination ?? nextStop)) ?? NO_LABEL;
  });
}
