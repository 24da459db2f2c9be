import { projectPoint } from '../camera/mercator';
import { createCollection, createPointFeature } from '../marks/features';
import { getRouteTextColour } from '../../../utils/routeColours';

const MAX_NUMBER_LENGTH = 4;
/** A disc whose centre is nearer than this, in points, covers more than the rim of another. */
const COVER_DISTANCE = 31;

/** The text for a disc: the route's number, or the initials of a name that does not fit. */
function getMarkerNumber({ shortName, longName }) {
  const name = shortName || longName || '';
  if (name.length <= MAX_NUMBER_LENGTH) return name;
  const words = name.split(/[\s\-–/]+/).filter(Boolean);
  const letters = words.length > 1 ? words.map(([initial]) => initial) : [...name];
  return letters.slice(0, 3).join('').toUpperCase();
}

/** The properties of a vehicle's marker that stay the same from frame to frame. */
export function describeVehicleMarker({ id, route }, isSelected) {
  const number = getMarkerNumber(route);
  const textSize = (number.length > 2 ? 12 : 14) + (isSelected ? 2 : 0);
  return { id, number, textSize, colour: route.colour, textColour: getRouteTextColour(route), isSelected };
}

/** For each of `positions`, bottom first, whether a disc above it would cover it. A covered vehicle has no disc. */
function listCoverFlags(positions) {
  const discPositions = [];
  const flags = [];
  for (let index = positions.length - 1; index >= 0; index--) {
    const { x, y } = positions[index];
    flags[index] = discPositions.some((disc) => (disc.x - x) ** 2 + (disc.y - y) ** 2 < COVER_DISTANCE ** 2);
    if (!flags[index]) discPositions.push(positions[index]);
  }
  return flags;
}

/** `markers` is `[{ pose, properties }]`, bottom first. A vehicle flagged `isCovered` is drawn as a small dot. */
export function buildVehicleCollection(markers, zoom) {
  const coverFlags = listCoverFlags(markers.map(({ pose }) => projectPoint(pose, zoom)));
  const features = markers.map(({ pose, properties }, index) =>
    createPointFeature(pose, {
      ...properties,
      isCovered: coverFlags[index],
      ...(pose.bearing !== null && { bearing: pose.bearing }),
    }),
  );
  return createCollection(features);
}
