import { getOrCreate } from '../../gtfs/collections.js';
import { getWalkSeconds, SEARCH_WINDOW_SECONDS } from '../rules.js';
import { getNodes } from './nodes.js';
import { getFootpaths } from './stopWalks.js';
import { findTransferRule, getTransferSeconds } from './transferRules.js';

/** Builds the transfers of each node. `findRule(side, neighbourSide)` decides their direction. */
function buildAdjacency(planner, { pace, stepFree }, findRule) {
  const { nodesByStop, qualifiers } = getNodes(planner);
  const footpaths = getFootpaths(planner, stepFree);
  const offsets = [0];
  const neighbours = [];
  const seconds = [];
  const metres = [];

  for (const side of qualifiers) {
    for (const footpath of footpaths[side.stopIndex]) {
      const walkSeconds = getWalkSeconds(footpath.metres, pace);
      for (const neighbour of nodesByStop[footpath.stopIndex]) {
        const transferSeconds = getTransferSeconds(findRule(side, qualifiers[neighbour]), walkSeconds);
        if (transferSeconds > 2 * SEARCH_WINDOW_SECONDS) continue;
        neighbours.push(neighbour);
        seconds.push(transferSeconds);
        metres.push(footpath.metres);
      }
    }
    offsets.push(neighbours.length);
  }
  return {
    offsets: new Int32Array(offsets),
    neighbours: new Int32Array(neighbours),
    seconds: new Int32Array(seconds),
    metres: new Float64Array(metres),
  };
}

/**
 * Returns the permitted changes between nodes as `{ outgoing, incoming }`. In each, the transfers of node `n` are the
 * entries from `offsets[n]` to `offsets[n + 1]` of `neighbours`, `seconds` (the least change time) and `metres`.
 */
export function getTransfers(planner, preferences) {
  return getOrCreate(planner.indexes, `transfers:${preferences.pace}:${preferences.stepFree}`, () => ({
    outgoing: buildAdjacency(planner, preferences, (from, to) => findTransferRule(planner, from, to)),
    incoming: buildAdjacency(planner, preferences, (to, from) => findTransferRule(planner, from, to)),
  }));
}
