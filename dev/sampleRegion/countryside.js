import { contours } from 'd3-contour';
import { createNoise2D } from 'simplex-noise';
import { RURAL_LANDMARKS } from './data/landmarks.js';
import { smoothRing } from './geometry/curves.js';
import { getExtent, projectPoint } from './geometry/plane.js';
import { getArea, intersectShapes, subtractShape } from './geometry/polygons.js';
import { getNameTags } from './osmBuilder.js';

const CELL_METRES = 130;
const NOISE_OCTAVES = [
  { wavelengthMetres: 3800, amplitude: 1 },
  { wavelengthMetres: 1100, amplitude: 0.55 },
  { wavelengthMetres: 350, amplitude: 0.25 },
];
const SCRUB_THRESHOLD = 0.45;
const MIN_SCRUB_SQUARE_METRES = 60_000;

/** The outlines of the areas of `extent` in which fractal noise exceeds SCRUB_THRESHOLD. */
function createNoisePatches([minX, minY, maxX, maxY], random) {
  const getNoise = createNoise2D(random);
  const columnCount = Math.ceil((maxX - minX) / CELL_METRES);
  const rowCount = Math.ceil((maxY - minY) / CELL_METRES);
  const getCellPoint = ([column, row]) => ({ x: minX + column * CELL_METRES, y: minY + row * CELL_METRES });
  const values = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const { x, y } = getCellPoint([index % columnCount, Math.floor(index / columnCount)]);
    return NOISE_OCTAVES.reduce(
      (sum, { wavelengthMetres, amplitude }) => sum + amplitude * getNoise(x / wavelengthMetres, y / wavelengthMetres),
      0,
    );
  });
  const { coordinates } = contours().size([columnCount, rowCount]).contour(values, SCRUB_THRESHOLD);
  return coordinates.map(([outline]) => smoothRing(outline.slice(1).map(getCellPoint)));
}

/** Adds scrub to the parts of the shape `inhabitedArea` outside `builtUpRings`, and the rural landmarks. */
export function addCountryside(builder, { inhabitedArea, builtUpRings }, random) {
  const patches = intersectShapes(createNoisePatches(getExtent(inhabitedArea.flat()), random), inhabitedArea);
  for (const ring of subtractShape(patches, builtUpRings)) {
    if (getArea(ring) > MIN_SCRUB_SQUARE_METRES) builder.addArea(ring, { natural: 'scrub' });
  }
  for (const { name, lat, lon } of RURAL_LANDMARKS) {
    builder.addNode(projectPoint(lat, lon), { tourism: 'attraction', ...getNameTags(name) });
  }
}
