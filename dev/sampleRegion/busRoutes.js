import { findBusPaths, reversePath } from './busPaths.js';
import { createStopSites } from './busStops.js';
import { getAngle, movePoint } from './geometry/plane.js';
import { TERMINUS_BAYS } from './valletta.js';

const KERB_OFFSET_METRES = 8;
// The stops of a pair are staggered, each beyond their site in its own direction of travel.
const STAGGER_METRES = 12;
const FIRST_STOP_CODE = 1001;

/** Returns `{ bayNodeIds, pairsByEdge }`. A pair is `{ name, forward, backward }`, with a node id per direction. */
function addStops(builder, sitesByEdge) {
  let nextCode = FIRST_STOP_CODE;
  // Malta drives on the left.
  const addStop = (point, angle, tags) =>
    builder.addNode(movePoint(point, angle + Math.PI / 2, KERB_OFFSET_METRES), {
      highway: 'bus_stop',
      public_transport: 'platform',
      ref: String(nextCode++),
      ...tags,
    });
  const addBay = ({ name, point, laneStart }) =>
    addStop(point, getAngle(laneStart, point), { name: `Valletta ${name}`, local_ref: name });
  const addPair = ({ name, point, angle }) => ({
    name,
    forward: addStop(movePoint(point, angle, STAGGER_METRES), angle, { name }),
    backward: addStop(movePoint(point, angle, -STAGGER_METRES), angle + Math.PI, { name }),
  });
  return {
    bayNodeIds: new Map(TERMINUS_BAYS.map((bay) => [bay, addBay(bay)])),
    pairsByEdge: new Map([...sitesByEdge].map(([edge, site]) => [edge, addPair(site)])),
  };
}

/** Adds the stops, and one route relation for each direction. `wayIdsByEdge` holds every edge of the network. */
export function addBusRoutes(builder, wayIdsByEdge, random) {
  const routes = findBusPaths([...wayIdsByEdge.keys()]);
  const { bayNodeIds, pairsByEdge } = addStops(builder, createStopSites(routes, random));

  // Routes that end in one town from different sides each have a stop with its name. A through route calls at one.
  const listStopIds = (path) =>
    path
      .filter(({ edge }) => pairsByEdge.has(edge))
      .map(({ edge, isForward }) => ({ ...pairsByEdge.get(edge), isForward }))
      .filter((pair, index, pairs) => pair.name !== pairs[index - 1]?.name)
      .map((pair) => (pair.isForward ? pair.forward : pair.backward));

  function addDirection({ ref, from, to }, stopIds, path) {
    const members = [
      ...stopIds.map((stopId) => ({ type: 'node', ref: stopId, role: 'platform' })),
      ...path.map(({ edge }) => ({ type: 'way', ref: wayIdsByEdge.get(edge), role: '' })),
    ];
    builder.addRelation(members, { type: 'route', route: 'bus', ref, from, to, name: `Bus ${ref} ${from} - ${to}` });
  }

  for (const { ref, from, to, bay, path } of routes) {
    const bayIds = bay ? [bayNodeIds.get(bay)] : [];
    const returnPath = reversePath(path);
    addDirection({ ref, from, to }, [...bayIds, ...listStopIds(path)], path);
    addDirection({ ref, from: to, to: from }, [...listStopIds(returnPath), ...bayIds], returnPath);
  }
}
