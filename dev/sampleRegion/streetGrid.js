// Fills a town district with a grid of streets, aligned with the roads around it.
import { findChords, splitRing } from './geometry/chords.js';
import { closeRing, createFrame, getAngle, getDistance, getExtent, getExtentCentre } from './geometry/plane.js';
import { getArea } from './geometry/polygons.js';
import { getVallettaGrid, isOnVallettaGrid } from './valletta.js';

const MIN_BLOCK_SQUARE_METRES = 1100;
const MIN_BLOCK_DEPTH_METRES = 24;
const MIN_JUNCTION_SINE = 0.4;

/** The length-weighted mean direction of the ring's edges, modulo a right angle. */
function getDominantAngle(ring) {
  let sineSum = 0;
  let cosineSum = 0;
  closeRing(ring)
    .slice(1)
    .forEach((to, index) => {
      sineSum += getDistance(ring[index], to) * Math.sin(4 * getAngle(ring[index], to));
      cosineSum += getDistance(ring[index], to) * Math.cos(4 * getAngle(ring[index], to));
    });
  return Math.atan2(sineSum, cosineSum) / 4;
}

function chooseGrid(district, random) {
  if (district.every(isOnVallettaGrid)) return getVallettaGrid(getExtentCentre(district));
  return {
    origin: getExtentCentre(district),
    angle: getDominantAngle(district) + (random() < 0.5 ? 0 : Math.PI / 2),
    blockLengthMetres: 105 + random() * 70,
    blockWidthMetres: 58 + random() * 20,
  };
}

/** The parallel grid lines that cross `district`, each `{ frame, name }` with the line as the frame's x axis. */
function listGridLines(district, { origin, angle, spacingMetres, names }) {
  const axis = createFrame(origin, angle);
  const [, minY, , maxY] = getExtent(district.map(axis.getLocalPoint));
  const gridLines = [];
  for (let index = Math.ceil(minY / spacingMetres); index * spacingMetres < maxY; index++) {
    gridLines.push({ frame: createFrame(axis.getPoint(0, index * spacingMetres), angle), name: names?.[index] });
  }
  return gridLines;
}

function isUsableChord(ring, chord) {
  const minArea = Math.max(MIN_BLOCK_SQUARE_METRES, chord.lengthMetres * MIN_BLOCK_DEPTH_METRES);
  const hasSquareEnds = Math.min(chord.start.sine, chord.end.sine) > MIN_JUNCTION_SINE;
  return hasSquareEnds && splitRing(ring, chord).every((half) => getArea(half) > minArea);
}

/**
 * Returns `{ streets, blocks }`. A street is `{ line, name }`, and a block `{ ring, point, angle }` with its centre
 * and the direction of its long side. `getStreetName()` names the grid lines that have no fixed name.
 */
export function layStreetGrid(district, getStreetName, random) {
  const { origin, angle, ...grid } = chooseGrid(district, random);
  const gridLines = [
    { origin, angle: angle - Math.PI / 2, spacingMetres: grid.blockLengthMetres, names: grid.crossStreetNames },
    { origin, angle, spacingMetres: grid.blockWidthMetres, names: grid.longStreetNames },
  ].flatMap((direction) => listGridLines(district, direction));

  const streets = [];
  let rings = [district];
  for (const gridLine of gridLines) {
    rings = rings.flatMap((ring) => {
      const chord = findChords(ring, gridLine.frame).find((candidate) => isUsableChord(ring, candidate));
      if (!chord) return [ring];
      gridLine.name ??= getStreetName();
      streets.push({ line: [chord.start.point, chord.end.point], name: gridLine.name });
      return splitRing(ring, chord);
    });
  }
  return { streets, blocks: rings.map((ring) => ({ ring, point: getExtentCentre(ring), angle })) };
}
