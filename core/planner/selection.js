// Which journeys are offered. Times here are those of the search network, where every request reads as arrive-by:
// journeys come latest departure first. For depart-at the network is mirrored, so that means earliest arrival first.
import { findMinBoardings } from './raptor/lowerBounds.js';
import { getNextDepartureTime, limitBoardings, searchNextDeparture } from './raptor/rangeSearch.js';
import { resolveRepeatedRuns } from './repeatedRuns.js';
import { CHANGE_PENALTY_SECONDS, FEWEST_CHANGES_WINDOW_SECONDS, MAX_BOARDINGS, MAX_OPTIONS } from './rules.js';

/** The departure time when each boarding counts as CHANGE_PENALTY_SECONDS. Later is better. */
function getScore(journey) {
  return journey.departureTime - CHANGE_PENALTY_SECONDS * journey.boardingCount;
}

/** Whether the changes that `journey` saves over `other` are worth the time that it loses. */
function supersedesJourney(journey, other) {
  return (
    journey.boardingCount < other.boardingCount &&
    journey.arrivalTime <= other.arrivalTime &&
    getScore(journey) > getScore(other)
  );
}

/**
 * Returns the most boardings with which a journey still to come can change the selection. None of them scores above
 * `bestRemainingScore`, so the candidates that reach that score are final. Once the first five are final, only a
 * journey with the fewest changes can still be selected.
 */
function getUsefulBoardingLimit(candidates, bestRemainingScore) {
  if (candidates.length < MAX_OPTIONS) return MAX_BOARDINGS;
  const finalCandidates = candidates.filter((candidate) => getScore(candidate) >= bestRemainingScore);
  const areFirstFinal = finalCandidates[MAX_OPTIONS - 1] === candidates[MAX_OPTIONS - 1];
  return areFirstFinal ? findSimplestJourney(finalCandidates).boardingCount - 1 : MAX_BOARDINGS;
}

/** Returns the journey with the fewest changes; of equals, the first. */
function findSimplestJourney(journeys) {
  return journeys.reduce((simplest, journey) => (journey.boardingCount < simplest.boardingCount ? journey : simplest));
}

/** Returns the journey with the best score; of equals, the first. */
function findBestJourney(journeys) {
  return journeys.reduce((best, journey) => (getScore(journey) > getScore(best) ? journey : best));
}

function isNearBest({ departureTime }, best) {
  return best.departureTime - departureTime <= FEWEST_CHANGES_WINDOW_SECONDS;
}

/**
 * Runs `search` until no journey still to come can change the selection. Returns `{ candidates, hasRide }`: the
 * journeys worth offering in search order, and whether any journey at all lies in the window.
 *
 * The window is `earliestDepartureTime` and `earliestArrivalTime`. `savesWalking(metres)` tells whether that is less
 * than walking all the way.
 */
export function collectCandidates(search, { earliestDepartureTime, earliestArrivalTime, savesWalking }) {
  const minBoardings = findMinBoardings(search.bounds, search.sources);
  let journeys = [];
  let candidates = [];
  let hasRide = false;

  function addJourney(journey) {
    journeys = journeys.filter((other) => !supersedesJourney(journey, other));
    if (journey.arrivalTime >= earliestArrivalTime) {
      hasRide = true;
      if (savesWalking(journey.totalWalkMetres)) journeys.push(journey);
    } else {
      // Every journey still to come with as many boardings lies outside the window too.
      limitBoardings(search, journey.boardingCount - 1);
    }
    candidates = resolveRepeatedRuns(journeys, savesWalking);
  }

  search.progress.journeys.forEach(addJourney);
  for (let time = getNextDepartureTime(search); time >= earliestDepartureTime; time = getNextDepartureTime(search)) {
    const bestRemainingScore = getScore({ departureTime: time, boardingCount: minBoardings });
    limitBoardings(search, getUsefulBoardingLimit(candidates, bestRemainingScore));
    if (search.maxBoardings < minBoardings) break;
    searchNextDeparture(search).forEach(addJourney);
  }
  return { candidates, hasRide };
}

/**
 * Orders `candidates` by their claim to be offered: the best when a change counts as 3 minutes, then the one with the
 * fewest changes if it is within 30 minutes of the best, then the others in search order.
 */
export function rankJourneys(candidates) {
  if (candidates.length === 0) return [];
  const best = findBestJourney(candidates);
  const simplest = findSimplestJourney(candidates);
  return Array.from(new Set(isNearBest(simplest, best) ? [best, simplest, ...candidates] : [best, ...candidates]));
}

/** Whether the selection among `candidates` stands, whatever journeys set out before `departureTime`. */
export function isSelectionFinal(candidates, departureTime) {
  const bestRemaining = { departureTime, boardingCount: 1 };
  const boardingLimit = getUsefulBoardingLimit(candidates, getScore(bestRemaining));
  if (boardingLimit === 0) return true;
  if (boardingLimit === MAX_BOARDINGS) return false;

  // A remaining journey may have the fewest changes. That matters if it could be offered for it, or if a candidate is
  // offered for that reason alone. The walk-only option may take one of the five.
  const best = findBestJourney(candidates);
  const simplest = findSimplestJourney(candidates);
  const certainOptions = Array.from(new Set([best, ...candidates])).slice(0, MAX_OPTIONS - 1);
  return !isNearBest(bestRemaining, best) && (!isNearBest(simplest, best) || certainOptions.includes(simplest));
}
