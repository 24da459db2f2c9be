import { getBounds, isInsideBounds } from '../geo/bounds.js';
import { getDistanceMetres } from '../geo/distance.js';
import { isInsideRings } from './rings.js';

const MAX_TOWN_DISTANCE_METRES = 15_000;

/** Indexes council `boundaries`, each `{ name, rings }`, and the towns of `placeList` for `findLocality`. */
export function createLocalityIndex(boundaries, placeList) {
  return {
    boundaries: boundaries.map(({ name, rings }) => ({ name, rings, bounds: getBounds(rings.flat()) })),
    towns: placeList.filter((place) => place.kind === 'town'),
  };
}

function findNearestTown(towns, point) {
  let nearestTown = null;
  let nearestMetres = MAX_TOWN_DISTANCE_METRES;
  for (const town of towns) {
    const distanceMetres = getDistanceMetres(point, town);
    if (distanceMetres < nearestMetres) {
      nearestTown = town;
      nearestMetres = distanceMetres;
    }
  }
  return nearestTown;
}

/** The name of the council that contains `point`, else of the nearest town within 15 km, else null. */
export function findLocality({ boundaries, towns }, point) {
  const council = boundaries.find(({ bounds, rings }) => isInsideBounds(bounds, point) && isInsideRings(rings, point));
  return (council ?? findNearestTown(towns, point))?.name ?? null;
}
