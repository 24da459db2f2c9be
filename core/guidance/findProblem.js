// `guidance` is a `getGuidance` result without its problem, and `situation` is the argument that gave it.
import { getDistanceMetres } from '../geo/distance.js';
import { getWalkSeconds } from '../planner/rules.js';
import { getExpiryMs, hasRideLeft } from './runRules.js';
import { isRide } from './track.js';

function isTooLateFor(ride, reachTimeMs, situation) {
  return reachTimeMs - Date.parse(ride.departAt) > getExpiryMs(ride, situation);
}

function findProblemAboard({ progress, nextProgress, isOffRoute, delayMs, alightTimeMs }, legs, situation) {
  if (isOffRoute) return { kind: 'off_route', legIndex: progress.legIndex };
  const nextRide = legs.slice(nextProgress.legIndex).find(isRide);
  if (!nextRide || delayMs === 0) return null;
  const nextLeg = legs[nextProgress.legIndex];
  const walkMs = isRide(nextLeg) ? 0 : Date.parse(nextLeg.arriveAt) - Date.parse(nextLeg.departAt);
  const isMissed = isTooLateFor(nextRide, alightTimeMs + walkMs, situation);
  return isMissed ? { kind: 'missed_connection', legIndex: legs.indexOf(nextRide) } : null;
}

/** Being off the route is no problem before the journey begins, or while the next ride can be reached on foot. */
function findProblemOnFoot({ progress, position, ride, isOffRoute }, legs, situation) {
  const { nowMs } = situation;
  if (ride && hasRideLeft(ride, { ...situation, position }))
    return { kind: 'missed_ride', legIndex: legs.indexOf(ride) };
  if (!isOffRoute || nowMs < Date.parse(legs[0].departAt)) return null;
  if (ride) {
    const walkMs = getWalkSeconds(getDistanceMetres(position, ride.from)) * 1000;
    if (!isTooLateFor(ride, nowMs + walkMs, situation)) return null;
  }
  return { kind: 'off_route', legIndex: progress.legIndex };
}

function findPositionProblem(guidance, situation) {
  if (!guidance.position) return null;
  const legs = situation.tracks.map((track) => track.leg);
  if (guidance.progress.isAboard) return findProblemAboard(guidance, legs, situation);
  return findProblemOnFoot(guidance, legs, situation);
}

/** Whether the `problem` of a journey option (`{ kind, legIndex }`) still affects a rider at `progress`. */
function isProblemAhead(problem, { legIndex, isAboard }, tracks) {
  if (problem.legIndex !== legIndex) return problem.legIndex > legIndex;
  if (!isAboard) return true;
  return problem.kind === 'skipped' ? tracks[legIndex].leg.skipsAlighting : problem.kind !== 'missed_connection';
}

/** The `{ problem, problemPosition }` of `getGuidance`. */
export function findProblem(guidance, situation) {
  const positionProblem = findPositionProblem(guidance, situation);
  const hasOptionProblem = situation.problem && isProblemAhead(situation.problem, guidance.progress, situation.tracks);
  return {
    problem: hasOptionProblem && positionProblem?.kind !== 'off_route' ? situation.problem : positionProblem,
    problemPosition: positionProblem ? guidance.position : null,
  };
}
