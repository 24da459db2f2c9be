// One street is often mapped as parallel ways, a pavement and two carriageways, that meet only at distant junctions.
// The stop across such a street would be a kilometre's walk away, so its ways are joined at each bus stop.
// A path is `{ tags, nodes }`.
import { getBoundsAround } from '../geo/bounds.js';
import { getPointAlongLine, measureLine, projectOntoLine } from '../geo/line.js';
import { encodeLineIndex, findLineIndexes, getLine, loadLineIndex, quantisePoint } from './lineIndex.js';

const MAX_STREET_WIDTH_METRES = 30;
const PAVEMENT_HIGHWAYS = new Set(['footway', 'path', 'pedestrian', 'cycleway', 'platform']);
/** A trunk road's carriageways are crossed only where the map has a crossing. */
const CROSSABLE_HIGHWAYS = new Set(['primary', 'secondary', 'tertiary', 'unclassified', 'residential']);
const CROSSING_TAGS = { highway: 'footway' };

function isAtGroundLevel({ tags }) {
  return !tags.bridge && !tags.tunnel && Number(tags.layer ?? 0) === 0;
}

function isRoad({ tags }) {
  return tags.highway === 'trunk' || CROSSABLE_HIGHWAYS.has(tags.highway);
}

function isOtherCarriageway({ tags }, road) {
  const isSameStreet = tags.highway === road.tags.highway && tags.name === road.tags.name;
  return isSameStreet && CROSSABLE_HIGHWAYS.has(tags.highway) && tags.oneway === 'yes' && road.tags.oneway === 'yes';
}

/** Lists the paths that run past `stop`, nearest first. A path that only ends near it is left out. */
function listPassingPaths(paths, lines, stop) {
  return findLineIndexes(lines, getBoundsAround(stop, MAX_STREET_WIDTH_METRES))
    .flatMap((index) => {
      const line = getLine(lines, index);
      const { offsetMetres, distanceMetres } = projectOntoLine(line, stop);
      const isPassing =
        distanceMetres <= MAX_STREET_WIDTH_METRES && offsetMetres > 0 && offsetMetres < line.lengthMetres;
      return isPassing ? [{ path: paths[index], distanceMetres }] : [];
    })
    .sort((first, second) => first.distanceMetres - second.distanceMetres)
    .map(({ path }) => path);
}

/** Inserts a node with `id` into `path` at its position nearest to `point`, and returns the node. */
function insertNode(path, point, id) {
  const line = measureLine(path.nodes);
  const { offsetMetres } = projectOntoLine(line, point);
  const { lat, lon } = getPointAlongLine(line, offsetMetres);
  const node = { id, lat, lon, tags: {} };
  // findIndex gives -1 at the very end of the path, which inserts before its last node.
  path.nodes.splice(
    line.offsetsMetres.findIndex((metres) => metres > offsetMetres),
    0,
    node,
  );
  return node;
}

/** Returns the paths that cross the street at each of `stops`, and inserts the nodes that they share into `paths`. */
export function insertStopCrossings(paths, stops) {
  const groundPaths = paths.filter(isAtGroundLevel);
  const lines = loadLineIndex(encodeLineIndex(groundPaths.map((path) => path.nodes.map(quantisePoint))));

  return stops.flatMap((stop) => {
    const passingPaths = listPassingPaths(groundPaths, lines, stop);
    const roadIndex = passingPaths.findIndex(isRoad);
    if (roadIndex === -1) return [];

    const road = passingPaths[roadIndex];
    const pavements = passingPaths.slice(0, roadIndex).filter(({ tags }) => PAVEMENT_HIGHWAYS.has(tags.highway));
    const carriageways = passingPaths.slice(roadIndex + 1).filter((path) => isOtherCarriageway(path, road));
    const crossedPaths = [...pavements, road, ...carriageways];
    if (crossedPaths.length === 1) return [];
    return [
      { tags: CROSSING_TAGS, nodes: crossedPaths.map((path, index) => insertNode(path, stop, `${stop.id}/${index}`)) },
    ];
  });
}
