// Divides the land between the main roads by recursive bisection: each cut is a winding street that ends on two
// earlier ones, so the network is connected by construction.
import { findChords, splitRing } from './geometry/chords.js';
import { addBends, createCurve } from './geometry/curves.js';
import { closeRing, createFrame, getExtentCentre, getPositionAlong } from './geometry/plane.js';
import { createShapeTest, getArea } from './geometry/polygons.js';
import { getMetresOutsideTown } from './towns.js';
import { isOnVallettaGrid } from './valletta.js';

const MAX_RURAL_SQUARE_METRES = 600_000;
const MAX_URBAN_SQUARE_METRES = 170_000;
const CANDIDATE_COUNT = 14;
const MIN_AREA_FRACTION = 0.15;

function needsDividing(ring) {
  const area = getArea(ring);
  if (area < MAX_URBAN_SQUARE_METRES || ring.every(isOnVallettaGrid)) return false;
  return area > MAX_RURAL_SQUARE_METRES || getMetresOutsideTown(getExtentCentre(ring)) < Math.sqrt(area) / 2;
}

/** A chord that leaves a random point of the outline at a right angle. */
function createRandomChord(ring, random) {
  const { point, angle } = getPositionAlong(closeRing(ring), random());
  return findChords(ring, createFrame(point, angle + Math.PI / 2)).find(({ start }) => Math.abs(start.x) < 0.01);
}

/** Of several random chords, the one that best combines a short length, even halves and a square far end. */
function chooseChord(ring, random) {
  const minArea = getArea(ring) * MIN_AREA_FRACTION;
  return Array.from({ length: CANDIDATE_COUNT }, () => createRandomChord(ring, random))
    .filter(Boolean)
    .map((chord) => ({ chord, smallerArea: Math.min(...splitRing(ring, chord).map(getArea)) }))
    .filter(({ smallerArea }) => smallerArea > minArea)
    .map(({ chord, smallerArea }) => ({ chord, cost: chord.lengthMetres / smallerArea / chord.end.sine ** 2 }))
    .sort((first, second) => first.cost - second.cost)[0]?.chord;
}

/** A winding line along `chord`, or the chord itself when the bends would leave the ring. */
function createWindingLine(ring, chord, random) {
  const ends = [chord.start.point, chord.end.point];
  const isRural = getMetresOutsideTown(getExtentCentre(ends)) > 0;
  const amplitudeMetres = Math.min(chord.lengthMetres / 12, isRural ? 55 : 22);
  const line = createCurve(addBends(ends, { spacingMetres: 240, amplitudeMetres }, random));
  return line.slice(1, -1).every(createShapeTest([ring])) ? line : ends;
}

/** Returns `{ districts, lines }`: the rings that `rings` are divided into, and the streets between them. */
export function divideIntoDistricts(rings, random) {
  const pendingRings = [...rings];
  const districts = [];
  const lines = [];
  while (pendingRings.length > 0) {
    const ring = pendingRings.pop();
    const chord = needsDividing(ring) && chooseChord(ring, random);
    if (chord) {
      lines.push(createWindingLine(ring, chord, random));
      pendingRings.push(...splitRing(ring, chord, lines.at(-1)));
    } else {
      districts.push(ring);
    }
  }
  return { districts, lines };
}
