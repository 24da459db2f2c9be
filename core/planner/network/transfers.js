import { getOrCreate } from '../../gtfs/collections.js';
import { groupIndexesByKey } from '../../timetable/groups.js';
import { getWalkSeconds, SEARCH_WINDOW_SECONDS } from '../rules.js';
import { getFootpaths } from './stopWalks.js';
import { findDepartureRule, getTransferSeconds, listArrivalRules } from './transferRules.js';

/** No journey has time for a longer change. The limit excludes forbidden changes, and keeps times within 31 bits. */
const MAX_TRANSFER_SECONDS = 2 * SEARCH_WINDOW_SECONDS;

/** Returns the permitted changes as parallel arrays. */
function listTransfers(planner, { nodes: { nodesByStop, qualifiers }, stepFree }, pace) {
  const footpaths = getFootpaths(planner, stepFree);
  const transfers = { fromNodes: [], toNodes: [], seconds: [], metres: [] };

  qualifiers.forEach((from, fromNode) => {
    for (const { stopIndex, metres } of footpaths[from.stopIndex]) {
      const rules = listArrivalRules(planner, from, stopIndex);
      const walkSeconds = getWalkSeconds(metres, pace);
      for (const toNode of nodesByStop[stopIndex]) {
        const seconds = getTransferSeconds(findDepartureRule(rules, qualifiers[toNode]), walkSeconds);
        if (seconds > MAX_TRANSFER_SECONDS) continue;
        transfers.fromNodes.push(fromNode);
        transfers.toNodes.push(toNode);
        transfers.seconds.push(seconds);
        transfers.metres.push(metres);
      }
    }
  });
  return transfers;
}

function buildTransfers(planner, schedule, pace) {
  const { fromNodes, toNodes, seconds, metres } = listTransfers(planner, schedule, pace);

  function buildAdjacency(nodes, otherNodes) {
    const { offsets, indexes } = groupIndexesByKey(nodes, schedule.nodes.count);
    const adjacency = {
      offsets,
      neighbours: new Int32Array(nodes.length),
      seconds: new Int32Array(nodes.length),
      metres: new Float64Array(nodes.length),
    };
    for (let offset = 0; offset < nodes.length; offset++) {
      const index = indexes[offset];
      adjacency.neighbours[offset] = otherNodes[index];
      adjacency.seconds[offset] = seconds[index];
      adjacency.metres[offset] = metres[index];
    }
    return adjacency;
  }

  return { outgoing: buildAdjacency(fromNodes, toNodes), incoming: buildAdjacency(toNodes, fromNodes) };
}

/**
 * Returns the permitted changes between nodes as `{ outgoing, incoming }`. In each, the transfers of node `n` are the
 * entries from `offsets[n]` to `offsets[n + 1]` of `neighbours`, `seconds` (the least change time) and `metres`.
 */
export function getTransfers(planner, schedule, pace) {
  return getOrCreate(schedule.transfersByPace, pace, () => buildTransfers(planner, schedule, pace));
}
