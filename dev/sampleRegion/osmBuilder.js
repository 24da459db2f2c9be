import { getPointKey } from './geometry/junctions.js';
import { closeRing, unprojectPoint } from './geometry/plane.js';

const NO_TAGS = Object.freeze({});

/** The name tags for `names`, written "Maltese" or "Maltese|English". */
export function getNameTags(names) {
  const [name, enName] = names.split('|');
  return enName ? { name, 'name:mt': name, 'name:en': enName } : { name };
}

/** Collects plane geometry as OpenStreetMap elements in `osm`. Each `add` function returns the new element's id. */
export function createOsmBuilder() {
  const osm = { nodes: new Map(), ways: new Map(), relations: new Map(), bounds: null };
  const sharedNodeIds = new Map();

  function addNode(point, tags = NO_TAGS) {
    const id = osm.nodes.size + 1;
    const { lat, lon } = unprojectPoint(point);
    osm.nodes.set(id, { id, lat, lon, tags });
    return id;
  }

  /** Adds a node that every later line through `point` shares. */
  function addSharedNode(point, tags) {
    const key = getPointKey(point);
    if (!sharedNodeIds.has(key)) sharedNodeIds.set(key, addNode(point, tags));
    return sharedNodeIds.get(key);
  }

  function addWay(refs, tags) {
    const id = osm.ways.size + 1;
    osm.ways.set(id, { id, refs, tags });
    return id;
  }

  function addLine(line, tags) {
    const refs = line.map((point) => addSharedNode(point));
    return addWay(refs, tags);
  }

  function addArea(ring, tags) {
    return addWay(closeRing(ring.map((point) => addNode(point))), tags);
  }

  function addRelation(members, tags) {
    const id = osm.relations.size + 1;
    osm.relations.set(id, { id, members, tags });
    return id;
  }

  return { osm, addNode, addSharedNode, addLine, addArea, addRelation };
}
