// Fills the town blocks with landmarks, parks and buildings.
import { clipPolygon } from 'lineclip';
import { TOWN_LANDMARKS, VALLETTA_LANDMARKS } from './data/landmarks.js';
import { HOTELS, SAINTS } from './data/names.js';
import { createFrame, findNearest, getExtent, movePoint, projectPoint } from './geometry/plane.js';
import { getArea, insetRing } from './geometry/polygons.js';
import { getNameTags } from './osmBuilder.js';
import { TOWNS } from './towns.js';
import { getVallettaBlockCentre, isInVallettaGreenBelt, isOnVallettaGrid } from './valletta.js';
import { POINTS_BY_NAME } from './waypoints.js';

const SETBACK_METRES = 7;
const LOT_FRONTAGE_METRES = 44;
const LOT_GAP_METRES = 1;
const MIN_BUILDING_SQUARE_METRES = 90;
const PARK_PROBABILITY = 0.045;
const VACANT_LOT_PROBABILITY = 0.12;
const MIN_SCHOOL_POPULATION = 3000;

/** Landmarks that fill a town block, each `{ name, point, tags, stopName }`. */
export const BLOCK_LANDMARKS = [
  ...VALLETTA_LANDMARKS.map((landmark) => ({ ...landmark, point: getVallettaBlockCentre(...landmark.block) })),
  ...TOWN_LANDMARKS.map((landmark) => ({ ...landmark, point: projectPoint(landmark.lat, landmark.lon) })),
];

const scatterPoint = (point, random) => movePoint(point, random() * 2 * Math.PI, 120 + random() * 300);

/** A parish church at the centre of every town, and a school in the larger ones. */
function createTownAmenities(random) {
  return TOWNS.flatMap((town, index) => {
    const church = {
      name: `Knisja ta' ${SAINTS[index % SAINTS.length]}'s Church`,
      point: town.point,
      tags: { building: 'church', amenity: 'place_of_worship' },
    };
    const school = {
      name: `Skola Primarja, ${town.name}|${town.en ?? town.name} Primary School`,
      point: scatterPoint(town.point, random),
      tags: { building: 'school', amenity: 'school' },
    };
    return town.population >= MIN_SCHOOL_POPULATION ? [church, school] : [church];
  });
}

function createHotels(random) {
  const tags = { building: 'hotel', tourism: 'hotel' };
  return Object.entries(HOTELS).flatMap(([townName, names]) =>
    names.map((name) => ({ name, tags, point: scatterPoint(POINTS_BY_NAME.get(townName), random) })),
  );
}

/** Two back-to-back rows of lots over `extent`. A lot's depth varies, which leaves yards between the rows. */
function createLots([minX, minY, maxX, maxY], random) {
  return [minY, maxY].flatMap((frontY) => {
    const lotCount = Math.ceil((maxX - minX) / LOT_FRONTAGE_METRES);
    const getEdgeX = (_, index) => minX + ((index + 0.7 + random() * 0.6) * (maxX - minX)) / lotCount;
    const edgeXs = [minX, ...Array.from({ length: lotCount - 1 }, getEdgeX), maxX + LOT_GAP_METRES];
    return edgeXs.slice(1).map((endX, index) => {
      const backY = frontY + ((minY + maxY) / 2 - frontY) * Math.min(1, 0.6 + random() * 0.9);
      return [edgeXs[index], Math.min(frontY, backY), endX - LOT_GAP_METRES, Math.max(frontY, backY)];
    });
  });
}

function createBuildings(block, random) {
  const frame = createFrame(block.point, block.angle);
  const localRing = block.ring.map(frame.getLocalPoint);
  const positions = localRing.map(({ x, y }) => [x, y]);
  return createLots(getExtent(localRing), random)
    .filter(() => isOnVallettaGrid(block.point) || random() > VACANT_LOT_PROBABILITY)
    .map((lot) => clipPolygon(positions, lot).map(([x, y]) => frame.getPoint(x, y)))
    .filter((ring) => getArea(ring) > MIN_BUILDING_SQUARE_METRES);
}

function isPark({ point }, random) {
  return isOnVallettaGrid(point) ? isInVallettaGreenBelt(point) : random() < PARK_PROBABILITY;
}

export function addTownBlocks(builder, { urbanDistricts, blocks }, random) {
  for (const district of urbanDistricts) builder.addArea(district, { landuse: 'residential' });
  const vacantBlocks = blocks.flatMap((block) =>
    insetRing(block.ring, SETBACK_METRES).map((ring) => ({ ring, point: block.point, angle: block.angle })),
  );
  for (const { name, point, tags } of [...BLOCK_LANDMARKS, ...createTownAmenities(random), ...createHotels(random)]) {
    const [block] = vacantBlocks.splice(vacantBlocks.indexOf(findNearest(vacantBlocks, point)), 1);
    builder.addArea(block.ring, { ...tags, ...getNameTags(name) });
  }
  for (const block of vacantBlocks) {
    if (isPark(block, random)) builder.addArea(block.ring, { leisure: 'park' });
    else for (const ring of createBuildings(block, random)) builder.addArea(ring, { building: 'yes' });
  }
}
