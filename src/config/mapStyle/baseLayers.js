// The base map as style-spec layers, for MapLibre Native and GL JS alike. docs/region.md lists the source layers.
// No paint property reads a feature: each combination that does needs a shader of its own before the first frame.
import { DARK_BASE_PALETTE, LIGHT_BASE_PALETTE } from './basePalette';

export const BASE_SOURCE_ID = 'region';
export const FIRST_LABEL_LAYER_ID = 'base-street-names';
export const FONT_STACKS = { regular: ['Outfit-Regular'], bold: ['Outfit-SemiBold'] };

// Each list is in drawing order.
const LANDUSE_CLASSES = ['wood', 'urban', 'airport', 'park', 'beach', 'apron', 'pier', 'square'];
const STREET_CLASSES = ['service', 'minor'];
const MAIN_ROAD_CLASSES = ['tertiary', 'secondary', 'primary'];

const STREET_CASING_MIN_ZOOM = 14;

/** Zoom, then the width in points of each road class, then the width that the casing adds. */
const ROAD_WIDTH_STOPS = [
  [8, { primary: 0.8, secondary: 0.4, tertiary: 0, minor: 0, service: 0 }, 0.8],
  [10, { primary: 2, secondary: 1.5, tertiary: 0.8, minor: 0, service: 0 }, 1.4],
  [12, { primary: 3.6, secondary: 2.8, tertiary: 1.8, minor: 0.9, service: 0 }, 1.4],
  [14, { primary: 7, secondary: 6, tertiary: 4.4, minor: 2.4, service: 1 }, 1.6],
  [16, { primary: 14, secondary: 12, tertiary: 10, minor: 7, service: 4 }, 2],
  [19, { primary: 72, secondary: 64, tertiary: 56, minor: 42, service: 24 }, 3],
];

const matchClass = (valuesByClass, fallback) => [
  'match',
  ['get', 'class'],
  ...Object.entries(valuesByClass).flat(),
  fallback,
];

const hasClass = (classes) => ['match', ['get', 'class'], classes, true, false];

const interpolateByZoom = (...stops) => ['interpolate', ['exponential', 1.5], ['zoom'], ...stops.flat()];

function createLayer(id, type, sourceLayer, definition) {
  return { id, type, source: BASE_SOURCE_ID, 'source-layer': sourceLayer, ...definition };
}

function createClassLayer(type, sourceLayer, featureClass, paint) {
  return createLayer(`base-${featureClass}`, type, sourceLayer, { filter: hasClass([featureClass]), paint });
}

function createAreaLayers(palette) {
  const landuseColours = { ...palette, pier: palette.land };
  return [
    createClassLayer('fill', 'ground', 'sea', { 'fill-color': palette.water }),
    createClassLayer('fill', 'ground', 'land', { 'fill-color': palette.land }),
    ...LANDUSE_CLASSES.map((name) =>
      createClassLayer('fill', 'landuse', name, { 'fill-color': landuseColours[name], 'fill-antialias': false }),
    ),
    createLayer('base-water', 'fill', 'water', { paint: { 'fill-color': palette.water } }),
    createLayer('base-buildings', 'fill', 'building', {
      minzoom: 14,
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': interpolateByZoom([14.5, palette.building], [16, palette.buildingOutline]),
      },
    }),
  ];
}

function createLineLayers(palette) {
  return [
    createLayer('base-rivers', 'line', 'waterway', {
      paint: { 'line-color': palette.water, 'line-width': interpolateByZoom([11, 1], [18, 16]) },
    }),
    createClassLayer('line', 'aeroway', 'taxiway', {
      'line-color': palette.runway,
      'line-width': interpolateByZoom([10, 0.5], [14, 5], [18, 70]),
    }),
    createClassLayer('line', 'aeroway', 'runway', {
      'line-color': palette.runway,
      'line-width': interpolateByZoom([10, 2], [14, 14], [18, 180]),
    }),
    createLayer('base-ferries', 'line', 'transport', {
      filter: hasClass(['ferry']),
      paint: { 'line-color': palette.ferry, 'line-width': 1.2, 'line-dasharray': [4, 3] },
    }),
    createLayer('base-piers', 'line', 'transport', {
      minzoom: 13,
      filter: hasClass(['pier']),
      layout: { 'line-cap': 'square' },
      paint: { 'line-color': palette.land, 'line-width': interpolateByZoom([13, 1], [18, 18]) },
    }),
    createLayer('base-railways', 'line', 'transport', {
      filter: hasClass(['rail']),
      paint: { 'line-color': palette.runway, 'line-width': interpolateByZoom([11, 1], [18, 4]) },
    }),
    // Paths are solid hairlines, because a dotted line means the walk of a journey.
    createLayer('base-paths', 'line', 'transport', {
      minzoom: 15,
      filter: hasClass(['path']),
      paint: { 'line-color': palette.path, 'line-width': interpolateByZoom([15, 0.6], [19, 3]) },
    }),
  ];
}

