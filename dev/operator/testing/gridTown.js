// OSM data for tests: a square grid of streets 200 m apart. A position is `[column, row]` in blocks.
import { getMetresPerLonDegree, METRES_PER_DEGREE } from '@waslet/core/geo/distance.js';

export const BLOCK_METRES = 200;
const GRID_SIZE = 17;
const ORIGIN = { lat: 35.9, lon: 14.4 };
const KERB_OFFSET_BLOCKS = 0.03;

export function getGridPoint([column, row]) {
  return {
    lat: ORIGIN.lat + (row * BLOCK_METRES) / METRES_PER_DEGREE,
    lon: ORIGIN.lon + (column * BLOCK_METRES) / getMetresPerLonDegree(ORIGIN.lat),
  };
}

const getJunctionId = ([column, row]) => 1 + row * GRID_SIZE + column;

function addElement(elements, properties) {
  const id = elements.size + 1;
  elements.set(id, { id, ...properties });
  return id;
}

export function addNode(osm, position, tags = {}) {
  return addElement(osm.nodes, { ...getGridPoint(position), tags });
}

export function addStop(osm, [column, row], name, tags = {}) {
  return addNode(osm, [column + KERB_OFFSET_BLOCKS, row + KERB_OFFSET_BLOCKS], { highway: 'bus_stop', name, ...tags });
}

export function addFerry(osm, positions, tags) {
  const refs = positions.map((position) => addNode(osm, position));
  addElement(osm.ways, { refs, tags: { route: 'ferry', ...tags } });
}

/** The ids of the one-block ways along the straight runs between `corners`, in order. */
export function listWayIds(osm, corners) {
  const wayIds = [];
  let position = corners[0];
  for (const corner of corners.slice(1)) {
    while (getJunctionId(position) !== getJunctionId(corner)) {
      const nextPosition = position.map((value, axis) => value + Math.sign(corner[axis] - value));
      const junctionIds = [position, nextPosition].map(getJunctionId);
      wayIds.push([...osm.ways.values()].find(({ refs }) => junctionIds.every((id) => refs.includes(id))).id);
      position = nextPosition;
    }
  }
  return wayIds;
}

export function addBusRoute(osm, tags, stopIds, wayIds) {
  const members = [
    ...stopIds.map((ref) => ({ type: 'node', ref, role: 'platform' })),
    ...wayIds.map((ref) => ({ type: 'way', ref, role: '' })),
  ];
  addElement(osm.relations, { members, tags: { type: 'route', route: 'bus', ...tags } });
}

/** The streets, with no stops or routes. */
export function createGrid() {
  const osm = { nodes: new Map(), ways: new Map(), relations: new Map() };
  const addStreet = (...positions) =>
    addElement(osm.ways, { refs: positions.map(getJunctionId), tags: { highway: 'residential' } });
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      addNode(osm, [column, row]);
      if (column > 0) addStreet([column - 1, row], [column, row]);
      if (row > 0) addStreet([column, row - 1], [column, row]);
    }
  }
  return osm;
}

/** The grid with six two-way routes that fan out from a station at [0, 0], and one ferry. */
export function createGridTown() {
  const osm = createGrid();
  addNode(osm, [0, 0], { place: 'city', name: 'Centre' });
  for (let number = 1; number <= 6; number++) {
    const row = number * 2;
    const village = `Village ${number}`;
    addNode(osm, [16, row], { place: 'village', name: village });
    const stopIds = [
      addStop(osm, [0, 0], `Centre A${number}`),
      ...[2, 5, 8, 11, 14, 16].map((column) => addStop(osm, [column, row], `Street ${column}/${row}`)),
    ];
    const wayIds = listWayIds(osm, [
      [0, 0],
      [0, row],
      [16, row],
    ]);
    const ref = String(number);
    addBusRoute(osm, { ref, from: 'Centre', to: village }, stopIds, wayIds);
    addBusRoute(osm, { ref, from: village, to: 'Centre' }, stopIds.toReversed(), wayIds.toReversed());
  }
  addFerry(
    osm,
    [
      [0, -1],
      [17, -1],
      [17, 2],
    ],
    { name: 'Harbour ferry' },
  );
  return osm;
}
