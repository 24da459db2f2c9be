// Geometry of OpenStreetMap elements. A ring is a closed array of points; a polygon is an outer ring, then its holes.
import { getPointAlongLine, measureLine } from '@waslet/core/geo/line.js';
import { isInsideRings } from '@waslet/core/places/rings.js';
import polylabel from 'polylabel';
import { isClosed, joinWays } from './joinWays.js';

const AREA_RELATION_TYPES = new Set(['multipolygon', 'boundary']);
const CENTRE_PRECISION_DEGREES = 0.00005;

export const convertToPosition = ({ lat, lon }) => [lon, lat];

export const getNodes = (osm, refs) => refs.map((ref) => osm.nodes.get(ref));

/** Splits `refs` at the nodes that the extract lacks, into runs of at least two nodes. */
export function getCompleteRuns(osm, refs) {
  const runs = [[]];
  for (const ref of refs) {
    if (osm.nodes.has(ref)) runs.at(-1).push(ref);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}

function assembleRings(osm, members) {
  const runs = members.flatMap(({ ref }) => getCompleteRuns(osm, osm.ways.get(ref)?.refs ?? []));
  return joinWays(runs)
    .filter(isClosed)
    .map((refs) => getNodes(osm, refs));
}

function getRelationPolygons(osm, relation) {
  if (!AREA_RELATION_TYPES.has(relation.tags.type)) return [];
  const wayMembers = relation.members.filter(({ type }) => type === 'way');
  const outerMembers = wayMembers.filter(({ role }) => role !== 'inner');
  const innerMembers = wayMembers.filter(({ role }) => role === 'inner');
  const holes = assembleRings(osm, innerMembers);
  return assembleRings(osm, outerMembers).map((outerRing) => [
    outerRing,
    ...holes.filter((hole) => hole.some((point) => isInsideRings([outerRing], point))),
  ]);
}

/** The polygons of a closed way or an area relation. Rings that the extract cuts open are left out. */
export function getPolygons(osm, element) {
  if (element.members) return getRelationPolygons(osm, element);
  const isCompleteRing = element.refs && isClosed(element.refs) && element.refs.every((ref) => osm.nodes.has(ref));
  return isCompleteRing ? [[getNodes(osm, element.refs)]] : [];
}

/** A node's position, a point well inside an area, or the midpoint of a line. Null when there is no geometry. */
export function getCentre(osm, element) {
  if (element.lat !== undefined) return { lat: element.lat, lon: element.lon };
  const [polygon] = getPolygons(osm, element).sort((first, second) => second[0].length - first[0].length);
  if (polygon) {
    const positions = polygon.map((ring) => ring.map(convertToPosition));
    const [lon, lat] = polylabel(positions, CENTRE_PRECISION_DEGREES);
    return { lat, lon };
  }
  const [run] = getCompleteRuns(osm, element.refs ?? []);
  if (!run) return null;
  const line = measureLine(getNodes(osm, run));
  const { lat, lon } = getPointAlongLine(line, line.lengthMetres / 2);
  return { lat, lon };
}
