import { readFileSync } from 'node:fs';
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
  ...TOWNS,
  { point: projectPoint(35.8975, 14.5), radiusMetres: 2450 },
  { point: projectPoint(35.917, 14.491), radiusMetres: 1250 },
];

/** The distance from `point` to the nearest built-up area, negative inside one. */
export function getMetresOutsideTown(point) {
  return Math.min(...BUILT_UP_AREAS.map((area) => getDistance(area.point, point) - area.radiusMetres));
}

export const isInTown = (point) => getMetresOutsideTown(point) < 0;

export const findNearestTown = (point) => findNearest(TOWNS, point);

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
