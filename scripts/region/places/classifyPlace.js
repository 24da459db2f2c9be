import { findRule } from '../osm/tagRules.js';

const KIND_RULES = [
  { kind: 'town', tags: { place: ['city', 'town', 'village'] } },
  { kind: 'ferry_terminal', tags: { amenity: ['ferry_terminal'] } },
  { kind: 'hospital', tags: { amenity: ['hospital', 'clinic'] } },
  { kind: 'beach', tags: { natural: ['beach'], leisure: ['beach_resort'] } },
  { kind: 'hotel', tags: { tourism: ['hotel', 'guest_house', 'hostel', 'motel'] } },
  { kind: 'education', tags: { amenity: ['university', 'college', 'school'] } },
  {
    kind: 'landmark',
    tags: {
      tourism: ['attraction', 'museum', 'gallery', 'viewpoint', 'zoo', 'aquarium', 'theme_park'],
      historic: ['castle', 'fort', 'fortress', 'archaeological_site', 'monument', 'city_gate', 'tower'],
      amenity: ['theatre', 'cinema', 'library', 'townhall', 'courthouse', 'arts_centre', 'conference_centre'],
      leisure: ['stadium', 'sports_centre', 'water_park', 'marina'],
      man_made: ['lighthouse'],
    },
  },
  { kind: 'neighbourhood', tags: { place: ['suburb', 'quarter', 'neighbourhood', 'hamlet', 'locality'] } },
  { kind: 'park', tags: { leisure: ['park', 'garden', 'nature_reserve'] } },
  { kind: 'church', tags: { amenity: ['place_of_worship'] } },
  { kind: 'shop', tags: { shop: ['mall', 'supermarket', 'department_store'], amenity: ['marketplace'] } },
  {
    kind: 'street',
    tags: {
      highway: [
        'trunk',
        'primary',
        'secondary',
        'tertiary',
        'unclassified',
        'residential',
        'living_street',
        'pedestrian',
        'steps',
      ],
      place: ['square'],
    },
  },
];

// OpenStreetMap has no established tag for a cruise terminal, so its name identifies it.
const CRUISE_TERMINAL_NAME = /\bcruise (liner |ship |passenger )?(port|terminal)$/i;

function isCruiseTerminal(tags) {
  const isFacility = tags.building || tags.landuse || tags.amenity === 'ferry_terminal';
  return isFacility && CRUISE_TERMINAL_NAME.test(tags['name:en'] ?? tags.name);
}

/** The place kind of an element with these `tags`, or null when it is not a place. */
export function getPlaceKind(tags) {
  if (!tags.name?.trim()) return null;
  if (tags.aeroway === 'aerodrome') return tags.iata ? 'airport' : 'landmark';
  if (isCruiseTerminal(tags)) return 'cruise_terminal';
  return findRule(KIND_RULES, tags)?.kind ?? null;
}

/** Orders places of one kind: the capital, then by population, then by how thoroughly the place is tagged. */
export function getImportance(tags) {
  if (tags.capital === 'yes') return Number.MAX_SAFE_INTEGER;
  return (Number.parseInt(tags.population, 10) || 0) + Object.keys(tags).length;
}
