// Which elements the tiles hold. The first matching rule gives an element its source layer, class and minimum zoom.

/** In drawing order within each layer. Buildings match any `building` value, so they have no rule here. */
export const AREA_RULES = [
  { layer: 'landuse', class: 'wood', minZoom: 9, tags: { landuse: ['forest'], natural: ['wood', 'scrub', 'heath'] } },
  {
    layer: 'landuse',
    class: 'urban',
    minZoom: 8,
    tags: { landuse: ['residential', 'commercial', 'retail', 'industrial'] },
  },
  { layer: 'landuse', class: 'airport', minZoom: 9, tags: { aeroway: ['aerodrome'] } },
  {
    layer: 'landuse',
    class: 'park',
    minZoom: 12,
    tags: {
      leisure: ['park', 'garden', 'golf_course', 'pitch', 'playground', 'common'],
      landuse: ['grass', 'recreation_ground', 'village_green', 'cemetery'],
    },
  },
  { layer: 'landuse', class: 'beach', minZoom: 11, tags: { natural: ['beach', 'sand'] } },
  { layer: 'landuse', class: 'apron', minZoom: 12, tags: { aeroway: ['apron'], amenity: ['bus_station'] } },
  { layer: 'landuse', class: 'pier', minZoom: 13, tags: { man_made: ['pier', 'breakwater'] } },
  {
    layer: 'landuse',
    class: 'square',
    minZoom: 14,
    tags: { highway: ['pedestrian'], place: ['square'] },
  },
  {
    layer: 'water',
    class: 'lake',
    minZoom: 6,
    tags: { natural: ['water'], waterway: ['riverbank', 'dock'], landuse: ['reservoir'] },
  },
];

export const BUILDING_RULE = { layer: 'building', class: 'building', minZoom: 14 };

/** In drawing order within each layer. */
export const LINE_RULES = [
  { layer: 'waterway', class: 'river', minZoom: 11, tags: { waterway: ['river', 'canal'] } },
  { layer: 'aeroway', class: 'taxiway', minZoom: 12, tags: { aeroway: ['taxiway'] } },
  { layer: 'aeroway', class: 'runway', minZoom: 9, tags: { aeroway: ['runway'] } },
  { layer: 'transport', class: 'ferry', minZoom: 9, tags: { route: ['ferry'] } },
  { layer: 'transport', class: 'pier', minZoom: 13, tags: { man_made: ['pier', 'breakwater'] } },
  { layer: 'transport', class: 'rail', minZoom: 11, tags: { railway: ['rail', 'light_rail', 'tram'] } },
  {
    layer: 'transport',
    class: 'path',
    minZoom: 14,
    tags: { highway: ['footway', 'path', 'steps', 'cycleway', 'track'] },
  },
  { layer: 'transport', class: 'service', minZoom: 14, tags: { highway: ['service', 'busway'] } },
  {
    layer: 'transport',
    class: 'minor',
    minZoom: 12,
    tags: { highway: ['residential', 'unclassified', 'living_street', 'pedestrian', 'road'] },
  },
  {
    layer: 'transport',
    class: 'tertiary',
    minZoom: 10,
    tags: { highway: ['tertiary', 'tertiary_link', 'secondary_link', 'primary_link', 'trunk_link', 'motorway_link'] },
  },
  { layer: 'transport', class: 'secondary', minZoom: 8, tags: { highway: ['secondary'] } },
  { layer: 'transport', class: 'primary', minZoom: 6, tags: { highway: ['primary', 'trunk', 'motorway'] } },
];

/** In descending label priority. */
export const LABEL_RULES = [
  { layer: 'place', class: 'city', minZoom: 4, tags: { place: ['city'] } },
  { layer: 'place', class: 'town', minZoom: 9, tags: { place: ['town'] } },
  { layer: 'place', class: 'village', minZoom: 10, tags: { place: ['village'] } },
  {
    layer: 'place',
    class: 'neighbourhood',
    minZoom: 13,
    tags: { place: ['suburb', 'quarter', 'neighbourhood', 'hamlet'] },
  },
  { layer: 'place', class: 'water', minZoom: 13, tags: { natural: ['bay', 'strait'] } },
];

/** The place kinds that are labelled in the `poi` layer. */
export const POI_MIN_ZOOMS = {
  airport: 11,
  cruise_terminal: 14,
  ferry_terminal: 14,
  hospital: 14,
  beach: 13,
  landmark: 14,
  education: 14,
  hotel: 14,
  park: 14,
  church: 14,
};
