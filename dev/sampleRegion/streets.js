// A street is `{ line, tags, allowsBuses }`. An edge is the part of a street between two junctions.
import { MAIN_ROADS } from './data/roads.js';
import { divideIntoDistricts } from './districts.js';
import { addBends, addOvershoot, createCurve } from './geometry/curves.js';
import { splitAtJunctions } from './geometry/junctions.js';
import { closeRing, getExtentCentre, getLength, getPositionAlong } from './geometry/plane.js';
import { bufferLines, createShapeTest, subtractShape } from './geometry/polygons.js';
import { createStreetNamer } from './naming.js';
import { getNameTags } from './osmBuilder.js';
import { layStreetGrid } from './streetGrid.js';
import { findNearestTown, getMetresOutsideTown, isInTown } from './towns.js';
import { createVallettaRoads, TERMINUS_AREA } from './valletta.js';
import { parseWaypoints } from './waypoints.js';

const MAIN_ROAD_BENDS = { spacingMetres: 750, amplitudeMetres: 70 };
const ROAD_GAP_METRES = 0.05;
const SEAFRONT_REACH_METRES = 250;
const MIN_TERTIARY_METRES = 800;

const getMidpoint = (line) => getPositionAlong(line, 0.5).point;

function createMainRoads(random) {
  return Object.entries(MAIN_ROADS).flatMap(([highway, roads]) =>
    Object.entries(roads).map(([name, via]) => {
      const waypoints = parseWaypoints(via).map(({ point }) => point);
      const line = createCurve(addBends(waypoints, MAIN_ROAD_BENDS, random));
      return { line, tags: { highway, ...getNameTags(name) }, allowsBuses: true };
    }),
  );
}

/** The seafront is a road in and near the towns, and a footpath elsewhere. */
function classifySeafront(edge) {
  const midpoint = getMidpoint(edge.line);
  if (getMetresOutsideTown(midpoint) > SEAFRONT_REACH_METRES) return { ...edge, tags: { highway: 'path' } };
  const { name, en = name } = findNearestTown(midpoint);
  return { ...edge, tags: { highway: 'tertiary', ...getNameTags(`Triq ix-Xatt|${en} Seafront`) }, allowsBuses: true };
}

function createDistrictStreet(line, getStreetName) {
  const midpoint = getMidpoint(line);
  const urbanClass = getLength(line) > MIN_TERTIARY_METRES ? 'tertiary' : 'residential';
  const highway = isInTown(midpoint) ? urbanClass : 'unclassified';
  return { line: addOvershoot(line), tags: { highway, ...getNameTags(getStreetName(findNearestTown(midpoint))) } };
}

/** The lanes and town streets within `rings`, with the districts and blocks that they enclose. */
function createMinorStreets(rings, random) {
  const getStreetName = createStreetNamer(random);
  const { districts, lines } = divideIntoDistricts(rings, random);
  const urbanDistricts = districts.filter((district) => isInTown(getExtentCentre(district)));
  const grids = urbanDistricts.map((district) => {
    const town = findNearestTown(getExtentCentre(district));
    return layStreetGrid(district, () => getStreetName(town), random);
  });
  const gridStreets = grids
    .flatMap((grid) => grid.streets)
    .map(({ line, name }) => ({ line: addOvershoot(line), tags: { highway: 'residential', ...getNameTags(name) } }));
  const streets = [...lines.map((line) => createDistrictStreet(line, getStreetName)), ...gridStreets];
  return { streets, urbanDistricts, blocks: grids.flatMap((grid) => grid.blocks) };
}

/** Returns `{ edges, urbanDistricts, blocks }`. `offshoreStreets` join it at the seafront. */
export function createStreetNetwork({ land, airfield, offshoreStreets }, random) {
  const streetArea = subtractShape(land.inhabitedArea, [airfield]);
  const isInStreetArea = createShapeTest(streetArea);
  const isInTerminus = createShapeTest([TERMINUS_AREA]);
  const mainRoads = [...createMainRoads(random), ...createVallettaRoads()];
  const mainRoadLines = mainRoads.map(({ line }) => line);
  const ringsBetweenRoads = subtractShape(streetArea, bufferLines(mainRoadLines, ROAD_GAP_METRES)).filter(
    (ring) => !isInTerminus(getExtentCentre(ring)),
  );
  const { streets, ...areas } = createMinorStreets(ringsBetweenRoads, random);

  const perimeterTags = { highway: 'tertiary', ...getNameTags('Triq l-Ajruport|Airport Road') };
  const edges = splitAtJunctions([
    ...mainRoads.map((road) => ({ ...road, isMainRoad: true })),
    ...land.inhabitedArea.map((ring) => ({ line: closeRing(ring), isSeafront: true })),
    { line: closeRing(airfield), tags: perimeterTags, allowsBuses: true },
    ...streets,
    ...offshoreStreets,
  ])
    .filter((edge) => !edge.isMainRoad || isInStreetArea(getMidpoint(edge.line)))
    .map((edge) => (edge.isSeafront ? classifySeafront(edge) : edge));
  return { edges, ...areas };
}
