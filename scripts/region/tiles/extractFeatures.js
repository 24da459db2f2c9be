// Converts OpenStreetMap data to GeoJSON features. The `layer` and `minZoom` properties direct the tile cutter.
import { isInsideBounds } from '@waslet/core/geo/bounds.js';
import { convertToPosition, getCentre, getCompleteRuns, getNodes, getPolygons } from '../osm/geometry.js';
import { isClosed, joinWays } from '../osm/joinWays.js';
import { findRule } from '../osm/tagRules.js';
import { getImportance } from '../places/classifyPlace.js';
import { AREA_RULES, BUILDING_RULE, LABEL_RULES, LINE_RULES, POI_MIN_ZOOMS } from './featureRules.js';

function createFeature(rule, type, coordinates, properties = {}) {
  return {
    type: 'Feature',
    geometry: { type, coordinates },
    properties: { layer: rule.layer, minZoom: rule.minZoom, class: rule.class, ...properties },
  };
}

/** The `name`, `name_mt` and `name_en` properties, without names that have characters outside `codePoints`. */
function getNameProperties(names, codePoints) {
  const [localName, mtName, enName] = names
    .map((name) => name?.normalize().replace(/\s+/g, ' '))
    .map((name) => (name && [...name].every((character) => codePoints.has(character.codePointAt(0))) ? name : null));
  const name = localName ?? enName;
  if (!name) return {};
  return {
    name,
    ...(mtName && mtName !== name && { name_mt: mtName }),
    ...(enName && enName !== name && { name_en: enName }),
  };
}

const getTaggedNames = (tags) => [tags.name, tags['name:mt'], tags['name:en']];

function extractGround({ seaRings, islandRings }) {
  const createGround = (groundClass, ring) =>
    createFeature({ layer: 'ground', class: groundClass, minZoom: 0 }, 'Polygon', [ring]);
  return [
    ...seaRings.map((ring) => createGround('sea', ring)),
    ...islandRings.map((ring) => createGround('land', ring)),
  ];
}

function findAreaRule({ tags, members }) {
  if (tags.building && tags.building !== 'no') return BUILDING_RULE;
  // A closed highway way is a loop unless it is tagged as an area.
  if (tags.highway && tags.area !== 'yes' && !members) return undefined;
  return findRule(AREA_RULES, tags);
}

function extractAreas(osm) {
  return [...osm.ways.values(), ...osm.relations.values()]
    .map((element) => ({ element, rule: findAreaRule(element) }))
    .filter(({ rule }) => rule)
    .sort((first, second) => AREA_RULES.indexOf(first.rule) - AREA_RULES.indexOf(second.rule))
    .flatMap(({ element, rule }) =>
      getPolygons(osm, element)
        .map((polygon) => polygon.map((ring) => ring.map(convertToPosition)))
        .map((coordinates) => createFeature(rule, 'Polygon', coordinates)),
    );
}

/** Sightseeing trips and crossings to other countries are also tagged as ferries, and would clutter the sea. */
function isLocalFerry(osm, { refs, tags }, bounds) {
  const isExcursion = tags.ferry === 'tourist' || tags.access === 'no' || isClosed(refs);
  return !isExcursion && getNodes(osm, refs).every((node) => node && isInsideBounds(bounds, node));
}

function findLineRule(osm, way, bounds) {
  const rule = way.tags.area === 'yes' ? undefined : findRule(LINE_RULES, way.tags);
  return rule?.class === 'ferry' && !isLocalFerry(osm, way, bounds) ? undefined : rule;
}

/** Ways of one class and name are joined, so that a street mapped as many short ways is long enough for its label. */
function extractLines(osm, bounds, codePoints) {
  const groups = new Map();
  for (const way of osm.ways.values()) {
    const rule = findLineRule(osm, way, bounds);
    if (!rule) continue;
    const properties = getNameProperties(getTaggedNames(way.tags), codePoints);
    const key = JSON.stringify([rule.class, properties]);
    if (!groups.has(key)) groups.set(key, { rule, properties, runs: [] });
    groups.get(key).runs.push(...getCompleteRuns(osm, way.refs));
  }
  return [...groups.values()]
    .sort((first, second) => LINE_RULES.indexOf(first.rule) - LINE_RULES.indexOf(second.rule))
    .flatMap(({ rule, properties, runs }) =>
      joinWays(runs)
        .map((refs) => getNodes(osm, refs).map(convertToPosition))
        .map((coordinates) => createFeature(rule, 'LineString', coordinates, properties)),
    );
}

function extractPlaceLabels(osm, codePoints) {
  return [...osm.nodes.values(), ...osm.ways.values()]
    .filter(({ tags }) => tags.name && findRule(LABEL_RULES, tags))
    .map((element) => ({
      tags: element.tags,
      rule: findRule(LABEL_RULES, element.tags),
      centre: getCentre(osm, element),
    }))
    .filter(({ centre }) => centre)
    .sort(
      (first, second) =>
        LABEL_RULES.indexOf(first.rule) - LABEL_RULES.indexOf(second.rule) ||
        getImportance(second.tags) - getImportance(first.tags),
    )
    .map(({ tags, rule, centre }, rank) => {
      const names = getNameProperties(getTaggedNames(tags), codePoints);
      return createFeature(rule, 'Point', convertToPosition(centre), { ...names, rank });
    });
}

function extractPoiLabels(placeList, codePoints) {
  return placeList
    .filter(({ kind }) => kind in POI_MIN_ZOOMS)
    .map((place, rank) => {
      const rule = { layer: 'poi', class: place.kind, minZoom: POI_MIN_ZOOMS[place.kind] };
      const names = getNameProperties([place.name, place.names.mt, place.names.en], codePoints);
      return createFeature(rule, 'Point', convertToPosition(place), { ...names, rank });
    });
}

/** `coast` is the result of `assembleCoast`, and `codePoints` the Set of characters that the map font can draw. */
export function extractFeatures({ osm, bounds, coast, placeList, codePoints }) {
  return [
    ...extractGround(coast),
    ...extractAreas(osm),
    ...extractLines(osm, bounds, codePoints),
    ...extractPlaceLabels(osm, codePoints),
    ...extractPoiLabels(placeList, codePoints),
  ];
}
