import { getBounds, isInsideBounds } from '@waslet/core/geo/bounds.js';
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { PLACE_KINDS } from '@waslet/core/places/kinds.js';
import { createLocalityIndex, findLocality } from '@waslet/core/places/locality.js';
import simplify from 'simplify-js';
import { getCentre, getPolygons } from '../osm/geometry.js';
import { getImportance, getName, getPlaceKind } from './classifyPlace.js';

const COUNCIL_ADMIN_LEVEL = '8';
const BOUNDARY_TOLERANCE_DEGREES = 0.00003;
const DUPLICATE_DISTANCE_METRES = 500;
const OTHER_NAME_KEYS = [
  'name:mt',
  'name:en',
  'alt_name',
  'alt_name:mt',
  'alt_name:en',
  'short_name',
  'name_1',
  'iata',
];

// Towns, by `name`, whose `name:en` is a literal translation or a spelling that road signs do not use.
const SIGNED_TOWN_NAMES = new Map([
  ['Birżebbuġa', 'Birżebbuġa'],
  ['San Ġiljan', "St Julian's"],
  ['San Ġwann', 'San Ġwann'],
  ['San Lawrenz', 'San Lawrenz'],
  ['San Pawl Il-Baħar', "St Paul's Bay"],
  ['Wied Il-Għajn', 'Marsaskala'],
]);

function simplifyRing(ring) {
  const points = ring.map(({ lat, lon }) => ({ x: lon, y: lat }));
  return simplify(points, BOUNDARY_TOLERANCE_DEGREES, true).map(({ x, y }) => ({ lat: y, lon: x }));
}

function extractBoundaries(osm) {
  return [...osm.relations.values()]
    .filter(({ tags }) => tags.boundary === 'administrative' && tags.admin_level === COUNCIL_ADMIN_LEVEL && tags.name)
    .map((relation) => ({ name: relation.tags.name, rings: getPolygons(osm, relation).flat().map(simplifyRing) }))
    .filter(({ rings }) => rings.length > 0);
}

/** The main passenger terminal of `airport`. The centre of an airfield is on a runway, far from any street. */
function findTerminalPosition(osm, airport) {
  // A terminal can lie outside the airport's polygon, which follows the airside fence.
  const bounds = getBounds(getPolygons(osm, airport).flat(2));
  return [...osm.ways.values(), ...osm.relations.values()]
    .filter(({ tags }) => tags.aeroway === 'terminal')
    .sort((first, second) => getImportance(second.tags) - getImportance(first.tags))
    .map((terminal) => getCentre(osm, terminal))
    .find((centre) => centre && isInsideBounds(bounds, centre));
}

function getOtherNames(tags, englishName) {
  const names = OTHER_NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []).map((name) => name.trim());
  return [...new Set([...names, englishName])].filter((name) => name && name !== getName(tags));
}

function getEnglishName(kind, tags) {
  return (kind === 'town' ? SIGNED_TOWN_NAMES.get(tags.name) : null) ?? tags['name:en'] ?? null;
}

function createPlace(osm, element, idPrefix) {
  const { tags } = element;
  const kind = getPlaceKind(tags);
  if (!kind) return null;
  const position = (kind === 'airport' && findTerminalPosition(osm, element)) || getCentre(osm, element);
  if (!position || (osm.bounds && !isInsideBounds(osm.bounds, position))) return null;
  const englishName = getEnglishName(kind, tags);
  return {
    id: `${idPrefix}${element.id}`,
    kind,
    name: getName(tags),
    names: { mt: tags['name:mt'] ?? null, en: englishName },
    otherNames: getOtherNames(tags, englishName),
    ...position,
    importance: getImportance(tags),
  };
}

function createPlaces(osm) {
  return Object.entries({ n: osm.nodes, w: osm.ways, r: osm.relations })
    .flatMap(([idPrefix, elements]) => [...elements.values()].map((element) => createPlace(osm, element, idPrefix)))
    .filter(Boolean);
}

function compareByImportance(first, second) {
  return PLACE_KINDS.indexOf(first.kind) - PLACE_KINDS.indexOf(second.kind) || second.importance - first.importance;
}

function isSamePlace(place, namesake) {
  if (place.kind === 'street') return place.locality === namesake.locality;
  return getDistanceMetres(place, namesake) < DUPLICATE_DISTANCE_METRES;
}

/** Keeps the first of a street's ways in each locality, and of a place mapped twice, with the names of the others. */
function mergeDuplicates(places) {
  const keptByKindAndName = new Map();
  return places.filter((place) => {
    const key = `${place.kind}:${place.name.toLowerCase()}`;
    const namesakes = keptByKindAndName.get(key) ?? [];
    const kept = namesakes.find((namesake) => isSamePlace(place, namesake));
    if (kept) kept.otherNames = [...new Set([kept.name, ...kept.otherNames, ...place.otherNames])].slice(1);
    else keptByKindAndName.set(key, [...namesakes, place]);
    return !kept;
  });
}

/** Returns `{ list, boundaries }` for `encodePlaces`, with `list` in descending importance. */
export function extractPlaces(osm) {
  const boundaries = extractBoundaries(osm);
  const places = createPlaces(osm).sort(compareByImportance);
  const localityIndex = createLocalityIndex(boundaries, places);
  const list = mergeDuplicates(places.map((place) => ({ ...place, locality: findLocality(localityIndex, place) })));
  return { list, boundaries };
}
