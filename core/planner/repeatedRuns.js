// The same runs are one option, even where a loop serves the journey twice.
import { findLeastWalkingJourney } from './raptor/leastWalking.js';

function hasSameRuns(journey, other) {
  return (
    journey.rides.length === other.rides.length &&
    journey.rides.every((ride, index) => ride.run === other.rides[index].run)
  );
}

/**
 * Returns `journey`, unless one of `earlierJourneys` has its runs. It then returns the journey that makes the same
 * times on other runs with the least walking, or null when there is none.
 */
function findUnrepeatedJourney(search, journey, earlierJourneys, excludedRuns = []) {
  if (!earlierJourneys.some((other) => hasSameRuns(journey, other))) return journey;

  let best = null;
  for (const { run } of journey.rides) {
    const runs = [...excludedRuns, run];
    const nextJourney = findLeastWalkingJourney(search, journey, runs);
    const alternative = nextJourney && findUnrepeatedJourney(search, nextJourney, earlierJourneys, runs);
    if (alternative && (!best || alternative.totalWalkMetres < best.totalWalkMetres)) best = alternative;
  }
  return best;
}

/**
 * Returns the `journeys` of `search` with each sequence of runs once. A repeat is replaced by other runs that make its
 * times, if that journey passes `savesWalking`, and is otherwise removed.
 */
export function resolveRepeatedRuns(search, journeys, savesWalking) {
  const distinctJourneys = [];
  for (const journey of journeys) {
    const unrepeatedJourney = findUnrepeatedJourney(search, journey, distinctJourneys);
    if (unrepeatedJourney && savesWalking(unrepeatedJourney)) distinctJourneys.push(unrepeatedJourney);
  }
  return distinctJourneys;
}
