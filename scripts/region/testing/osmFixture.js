import { getMetresPerLonDegree, METRES_PER_DEGREE } from '@waslet/core/geo/distance.js';

const VALLETTA = { lat: 35.8989, lon: 14.5146 };

/** The point that is `[eastMetres, northMetres]` from the centre of Valletta. */
export function getFixturePoint([eastMetres, northMetres]) {
  return {
    lat: VALLETTA.lat + northMetres / METRES_PER_DEGREE,
    lon: VALLETTA.lon + eastMetres / getMetresPerLonDegree(VALLETTA.lat),
  };
}

/** The closed, anticlockwise outline of a square. */
export function createSquare([x, y], halfSide) {
  const signs = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return signs.map(([xSign, ySign]) => [x + xSign * halfSide, y + ySign * halfSide]);
}

/** Builds `osm` from `[eastMetres, northMetres]` coordinates. Equal coordinates are the same node. */
export function createOsmFixture() {
  const osm = { nodes: new Map(), ways: new Map(), relations: new Map(), bounds: null };
  const nodeIds = new Map();

  function addElement(elements, fields) {
    const id = elements.size + 1;
    elements.set(id, { id, ...fields });
    return id;
  }

  function addNode(coordinates, tags = {}) {
    const key = String(coordinates);
    if (!nodeIds.has(key)) nodeIds.set(key, addElement(osm.nodes, { ...getFixturePoint(coordinates), tags }));
    return nodeIds.get(key);
  }

  function addWay(line, tags = {}) {
    return addElement(osm.ways, { refs: line.map((coordinates) => addNode(coordinates)), tags });
  }

  /** `linesByRole` is `{ outer: [line, ...], inner: [line, ...] }`. */
  function addRelation(linesByRole, tags) {
    const members = Object.entries(linesByRole).flatMap(([role, lines]) =>
      lines.map((line) => ({ type: 'way', ref: addWay(line), role })),
    );
    return addElement(osm.relations, { members, tags });
  }

  return { osm, addNode, addWay, addRelation };
}

/** Parses a line written as "x,y x,y ...". */
export const parseLine = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));
