// A direction is a group of a route's patterns that run the same way. One main pattern represents it.

const MIN_SHARED_ORDER = 0.3;

function countRuns(pattern) {
  return pattern.trips.reduce((sum, trip) => sum + trip.runStarts.length, 0);
}

/** From -1 to 1: the net share of the shorter pattern that both patterns cover in the same order. */
function measureSharedOrder(pattern, other) {
  const positions = pattern.stopIndexes.map((stop) => other.stopIndexes.indexOf(stop)).filter((index) => index >= 0);
  let netForwardCount = 0;
  for (let index = 1; index < positions.length; index++) {
    netForwardCount += Math.sign(positions[index] - positions[index - 1]);
  }
  return netForwardCount / (Math.min(pattern.stopIndexes.length, other.stopIndexes.length) - 1);
}

function isSameDirection(pattern, other) {
  if (pattern.directionId >= 0 && other.directionId >= 0) return pattern.directionId === other.directionId;
  return measureSharedOrder(pattern, other) >= MIN_SHARED_ORDER;
}

/** The longest pattern that has all stops of the busiest, so that a short working does not represent the line. */
function selectMainPattern([busiest, ...others]) {
  return others
    .filter((pattern) => busiest.stopIndexes.every((stopIndex) => pattern.stopIndexes.includes(stopIndex)))
    .reduce((main, pattern) => (pattern.stopIndexes.length > main.stopIndexes.length ? pattern : main), busiest);
}

/** Groups the patterns of one route, each group busiest first, and the groups by `direction_id`. */
function groupByDirection(routePatterns) {
  const rankedPatterns = routePatterns
    .map((pattern) => ({ pattern, callCount: countRuns(pattern) * pattern.stopIndexes.length }))
    .sort((first, second) => second.callCount - first.callCount);
  const groups = [];
  for (const { pattern } of rankedPatterns) {
    const group = groups.find(([busiest]) => isSameDirection(pattern, busiest));
    if (group) group.push(pattern);
    else groups.push([pattern]);
  }
  return groups.sort(([first], [second]) => first.directionId - second.directionId);
}

/** Returns `directionIndexes` by pattern, and by route the `mainPatternIndexes` of its directions. */
export function deriveDirections(patterns, routeCount) {
  const patternsByRoute = Array.from({ length: routeCount }, () => []);
  for (const pattern of patterns) patternsByRoute[pattern.routeIndex].push(pattern);

  const directionIndexes = new Int32Array(patterns.length);
  const mainPatternIndexes = [];
  for (const groups of patternsByRoute.map(groupByDirection)) {
    for (const [directionIndex, group] of groups.entries()) {
      for (const pattern of group) directionIndexes[pattern.index] = directionIndex;
    }
    mainPatternIndexes.push(groups.map((group) => selectMainPattern(group).index));
  }
  return { directionIndexes, mainPatternIndexes };
}
