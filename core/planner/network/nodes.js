// The search keeps its labels on nodes. Node `s` is stop `s`. Where transfers.txt names a trip or a route at a stop,
// that trip or route calls at an extra node of the stop. The transfer time between two nodes is then the same for every
// pair of trips, which RAPTOR needs in order to keep one label a node.
import { getBayIndexes } from '../../timetable/stops.js';
import { listStopRules } from './transferRules.js';

/**
 * Returns `{ count, nodesByStop, qualifiers (by node), qualifiedTripIndexes }` for timetabled `runs`. A stop's
 * transfers grow with the square of its nodes, so a trip without a run gets none.
 */
export function buildNodes(timetable, runs) {
  const runningTripIndexes = new Set(runs.map((run) => timetable.runs.tripIndexes[run.runIndex]));
  const stopIndexes = timetable.stops.ids.map((_, stopIndex) => stopIndex);
  const nodes = {
    count: stopIndexes.length,
    nodesByStop: stopIndexes.map((stopIndex) => [stopIndex]),
    qualifiers: stopIndexes.map((stopIndex) => ({ stopIndex, routeIndex: -1, tripIndex: -1 })),
    qualifiedTripIndexes: new Set(),
  };

  function addNodes(ruleStopIndex, ruleRouteIndex, tripIndex) {
    const needsNode = tripIndex === -1 ? ruleRouteIndex !== -1 : runningTripIndexes.has(tripIndex);
    if (!needsNode) return;
    const routeIndex =
      tripIndex === -1 ? ruleRouteIndex : timetable.patterns.routeIndexes[timetable.trips.patternIndexes[tripIndex]];
    if (tripIndex !== -1) nodes.qualifiedTripIndexes.add(tripIndex);
    for (const stopIndex of getBayIndexes(timetable, ruleStopIndex)) {
      if (findExactNode(nodes, stopIndex, routeIndex, tripIndex) !== undefined) continue;
      nodes.nodesByStop[stopIndex].push(nodes.count++);
      nodes.qualifiers.push({ stopIndex, routeIndex, tripIndex });
    }
  }

  for (const rule of listStopRules(timetable)) {
    addNodes(rule.fromStopIndex, rule.fromRouteIndex, rule.fromTripIndex);
    addNodes(rule.toStopIndex, rule.toRouteIndex, rule.toTripIndex);
  }
  return nodes;
}

function findExactNode({ nodesByStop, qualifiers }, stopIndex, routeIndex, tripIndex) {
  return nodesByStop[stopIndex].find(
    (node) => qualifiers[node].routeIndex === routeIndex && qualifiers[node].tripIndex === tripIndex,
  );
}

/** Returns the node at which a trip calls at stop `stopIndex`. `tripIndex` is -1 for a trip outside the timetable. */
export function findCallNode(nodes, stopIndex, routeIndex, tripIndex) {
  if (nodes.nodesByStop[stopIndex].length === 1) return stopIndex;
  return (
    findExactNode(nodes, stopIndex, routeIndex, tripIndex) ??
    findExactNode(nodes, stopIndex, routeIndex, -1) ??
    stopIndex
  );
}
