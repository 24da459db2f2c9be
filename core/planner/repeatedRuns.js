// The same runs are one option, even where a loop serves the journey twice.
import { findLeastWalkingJourney } from './raptor/leastWalking.js';

function hasSameRuns(journey, other) {
  const { runs } = journey.search.network;
  const otherRuns = other.search.network.runs;
  return (
    journey.rides.length === other.rides.length &&
    journey.rides.every((ride, index) => runs[ride.run] === otherRuns[other.rides[index].run])
  );
}

/**
 * Returns `journey`, unless one of `earlierJourneys` has its runs. It then returns the journey that makes the same
 * times on other runs with the least walking, or null when there is none.
 */
function findUnrepeatedJourney(journey, earlierJourneys, excludedRuns = []) {
  if (!earlierJourneys.some((other) => hasSameRuns(journey, other))) return journey;

  let best = null;
  for (const { run } of journey.rides) {
    const runs = [...excludedRuns, run];
    const nextJourney = findLeastWalkingJourney(journey.search, journey, runs);
    const alternative = nextJourney && findUnrepeatedJourney(nextJourney, earlierJourneys, runs);
    if (alternative && (!best || alternative.totalWalkMetres < best.totalWalkMetres)) best = alternative;
  }
  return best;
}

/**
 * Returns `journeys` with each sequence of runs once. A repeat is replaced by other runs that make its
 * times, if that journey passes `savesWalking`, and is otherwise removed.
 */
export function resolveRepeatedRuns(journeys, savesWalking) {
  const distinctJourneys = [];
  for (const journey of journeys) {
    const unrepeatedJourney = findUnrepeatedJourney(journey, distinctJourneys);
    if (unrepeatedJourney && savesWalking(unrepeatedJourney.totalWalkMetres)) distinctJourneys.push(unrepeatedJourney);
  }
  return distinctJourneys;
}
