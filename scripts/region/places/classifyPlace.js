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
  {
    kind: 'neighbourhood',
    tags: { place: ['suburb', 'quarter', 'neighbourhood', 'hamlet', 'locality', 'island'], natural: ['bay'] },
  },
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

const NOTABILITY_BONUS = 20;

// OpenStreetMap has no established tag for a cruise terminal, so its name identifies it.
const CRUISE_TERMINAL_NAME = /\bcruise (liner |ship |passenger )?(port|terminal)$/i;

// Boat-trip kiosks and planned landings are also tagged as ferry terminals.
const UNSCHEDULED_LANDING_NAME = /\bcruises\b|under construction/i;

/** The element's name, or its Maltese or English name when it has no other. Empty when it has none. */
export const getName = (tags) => (tags.name ?? tags['name:mt'] ?? tags['name:en'] ?? '').trim();

function isUnscheduledLanding(tags) {
  return (
    tags.amenity === 'ferry_terminal' && (tags.ferry === 'tourist' || UNSCHEDULED_LANDING_NAME.test(getName(tags)))
  );
}

function isCruiseTerminal(tags) {
  const isFacility = tags.building || tags.landuse || tags.amenity === 'ferry_terminal';
  return isFacility && CRUISE_TERMINAL_NAME.test(tags['name:en'] ?? tags.name);
}

/** The place kind of an element with these `tags`, or null when it is not a place. */
export function getPlaceKind(tags) {
  if (!getName(tags) || isUnscheduledLanding(tags)) return null;
  if (tags.aeroway === 'aerodrome') return tags.iata ? 'airport' : 'landmark';
  if (isCruiseTerminal(tags)) return 'cruise_terminal';
  return findRule(KIND_RULES, tags)?.kind ?? null;
}

/** Orders places of one kind: the capital, then by population, notability and how thoroughly the place is tagged. */
export function getImportance(tags) {
  if (tags.capital === 'yes') return Number.MAX_SAFE_INTEGER;
  const isNotable = tags.wikidata || tags.wikipedia || tags.amenity === 'hospital';
  return (Number.parseInt(tags.population, 10) || 0) + (isNotable ? NOTABILITY_BONUS : 0) + Object.keys(tags).length;
}
