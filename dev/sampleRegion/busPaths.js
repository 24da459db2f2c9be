// Routes the buses over the main roads. A path is an array of steps, each `{ edge, isForward }`.
import createGraph from 'ngraph.graph';
import ngraphPath from 'ngraph.path';
import { BUS_ROUTES } from './data/routes.js';
import { findNearest, getDistance, getLength } from './geometry/plane.js';
import { TERMINUS_BAYS } from './valletta.js';
import { parseWaypoints } from './waypoints.js';

const COST_FACTORS = { primary: 1, secondary: 1.1, tertiary: 1.5, service: 1 };

function createRouter(edges) {
  const graph = createGraph();
  const junctions = [];
  for (const edge of edges.filter(({ allowsBuses }) => allowsBuses)) {
    const [startKey, endKey] = edge.endKeys;
    const cost = getLength(edge.line) * COST_FACTORS[edge.tags.highway];
    graph.addNode(startKey, edge.line[0]);
    graph.addNode(endKey, edge.line.at(-1));
    graph.addLink(startKey, endKey, { edge, isForward: true, cost });
    graph.addLink(endKey, startKey, { edge, isForward: false, cost });
    junctions.push({ key: startKey, point: edge.line[0] }, { key: endKey, point: edge.line.at(-1) });
  }
  const pathFinder = ngraphPath.aStar(graph, {
    oriented: true,
    distance: (from, to, link) => link.data.cost,
    heuristic: (from, to) => getDistance(from.data, to.data),
  });

  return function findPath(from, to) {
    const nodes = pathFinder
      .find(findNearest(junctions, from.point).key, findNearest(junctions, to.point).key)
      .reverse();
    if (nodes.length === 0) throw new Error(`No bus road joins ${from.name} and ${to.name}.`);
    return nodes.slice(1).map((node, index) => graph.getLink(nodes[index].id, node.id).data);
  };
}

export const reversePath = (path) => path.toReversed().map(({ edge, isForward }) => ({ edge, isForward: !isForward }));

/** Removes the out-and-back detour that a waypoint just off the through road causes. */
function removeBacktracking(path) {
  const steps = [];
  for (const step of path) {
    if (steps.at(-1)?.edge === step.edge) steps.pop();
    else steps.push(step);
  }
  return steps;
}

/** Returns `{ ref, from, to, bay, path }` for each route. `bay` is set for the routes that leave Valletta. */
export function findBusPaths(edges) {
  const findPath = createRouter(edges);
  const routes = Object.entries(BUS_ROUTES).map(([ref, via]) => ({ ref, waypoints: parseWaypoints(via) }));
  const vallettaRoutes = routes.filter(({ waypoints }) => waypoints[0].name === 'Valletta');
  const getBay = (route) =>
    TERMINUS_BAYS[Math.floor((vallettaRoutes.indexOf(route) * TERMINUS_BAYS.length) / vallettaRoutes.length)];

  return routes.map((route) => {
    const bay = vallettaRoutes.includes(route) ? getBay(route) : null;
    const waypoints = bay ? route.waypoints.with(0, { name: 'Valletta', point: bay.laneStart }) : route.waypoints;
    const path = removeBacktracking(waypoints.slice(1).flatMap((to, index) => findPath(waypoints[index], to)));
    return { ref: route.ref, from: waypoints[0].name, to: waypoints.at(-1).name, bay, path };
  });
}
