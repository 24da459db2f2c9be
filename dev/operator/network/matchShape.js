// Map matching. The ways of a route relation can be incomplete, reversed or out of order, so they are not joined end
// to end. The shape is the cheapest path on the road graph that passes the stops in order, where the relation's ways
// cost least. Gaps are thereby closed along other roads.
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { measureLine } from '@waslet/core/geo/line.js';
import FlatQueue from 'flatqueue';
import { findMinimum } from '../collections.js';
import { findVerticesNear } from './roadGraph.js';

// Costs are in metres driven on the relation's own ways.
const OFF_ROUTE_FACTOR = 4;
const AGAINST_ONE_WAY_FACTOR = 6;
const U_TURN_COST = 400;
const MAX_STOP_DISTANCE_METRES = 120;

/** The search for a stop keeps the paths that cost at most this much more than the best one. */
const BEAM_WIDTH = 600;

function getEdgeCost(edge, routeWayIds) {
  const roadFactor = routeWayIds.has(edge.wayId) ? 1 : OFF_ROUTE_FACTOR * edge.classFactor;
  return edge.metres * roadFactor * (edge.isAgainstOneWay ? AGAINST_ONE_WAY_FACTOR : 1);
}

/** Grows quadratically: a stop across the road costs little, and a stop a block away justifies a detour. */
function getStopCost(distanceMetres) {
  return 4 * distanceMetres + distanceMetres ** 2 / 6;
}

/**
 * A label is the last step of a path: `{ vertex, edge, cost, previous, stop }`. `edge` is the edge that led to `vertex`,
 * and `stop` is set when the step serves one.
 */
function createStopLabel(vertex, previous, stop) {
  const cost = (previous?.cost ?? 0) + getStopCost(getDistanceMetres(vertex, stop));
  return { vertex, edge: previous?.edge, cost, previous, stop };
}

/**
 * Dijkstra's search from all `sourceLabels` to the vertices in `candidates`. Returns the labels that serve `stop`.
 * It settles edges instead of vertices, because the cost of a turn depends on the direction of arrival.
 */
function extendPaths(sourceLabels, stop, candidates, routeWayIds) {
  const queue = new FlatQueue();
  for (const label of sourceLabels) queue.push(label, label.cost);
  const settledEdges = new Set();
  const stopLabels = [];
  let bestCost = Infinity;

  while (queue.length > 0 && queue.peekValue() < bestCost + BEAM_WIDTH) {
    const label = queue.pop();
    if (settledEdges.has(label.edge)) continue;
    if (label.edge) settledEdges.add(label.edge);
    if (candidates.has(label.vertex)) {
      stopLabels.push(createStopLabel(label.vertex, label, stop));
      bestCost = Math.min(bestCost, stopLabels.at(-1).cost);
    }
    for (const edge of label.vertex.edges) {
      if (settledEdges.has(edge)) continue;
      const turnCost = edge.target === label.edge?.source ? U_TURN_COST : 0;
      const cost = label.cost + turnCost + getEdgeCost(edge, routeWayIds);
      queue.push({ vertex: edge.target, edge, cost, previous: label, stop: null }, cost);
    }
  }
  return stopLabels.filter(({ cost }) => cost < bestCost + BEAM_WIDTH);
}

function findCheapestPath(roadGraph, stops, routeWayIds) {
  let labels = [];
  for (const stop of stops) {
    const candidates = findVerticesNear(roadGraph, stop, MAX_STOP_DISTANCE_METRES);
    if (candidates.length === 0) continue;
    const stopLabels =
      labels.length === 0
        ? candidates.map((vertex) => createStopLabel(vertex, null, stop))
        : extendPaths(labels, stop, new Set(candidates), routeWayIds);
    if (stopLabels.length > 0) labels = stopLabels;
  }

  const path = [];
  for (let label = findMinimum(labels, ({ cost }) => cost); label; label = label.previous) path.push(label);
  return path.reverse();
}

/**
 * Returns `{ points, calls: [{ stop, offsetMetres }] }`, or null when fewer than two stops can be served.
 * A stop that no road reaches is left out of `calls`.
 */
export function matchShape(roadGraph, stops, routeWayIds) {
  const path = findCheapestPath(roadGraph, stops, routeWayIds);
  const { offsetsMetres } = measureLine(path.map(({ vertex }) => vertex));
  const calls = [];
  path.forEach(({ stop }, index) => {
    const isPastPreviousCall = calls.length === 0 || offsetsMetres[index] > calls.at(-1).offsetMetres;
    if (stop && isPastPreviousCall) calls.push({ stop, offsetMetres: offsetsMetres[index] });
  });
  if (calls.length < 2) return null;

  const vertices = path.filter(({ vertex, stop }) => stop || !vertex.isInterpolated).map(({ vertex }) => vertex);
  const points = vertices.filter((vertex, index) => vertex !== vertices[index - 1]);
  return { points: points.map(({ lat, lon }) => ({ lat, lon })), calls };
}
