import { createFrame, createRectangle, getAngle, projectPoint } from './geometry/plane.js';
import { bufferLines, mergeRings, offsetShape } from './geometry/polygons.js';
import { getNameTags } from './osmBuilder.js';

const MAIN_RUNWAY = [projectPoint(35.856, 14.477), projectPoint(35.8345, 14.506)];
const CROSS_RUNWAY = [projectPoint(35.8525, 14.47), projectPoint(35.865, 14.483)];
const RUNWAY_CLEARANCE_METRES = 100;
const FENCE_MARGIN_METRES = 80;

// Coordinates in this frame are metres along the main runway, then to its north-east.
const FRAME = createFrame(MAIN_RUNWAY[0], getAngle(...MAIN_RUNWAY));
const TERMINAL_GROUNDS = createRectangle(FRAME, [1450, 0, 2100, 345]);
const APRON = createRectangle(FRAME, [1450, 110, 2100, 330]);
const TERMINAL = createRectangle(FRAME, [1640, 330, 1910, 400]);
const TAXIWAYS = [
  [
    [-100, 0],
    [0, 0],
    [120, 120],
    [3400, 120],
    [3520, 0],
  ],
  [
    [900, 0],
    [1100, 120],
  ],
  [
    [1775, 0],
    [1775, 120],
  ],
  [
    [2650, 0],
    [2450, 120],
  ],
].map((coordinates) => coordinates.map(([x, y]) => FRAME.getPoint(x, y)));

/** The kerb in front of the terminal, on the perimeter road. */
export const AIRPORT_ENTRANCE = FRAME.getPoint(1775, 345 + FENCE_MARGIN_METRES);

/** The ring of the airport's fence. */
export function createAirfield() {
  const runwayStrips = bufferLines([MAIN_RUNWAY, CROSS_RUNWAY], RUNWAY_CLEARANCE_METRES);
  const grounds = mergeRings([...runwayStrips, TERMINAL_GROUNDS]);
  // Growing too far and shrinking back rounds the concave corners as well.
  return offsetShape(offsetShape(grounds, 3 * FENCE_MARGIN_METRES), -2 * FENCE_MARGIN_METRES)[0];
}

export function addAirport(builder, airfield) {
  const nameTags = getNameTags("Ajruport Internazzjonali ta' Malta|Malta International Airport");
  builder.addArea(airfield, { aeroway: 'aerodrome', iata: 'MLA', ...nameTags });
  builder.addArea(APRON, { aeroway: 'apron' });
  builder.addArea(TERMINAL, { aeroway: 'terminal', building: 'yes' });
  for (const runway of [MAIN_RUNWAY, CROSS_RUNWAY]) builder.addLine(runway, { aeroway: 'runway' });
  for (const taxiway of TAXIWAYS) builder.addLine(taxiway, { aeroway: 'taxiway' });
}
