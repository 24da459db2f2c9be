// The capital is laid out by hand, because the app opens on it. Coordinates in its frame are metres from City Gate:
// along the peninsula towards Fort St Elmo, then towards Marsamxett Harbour.
import { addOvershoot } from './geometry/curves.js';
import { createFrame, createRectangle, getDistance, projectPoint } from './geometry/plane.js';
import { getNameTags } from './osmBuilder.js';

const CITY_GATE = projectPoint(35.8962, 14.509);
const AXIS_ANGLE = (39 * Math.PI) / 180;
const FRAME = createFrame(CITY_GATE, AXIS_ANGLE);
const BLOCK_LENGTH_METRES = 84;
const BLOCK_WIDTH_METRES = 58;
const CITY_LENGTH_METRES = 1400;
const HALF_WIDTH_METRES = 660;
// The columns of blocks that the ditch of Valletta and the Floriana Lines take up.
const GREEN_BELT_COLUMNS = [-1, -9];
const BUS_STREET_INDEX = 7;

const BAY_LANES = { A: -50, B: -95, C: -140 };
const BAY_OFFSETS_METRES = [-40, -75, -110, -145];
const LANE_END_METRES = -175;

/** Keyed by grid line index, from the Grand Harbour to Marsamxett. */
const LONG_STREET_NAMES = {
  '-7': 'Triq il-Batterija|Battery Street',
  '-6': 'Triq Santa Barbara|St Barbara Street',
  '-5': 'Triq il-Lvant|East Street',
  '-4': "Triq Sant'Orsla|St Ursula Street",
  '-3': 'Triq San Pawl|St Paul Street',
  '-2': 'Triq il-Merkanti|Merchants Street',
  '-1': 'Triq San Żakkarija|Zachary Street',
  0: 'Triq ir-Repubblika|Republic Street',
  1: 'Triq id-Dejqa|Strait Street',
  2: 'Triq l-Ifran|Old Bakery Street',
  3: 'Triq iz-Zekka|Old Mint Street',
  4: 'Triq il-Punent|West Street',
  5: 'Triq San Patrizju|St Patrick Street',
  6: 'Triq San Karlu|St Charles Street',
};

/** Keyed by grid line index, from City Gate to Fort St Elmo. */
const CROSS_STREET_NAMES = {
  1: 'Triq Nofsinhar|South Street',
  2: 'Triq Melita|Melita Street',
  3: 'Triq San Ġwann|St John Street',
  4: 'Triq Santa Luċija|St Lucy Street',
  5: 'Triq it-Teatru|Old Theatre Street',
  6: 'Triq l-Arċisqof|Archbishop Street',
  7: 'Triq San Kristofru|St Christopher Street',
  8: 'Triq San Duminku|St Dominic Street',
  9: 'Triq San Nikola|St Nicholas Street',
  10: 'Triq l-Isptar|Old Hospital Street',
  11: 'Triq it-Tramuntana|North Street',
  12: 'Triq l-Ixprun|Spur Street',
};

/** The street grid around `point`. Floriana continues Valletta's grid, but not its street names. */
export function getVallettaGrid(point) {
  const isInsideGate = FRAME.getLocalPoint(point).x > 0;
  return {
    origin: CITY_GATE,
    angle: AXIS_ANGLE,
    blockLengthMetres: BLOCK_LENGTH_METRES,
    blockWidthMetres: BLOCK_WIDTH_METRES,
    ...(isInsideGate && { longStreetNames: LONG_STREET_NAMES, crossStreetNames: CROSS_STREET_NAMES }),
  };
}

export const VALLETTA_WAYPOINTS = {
  Bombi: FRAME.getPoint(-1080, 0),
  Kristofru: FRAME.getPoint(BUS_STREET_INDEX * BLOCK_LENGTH_METRES, 0),
  Marsamxett: FRAME.getPoint(250, 400),
  Lascaris: FRAME.getPoint(250, -400),
};

/** The bays of the terminus, `{ name, point, laneStart }`, on the centre lines of their lanes. */
export const TERMINUS_BAYS = Object.entries(BAY_LANES).flatMap(([laneName, x]) =>
  BAY_OFFSETS_METRES.map((y, index) => ({
    name: `${laneName}${index + 1}`,
    point: FRAME.getPoint(x, y),
    laneStart: FRAME.getPoint(x, LANE_END_METRES),
  })),
);

export const TERMINUS_AREA = createRectangle(FRAME, [BAY_LANES.C, LANE_END_METRES, 0, 0]);

/** The centre of the block that is `column` blocks from City Gate and `row` blocks north-west of Republic Street. */
export const getVallettaBlockCentre = (column, row) =>
  FRAME.getPoint((column + 0.5) * BLOCK_LENGTH_METRES, (row + 0.5) * BLOCK_WIDTH_METRES);

/** Whether `point` is on the peninsula that Valletta and Floriana share, where one street grid runs throughout. */
export function isOnVallettaGrid(point) {
  const { x, y } = FRAME.getLocalPoint(point);
  return x > -800 && Math.abs(y) < HALF_WIDTH_METRES && getDistance(point, CITY_GATE) < CITY_LENGTH_METRES;
}

export function isInVallettaGreenBelt(point) {
  return GREEN_BELT_COLUMNS.includes(Math.floor(FRAME.getLocalPoint(point).x / BLOCK_LENGTH_METRES));
}

function createStraightRoad(highway, name, from, to) {
  const line = addOvershoot([FRAME.getPoint(...from), FRAME.getPoint(...to)]);
  return { line, tags: { highway, ...(name && getNameTags(name)) }, allowsBuses: true };
}

const createCrossRoad = (highway, name, x) =>
  createStraightRoad(highway, name, [x, -HALF_WIDTH_METRES], [x, HALF_WIDTH_METRES]);

export function createVallettaRoads() {
  const laneExit = createStraightRoad('service', null, [BAY_LANES.C, LANE_END_METRES], [0, LANE_END_METRES]);
  return [
    createStraightRoad('primary', "Triq Sant'Anna|St Anne Street", [-1080, 0], [0, 0]),
    createCrossRoad('secondary', 'Triq Girolamo Cassar', 0),
    createStraightRoad('tertiary', 'Triq l-Indipendenza|Independence Avenue', [-756, -720], [-756, 480]),
    createCrossRoad('tertiary', CROSS_STREET_NAMES[BUS_STREET_INDEX], BUS_STREET_INDEX * BLOCK_LENGTH_METRES),
    ...Object.values(BAY_LANES).map((x) => createStraightRoad('service', null, [x, LANE_END_METRES], [x, 0])),
    { ...laneExit, allowsBuses: false },
  ];
}
