import { BREAKWATERS, CRUISE_TERMINAL, MANOEL_ISLAND } from './data/landmarks.js';
import { FERRIES } from './data/routes.js';
import { addOvershoot, createCurve } from './geometry/curves.js';
import { createFrame, createRectangle, getAngle, movePoint, projectPoint } from './geometry/plane.js';
import { findNearestVertex } from './land.js';
import { getNameTags } from './osmBuilder.js';

const PIER_REACH_METRES = 28;

const projectPositions = (positions) => positions.map(([lat, lon]) => projectPoint(lat, lon));

/** A street from the seafront across the shore nearest to `{ lat, lon }`, ending over the water. */
function createPier(land, { lat, lon }) {
  const shorePoint = findNearestVertex(land.islands, projectPoint(lat, lon));
  const seafrontPoint = findNearestVertex(land.inhabitedArea, shorePoint);
  const tip = movePoint(shorePoint, getAngle(seafrontPoint, shorePoint), PIER_REACH_METRES);
  return { line: addOvershoot([seafrontPoint, tip]), tags: { highway: 'footway', man_made: 'pier' } };
}

/** A Map from each ferry terminal, and the cruise terminal, to its pier. */
export function createPiers(land) {
  const terminals = [...FERRIES.flatMap(({ from, to }) => [from, to]), CRUISE_TERMINAL];
  return new Map(terminals.map((terminal) => [terminal, createPier(land, terminal)]));
}

/** The lane that crosses a bridge from Gżira to Fort Manoel, and the footpath around the island. */
export function createManoelIslandLanes(land) {
  const lanePoints = projectPositions(MANOEL_ISLAND.lane);
  const lane = createCurve([findNearestVertex(land.inhabitedArea, lanePoints[0]), ...lanePoints]);
  const path = createCurve([lanePoints[1], ...projectPositions(MANOEL_ISLAND.path), lanePoints[2]]);
  return [
    { line: addOvershoot(lane), tags: { highway: 'unclassified', ...getNameTags(MANOEL_ISLAND.laneName) } },
    { line: path, tags: { highway: 'footway' } },
  ];
}

function addCruiseTerminal(builder, pier) {
  // Coordinates in this frame are metres seawards of the seafront, then along the shore.
  const frame = createFrame(pier.line[0], getAngle(...pier.line));
  builder.addArea(createRectangle(frame, [10, -130, 64, 130]), { man_made: 'pier', area: 'yes' });
  builder.addArea(createRectangle(frame, [16, -60, 42, 60]), { building: 'yes', ...getNameTags(CRUISE_TERMINAL.name) });
}

/** Must run before the streets are added, so that each pier ends on its tagged terminal node. */
export function addHarbours(builder, piersByTerminal) {
  const getPierTip = (terminal) => piersByTerminal.get(terminal).line.at(-1);
  for (const { name, duration, from, via, to } of FERRIES) {
    for (const terminal of [from, to]) {
      builder.addSharedNode(getPierTip(terminal), { amenity: 'ferry_terminal', name: terminal.name });
    }
    const line = createCurve([getPierTip(from), ...projectPositions(via), getPierTip(to)]);
    builder.addLine(line, { route: 'ferry', name, duration, foot: 'yes' });
  }
  addCruiseTerminal(builder, piersByTerminal.get(CRUISE_TERMINAL));
  for (const positions of BREAKWATERS) {
    builder.addLine(createCurve(projectPositions(positions)), { man_made: 'breakwater' });
  }
}
