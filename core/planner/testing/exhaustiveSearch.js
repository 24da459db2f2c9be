// The reference that the planner is tested against. It computes the best outcome of every call of every run, for each
// number of boardings, with no pruning, and then applies the selection rules to the complete list of journeys.
//
// An outcome is the rest of a journey: `{ arrival, metres, run, next }`, or null when the destination is out of reach.
import { getEpochSeconds, getWalkMetres } from './exhaustiveNetwork.js';
import { removeRepeats } from './exhaustiveRepeats.js';

const DAY_SECONDS = 86_400;

function chooseOutcome(first, second) {
  if (!first || !second) return first ?? second;
  return (second.arrival - first.arrival || second.metres - first.metres) < 0 ? second : first;
}

function findFirstIndex(departures, time) {
  let [low, high] = [0, departures.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (departures[middle].time < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The best outcome of alighting from `run` at `time` and taking one of `departuresByStop`. */
function findChangeOutcome(network, departuresByStop, run, stopIndex, time) {
  let best = null;
  for (const footpath of network.footpaths[stopIndex]) {
    const departures = departuresByStop[footpath.stopIndex];
    const next =
      footpath.rules.length === 0
        ? departures[findFirstIndex(departures, time + network.getChangeSeconds(footpath))]?.bestFromHere
        : departures
            .filter(
              (departure) => departure.time >= time + network.getChangeSeconds(footpath, run, departure.outcome.run),
            )
            .reduce((outcome, departure) => chooseOutcome(outcome, departure.outcome), null);
    if (next) best = chooseOutcome(best, { arrival: next.arrival, metres: next.metres + footpath.metres, run, next });
  }
  return best;
}

/** Returns, by stop and in order of time, `{ time, position, outcome, bestFromHere }` for each useful departure. */
function evaluateDepartures(network, getAlightingOutcome) {
  const outcomesByRun = new Map();

  /** Returns, by position, the best outcome of leaving that call aboard `run`. */
  function evaluateRun(run) {
    if (outcomesByRun.has(run)) return outcomesByRun.get(run);
    const outcomes = [];
    // Runs that take no time can continue as each other, so the entry is made before the recursion.
    outcomesByRun.set(run, outcomes);
    let best = null;
    for (const nextRun of network.listContinuations(run)) {
      const [next] = evaluateRun(nextRun);
      if (next) best = chooseOutcome(best, { ...next, run, next });
    }
    for (let position = run.stopIndexes.length - 1; position > 0; position--) {
      const time = getEpochSeconds(run, 'arrivalSeconds', position);
      if (network.canAlight(run, position))
        best = chooseOutcome(best, getAlightingOutcome(run, run.stopIndexes[position], time));
      outcomes[position - 1] = best;
    }
    return outcomes;
  }

  const departuresByStop = network.points.map(() => []);
  for (const run of network.runs) {
    evaluateRun(run).forEach((outcome, position) => {
      if (!outcome || !network.canBoard(run, position)) return;
      departuresByStop[run.stopIndexes[position]].push({
        time: getEpochSeconds(run, 'departureSeconds', position),
        position,
        outcome,
      });
    });
  }
  for (const departures of departuresByStop) {
    departures.sort((first, second) => first.time - second.time);
    departures.reduceRight(
      (best, departure) => (departure.bestFromHere = chooseOutcome(departure.outcome, best)),
      null,
    );
  }
  return departuresByStop;
}

/** Returns the departures of evaluateDepartures for each number of changes. */
function evaluateDestination(network, destination, maxMetres) {
  const metresByStop = network.points.map((point) => getWalkMetres(point, destination));
  const rounds = [
    evaluateDepartures(network, (run, stopIndex, time) => {
      const metres = metresByStop[stopIndex];
      return metres <= maxMetres ? { arrival: time + network.getWalkSeconds(metres), metres, run, next: null } : null;
    }),
  ];
  while (rounds.length < 5) {
    rounds.push(evaluateDepartures(network, (...call) => findChangeOutcome(network, rounds.at(-1), ...call)));
  }
  return rounds;
}

function listJourneys(network, rounds, origin, maxMetres) {
  return network.points.flatMap((point, stopIndex) => {
    const metres = getWalkMetres(origin, point);
    if (metres > maxMetres) return [];
    return rounds.flatMap((departuresByStop, changes) =>
      departuresByStop[stopIndex].map(({ time, outcome }) => ({
        departure: time - network.getWalkSeconds(metres),
        arrival: outcome.arrival,
        changes,
        metres: metres + outcome.metres,
        outcome,
      })),
    );
  });
}

function findParetoSet(journeys) {
  journeys.sort(
    (a, b) => b.departure - a.departure || a.arrival - b.arrival || a.changes - b.changes || a.metres - b.metres,
  );
  const paretoSet = [];
  for (const journey of journeys) {
    const isDominated = paretoSet.some((other) => other.arrival <= journey.arrival && other.changes <= journey.changes);
    if (!isDominated) paretoSet.push(journey);
  }
  return paretoSet;
}

function selectOptions(network, paretoSet, search) {
  const { from, to, time, now, arriveBy, isInWindow } = search;
  // Both grow as a journey gets worse: at the end that the rider optimises, and at the other end.
  const getLoss = (journey) => (arriveBy ? -journey.departure : journey.arrival);
  const getOtherLoss = (journey) => (arriveBy ? journey.arrival : -journey.departure);
  const getCost = (journey) => getLoss(journey) + 180 * journey.changes;
  const findLeast = (items, getValue) =>
    items.find((item) => items.every((other) => getValue(item) <= getValue(other)));
  const isSupersededBy = (journey, other) =>
    other.changes < journey.changes &&
    getOtherLoss(other) <= getOtherLoss(journey) &&
    getCost(other) < getCost(journey);

  const metres = getWalkMetres(from, to);
  const savesWalking = (journey) => journey.metres < metres - 0.05;
  const journeys = paretoSet
    .filter((journey) => isInWindow(journey) && savesWalking(journey))
    .filter((journey) => !paretoSet.some((other) => isSupersededBy(journey, other)))
    .sort((first, second) => getLoss(first) - getLoss(second) || first.changes - second.changes);
  const rides = removeRepeats(network, { ...search, savesWalking }, journeys);

  const best = findLeast(rides, getCost);
  const simplest = findLeast(rides, (journey) => journey.changes);
  const departure = arriveBy ? time - network.getWalkSeconds(metres) : time;
  const walk = { departure, arrival: departure + network.getWalkSeconds(metres), changes: 0, metres };
  const offersWalk = metres <= 2000 && (!arriveBy || departure >= now) && (!best || getLoss(walk) <= getLoss(best));

  const required = [offersWalk && walk, best, best && getLoss(simplest) - getLoss(best) <= 1800 && simplest];
  return [...new Set([...required.filter(Boolean), ...rides])]
    .slice(0, 5)
    .sort((first, second) => first.arrival - second.arrival || first.changes - second.changes);
}

/**
 * Returns a function that gives the expected `{ departure, arrival, changes, metres }` of each option for a request to
 * `destination`. The work is done once for a destination, so further origins and times are cheap. For its
 * parameter `findShownRuns`, see exhaustiveRepeats.js.
 */
export function createExhaustiveSearch(network, destination) {
  const roundsByLimit = new Map();

  return function findExpectedOptions({ from, timeMs, arriveBy }, nowMs, findShownRuns) {
    const [time, now] = [timeMs / 1000, nowMs / 1000];
    const isPossible = ({ departure, arrival }) =>
      arriveBy ? arrival <= time && departure >= Math.max(now, time - DAY_SECONDS) : departure >= time;
    const isInWindow = ({ departure }) => departure <= time + DAY_SECONDS;

    function searchWithin(maxMetres) {
      if (!roundsByLimit.has(maxMetres))
        roundsByLimit.set(maxMetres, evaluateDestination(network, destination, maxMetres));
      const rounds = roundsByLimit.get(maxMetres);
      const journeys = listJourneys(network, rounds, from, maxMetres).filter(isPossible);
      return { maxMetres, rounds, paretoSet: findParetoSet(journeys) };
    }

    const nearResult = searchWithin(1000);
    const { paretoSet, ...result } = nearResult.paretoSet.some(isInWindow) ? nearResult : searchWithin(2500);
    const search = { ...result, from, to: destination, time, now, arriveBy, isInWindow, findShownRuns };
    return selectOptions(network, paretoSet, search);
  };
}
