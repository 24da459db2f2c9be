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
const STOP_DISTANCE_FACTOR = 8;
const MAX_STOP_DISTANCE_METRES = 120;

/** The search for a stop keeps the paths that cost at most this much more than the best one. */
const BEAM_WIDTH = 600;

function getEdgeCost(edge, routeWayIds) {
  const roadFactor = routeWayIds.has(edge.wayId) ? 1 : OFF_ROUTE_FACTOR * edge.classFactor;
  return edge.metres * roadFactor * (edge.isAgainstOneWay ? AGAINST_ONE_WAY_FACTOR : 1);
}

/** A label is the last step of a path: `{ vertex, cost, previous, stop }`, where `stop` is set when it serves one. */
function createStopLabel(vertex, previous, stop) {
  const cost = (previous?.cost ?? 0) + getDistanceMetres(vertex, stop) * STOP_DISTANCE_FACTOR;
  return { vertex, cost, previous, stop };
}

/** Dijkstra's search from all `sourceLabels` to the vertices in `candidates`. Returns the labels that serve `stop`. */
function extendPaths(sourceLabels, stop, candidates, routeWayIds) {
  const queue = new FlatQueue();
  for (const label of sourceLabels) queue.push(label, label.cost);
  const settledVertices = new Set();
  const stopLabels = [];
  let bestCost = Infinity;

  while (queue.length > 0 && queue.peekValue() < bestCost + BEAM_WIDTH) {
    const label = queue.pop();
    if (settledVertices.has(label.vertex)) continue;
    settledVertices.add(label.vertex);
    if (candidates.has(label.vertex)) {
      stopLabels.push(createStopLabel(label.vertex, label, stop));
      bestCost = Math.min(bestCost, stopLabels.at(-1).cost);
    }
    for (const edge of label.vertex.edges) {
      if (settledVertices.has(edge.target)) continue;
      const cost = label.cost + getEdgeCost(edge, routeWayIds);
      queue.push({ vertex: edge.target, cost, previous: label, stop: null }, cost);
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

  const cornerLabels = path.filter(({ vertex, stop }) => !vertex.isInterpolated && !stop);
  const vertices = [path[0], ...cornerLabels, path.at(-1)].map(({ vertex }) => vertex);
  const points = vertices.filter((vertex, index) => vertex !== vertices[index - 1]);
  return { points: points.map(({ lat, lon }) => ({ lat, lon })), calls };
}