/** A road's casing and surface differ only in paint, so MapLibre builds their geometry once. */
function createRoadLayer(roadClass, { colour, isCasing = false, opacity = 1 }) {
  const widthStops = ROAD_WIDTH_STOPS.map(([zoom, widths, casingWidth]) => [
    zoom,
    widths[roadClass] + (isCasing ? casingWidth : 0),
  ]);
  return createLayer(`base-${roadClass}-${isCasing ? 'casing' : 'surface'}`, 'line', 'transport', {
    filter: hasClass([roadClass]),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colour, 'line-width': interpolateByZoom(...widthStops), 'line-opacity': opacity },
  });
}

function createRoadLayers(palette) {
  const streetCasing = {
    colour: palette.streetCasing,
    isCasing: true,
    opacity: ['step', ['zoom'], 0, STREET_CASING_MIN_ZOOM, 1],
  };
  return [
    ...STREET_CLASSES.map((name) => createRoadLayer(name, streetCasing)),
    ...MAIN_ROAD_CLASSES.map((name) => createRoadLayer(name, { colour: palette.mainRoadCasing, isCasing: true })),
    ...[...STREET_CLASSES, 'tertiary'].map((name) => createRoadLayer(name, { colour: palette.street })),
    ...['secondary', 'primary'].map((name) => createRoadLayer(name, { colour: palette.mainRoad })),
  ];
}

/** In ascending priority: where labels collide, MapLibre keeps the one of the later layer. */
function getLabelDefinitions(palette) {
  const streetLayout = { 'symbol-placement': 'line', 'symbol-spacing': 400, 'text-max-angle': 30, 'text-padding': 6 };
  const pointLayout = { 'symbol-sort-key': ['get', 'rank'], 'text-max-width': 8, 'text-padding': 14 };
  const street = { sourceLayer: 'transport', colour: palette.streetText, layout: streetLayout };
  const poi = { sourceLayer: 'poi', colour: palette.poiText, layout: pointLayout };
  const majorPoi = { ...poi, minzoom: 14.5, layout: { ...pointLayout, 'text-padding': 24 } };
  return [
    { ...street, id: FIRST_LABEL_LAYER_ID, minzoom: 15, classes: ['minor'] },
    { ...street, id: 'base-main-road-names', minzoom: 13.5, classes: MAIN_ROAD_CLASSES },
    { ...poi, id: 'base-local-poi-names', minzoom: 16, classes: ['hotel', 'church', 'education', 'ferry_terminal'] },
    { ...majorPoi, id: 'base-park-names', classes: ['park'], colour: palette.parkText },
    { ...majorPoi, id: 'base-poi-names', classes: ['landmark', 'hospital', 'beach'] },
    { ...poi, id: 'base-terminal-names', classes: ['airport', 'cruise_terminal'], colour: palette.transportText },
    {
      id: 'base-water-names',
      sourceLayer: 'place',
      classes: ['water'],
      colour: palette.waterText,
      haloColour: palette.water,
      layout: { ...pointLayout, 'text-letter-spacing': 0.1, 'text-max-width': 6, 'text-padding': 2 },
    },
    {
      id: 'base-neighbourhood-names',
      sourceLayer: 'place',
      classes: ['neighbourhood'],
      colour: palette.streetText,
      layout: { ...pointLayout, 'text-font': FONT_STACKS.bold },
    },
    {
      id: 'base-town-names',
      sourceLayer: 'place',
      maxzoom: 16,
      classes: ['city', 'town', 'village'],
      colour: palette.townText,
      layout: {
        ...pointLayout,
        'text-font': FONT_STACKS.bold,
        'text-padding': 8,
        'text-size': interpolateByZoom(
          [10, matchClass({ city: 14 }, 12)],
          [15, matchClass({ city: 19, town: 16 }, 15)],
        ),
      },
    },
  ];
}

function createLabelLayers(palette, language) {
  const name = ['coalesce', ['get', `name_${language}`], ['get', 'name']];
  return getLabelDefinitions(palette).map(
    ({ id, sourceLayer, classes, colour, haloColour = palette.halo, layout, ...zoomRange }) =>
      createLayer(id, 'symbol', sourceLayer, {
        ...zoomRange,
        filter: ['all', ['has', 'name'], hasClass(classes)],
        layout: { 'text-field': name, 'text-font': FONT_STACKS.regular, 'text-size': 12, ...layout },
        paint: { 'text-color': colour, 'text-halo-color': haloColour, 'text-halo-width': 1.4 },
      }),
  );
}

/**
 * The layers of the base map, bottom first. Without tiles it is the background alone. `isSurroundedBySea` comes from
 * the region: the tiles of an island region hold only its land, and the background is the sea.
 */
export function createBaseLayers({ isDark, language, hasTiles, isSurroundedBySea }) {
  const palette = isDark ? DARK_BASE_PALETTE : LIGHT_BASE_PALETTE;
  const background = {
    id: 'base-background',
    type: 'background',
    paint: { 'background-color': isSurroundedBySea ? palette.water : palette.land },
  };
  if (!hasTiles) return [background];
  return [
    background,
    ...createAreaLayers(palette),
    ...createLineLayers(palette),
    ...createRoadLayers(palette),
    ...createLabelLayers(palette, language),
  ];
}
