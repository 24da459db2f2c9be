import { readFileSync } from 'node:fs';
import simplify from 'simplify-js';
import { AREAS, BAYS, BEACHES, FORTS } from './data/landmarks.js';
import { smoothRing } from './geometry/curves.js';
import { createCircle, findNearest, movePoint, projectPoint } from './geometry/plane.js';
import { getArea, intersectShapes, mergeRings, offsetShape, subtractShape } from './geometry/polygons.js';
import { getNameTags } from './osmBuilder.js';

// GSHHG's Malta lies about 150 m north-west of its true position, and follows the steps of a 90 m raster.
const COAST_SHIFT = { lat: -0.0009, lon: 0.0012 };
const RASTER_TOLERANCE_METRES = 32;
const CURVE_TOLERANCE_METRES = 0.6;
const MIN_ISLAND_SQUARE_METRES = 60_000;

const SEAFRONT_SETBACK_METRES = 34;
const SEAFRONT_CORNER_RADIUS_METRES = 45;
const MIN_INHABITED_SQUARE_METRES = 10e6;
const BEACH_RADIUS_METRES = 190;
const BASTION_COUNT = 5;
// The vertices of one bastion: its angle from the tip in radians, and its distance as a fraction of the fort's radius.
const BASTION_PROFILE = [
  [-0.19, 0.64],
  [-0.25, 0.78],
  [0, 1],
  [0.25, 0.78],
  [0.19, 0.64],
];

const simplifyRing = (ring) => simplify(ring, CURVE_TOLERANCE_METRES, true);

function readCoastRings() {
  const { coordinates } = JSON.parse(readFileSync(new URL('data/coast.geojson', import.meta.url), 'utf8'));
  return coordinates.map(([positions]) => {
    const line = positions.map(([lon, lat]) => projectPoint(lat + COAST_SHIFT.lat, lon + COAST_SHIFT.lon));
    const corners = simplify(line, RASTER_TOLERANCE_METRES, true).slice(1);
    return simplifyRing(smoothRing(smoothRing(smoothRing(corners))));
  });
}

/**
 * Returns two shapes: `islands`, and `inhabitedArea`, the part of Malta and Gozo that has streets. The outline of
 * `inhabitedArea` is the seafront, which passes inland of the forts.
 */
export function createLand() {
  const islands = mergeRings(readCoastRings()).filter((ring) => getArea(ring) > MIN_ISLAND_SQUARE_METRES);
  const fortGrounds = FORTS.map(({ lat, lon, radiusMetres }) =>
    createCircle(projectPoint(lat, lon), radiusMetres * 0.85),
  );
  const core = offsetShape(
    subtractShape(islands, fortGrounds),
    -SEAFRONT_SETBACK_METRES - SEAFRONT_CORNER_RADIUS_METRES,
  );
  const inhabitedArea = offsetShape(core.map(simplifyRing), SEAFRONT_CORNER_RADIUS_METRES)
    .filter((ring) => getArea(ring) > MIN_INHABITED_SQUARE_METRES)
    .map(simplifyRing);
  return { islands, inhabitedArea };
}

/** The vertex of `shape` that is nearest to `target`. */
export function findNearestVertex(shape, target) {
  const vertices = shape.flat().map((point) => ({ point }));
  return findNearest(vertices, target).point;
}

function addBeaches(builder, { islands, inhabitedArea }) {
  for (const { name, lat, lon } of BEACHES) {
    const circle = createCircle(findNearestVertex(islands, projectPoint(lat, lon)), BEACH_RADIUS_METRES);
    const shoreRings = subtractShape(intersectShapes(islands, [circle]), inhabitedArea);
    const [ring] = shoreRings.sort((first, second) => getArea(second) - getArea(first));
    builder.addArea(ring, { natural: 'beach', ...getNameTags(name) });
  }
}

function createFortOutline(centre, radiusMetres) {
  const tipAngles = Array.from({ length: BASTION_COUNT }, (_, index) => (2 * Math.PI * index) / BASTION_COUNT);
  return tipAngles.flatMap((tipAngle) =>
    BASTION_PROFILE.map(([angle, fraction]) => movePoint(centre, tipAngle + angle, fraction * radiusMetres)),
  );
}

function addForts(builder) {
  for (const { name, lat, lon, radiusMetres } of FORTS) {
    const outline = createFortOutline(projectPoint(lat, lon), radiusMetres);
    builder.addArea(outline, { building: 'yes', historic: 'fort', ...getNameTags(name) });
  }
}

export function addLand(builder, land) {
  for (const ring of land.islands) builder.addArea(ring, { natural: 'coastline' });
  const islets = land.islands.filter((ring) => getArea(ring) < MIN_INHABITED_SQUARE_METRES);
  for (const ring of offsetShape(islets, -SEAFRONT_SETBACK_METRES)) builder.addArea(ring, { natural: 'scrub' });
  for (const { name, lat, lon } of BAYS)
    builder.addNode(projectPoint(lat, lon), { natural: 'bay', ...getNameTags(name) });
  for (const { name, place, lat, lon } of AREAS) {
    builder.addNode(projectPoint(lat, lon), { place, ...getNameTags(name) });
  }
  addBeaches(builder, land);
  addForts(builder);
}
