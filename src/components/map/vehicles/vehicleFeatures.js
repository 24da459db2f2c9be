import { projectPoint } from '../camera/mercator';
import { createCollection, createPointFeature } from '../marks/features';
import { getRouteTextColour } from '../../../utils/routeColours';

const MAX_NUMBER_LENGTH = 4;
/** A disc whose centre is nearer than this, in points, covers part of another disc's number. */
const COVER_DISTANCE = 26;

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

/**
 * `markers` is `[{ pose, properties }]`, bottom first. MapLibre draws all numbers above all discs, so the number of a
 * vehicle beneath another is flagged `isCovered` and not drawn.
 */
export function buildVehicleCollection(markers, zoom) {
  const positions = markers.map(({ pose }) => projectPoint(pose, zoom));
  const features = markers.map(({ pose, properties }, index) => {
    const { x, y } = positions[index];
    let isCovered = false;
    for (let aboveIndex = index + 1; aboveIndex < positions.length && !isCovered; aboveIndex++) {
      const deltaX = positions[aboveIndex].x - x;
      const deltaY = positions[aboveIndex].y - y;
      isCovered = deltaX * deltaX + deltaY * deltaY < COVER_DISTANCE * COVER_DISTANCE;
    }
    return createPointFeature(pose, {
      ...properties,
      isCovered,
      ...(pose.bearing !== null && { bearing: pose.bearing }),
    });
  });
  return createCollection(features);
}
