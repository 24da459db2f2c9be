import { readFileSync } from 'node:fs';
import { Delaunay } from 'd3-delaunay';
import { findNearest, getDistance, projectPoint } from './geometry/plane.js';

// A town's radius is this many metres times the square root of its population.
const RADIUS_FACTOR = 7.5;
const MIN_RADIUS_METRES = 300;
const MIN_TOWN_POPULATION = 5000;
const CITY_TAGS = { Valletta: { place: 'city', capital: 'yes' }, Victoria: { place: 'city' } };

export const TOWNS = JSON.parse(readFileSync(new URL('data/towns.json', import.meta.url), 'utf8')).map((town) => ({
  ...town,
  point: projectPoint(town.lat, town.lon),
  radiusMetres: Math.max(MIN_RADIUS_METRES, RADIUS_FACTOR * Math.sqrt(town.population)),
}));

// The towns around the harbours have grown together.
const BUILT_UP_AREAS = [
  ...TOWNS.map(({ point, radiusMetres }) => ({ point, radiusMetres })),
  { point: projectPoint(35.8975, 14.5), radiusMetres: 2450 },
  { point: projectPoint(35.917, 14.491), radiusMetres: 1250 },
];

// Land that belongs to a town although another town's centre is nearer, in most cases across water.
const OUTLYING_AREAS = [
  { townName: 'Valletta', point: projectPoint(35.8968, 14.5098) },
  { townName: 'Valletta', point: projectPoint(35.8962, 14.5135) },
  { townName: 'Valletta', point: projectPoint(35.8995, 14.5185) },
  { townName: 'Floriana', point: projectPoint(35.8908, 14.5078) },
  { townName: 'Sliema', point: projectPoint(35.9075, 14.512) },
  { townName: 'Sliema', point: projectPoint(35.9085, 14.505) },
  { townName: 'Gżira', point: projectPoint(35.9035, 14.5035) },
  { townName: 'Kalkara', point: projectPoint(35.896, 14.527) },
  { townName: 'Paola', point: projectPoint(35.8825, 14.51) },
  { townName: 'Luqa', point: projectPoint(35.8485, 14.4935) },
  { townName: 'Mellieħa', point: projectPoint(35.985, 14.345) },
  { townName: 'Għajnsielem', point: projectPoint(36.011, 14.337) },
];

// A council is made of the Voronoi cells of its town's seeds.
const COUNCIL_SEEDS = [
  ...TOWNS.map((town) => ({ town, point: town.point })),
  ...OUTLYING_AREAS.map(({ townName, point }) => ({ town: TOWNS.find(({ name }) => name === townName), point })),
];
const COUNCILS_EXTENT = [-32_000, -15_000, 10_000, 23_000];

/** The distance from `point` to the nearest built-up area, negative inside one. */
export function getMetresOutsideTown(point) {
  return Math.min(...BUILT_UP_AREAS.map((area) => getDistance(area.point, point) - area.radiusMetres));
}

export const isInTown = (point) => getMetresOutsideTown(point) < 0;

export const findNearestTown = (point) => findNearest(COUNCIL_SEEDS, point).town;

export function addCouncils(builder) {
  const voronoi = Delaunay.from(COUNCIL_SEEDS.map(({ point }) => [point.x, point.y])).voronoi(COUNCILS_EXTENT);
  const addCell = (seed) => {
    const ring = voronoi.cellPolygon(COUNCIL_SEEDS.indexOf(seed)).map(([x, y]) => ({ x, y }));
    return { type: 'way', ref: builder.addArea(ring.slice(1), {}), role: 'outer' };
  };
  for (const town of TOWNS) {
    const members = COUNCIL_SEEDS.filter((seed) => seed.town === town).map(addCell);
    builder.addRelation(members, { type: 'boundary', boundary: 'administrative', admin_level: '8', name: town.name });
  }
}

export function addTowns(builder) {
  for (const { name, mt = name, en = name, population, point } of TOWNS) {
    const place = population >= MIN_TOWN_POPULATION ? 'town' : 'village';
    builder.addNode(point, {
      place,
      name,
      'name:mt': mt,
      'name:en': en,
      population: String(population),
      ...CITY_TAGS[name],
    });
  }
}
