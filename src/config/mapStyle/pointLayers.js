import { FONT_STACKS } from './baseLayers';
import {
  ALERT_SIGN_OFFSET,
  BAYS_MIN_ZOOM,
  MARK_IMAGE_PIXEL_RATIO,
  NETWORK_STOPS_MIN_ZOOM,
  SELECTED_VEHICLE_RADIUS,
  VEHICLE_RADIUS,
} from './markSizes';

const ICON_SCALE = 1 / MARK_IMAGE_PIXEL_RATIO;
const STOP_NAMES_MIN_ZOOM = 16;
const STATIONS_MIN_ZOOM = 12;
const PASSED_STOP_NAMES_MIN_ZOOM = 14;
const VEHICLE_RIM_WIDTH = 2.5;
const IS_SELECTED = ['==', ['get', 'isSelected'], true];
const IS_COVERED = ['==', ['get', 'isCovered'], true];
const IS_NOT_BAY = ['!=', ['get', 'kind'], 'bay'];
// The native Layer component parses any array that starts with a string as an expression.
const BOLD_FONT = ['literal', FONT_STACKS.bold];
const NAME_ANCHORS = ['literal', ['top', 'bottom', 'left', 'right']];

function matchKind(...kinds) {
  return ['any', ...kinds.map((kind) => ['==', ['get', 'kind'], kind])];
}

function interpolateByZoom(...stops) {
  return ['interpolate', ['linear'], ['zoom'], ...stops];
}

/** MapLibre draws a circle's stroke outside `radius`. */
function createDiscPaint(radius, colour, rimWidth, rimColour) {
  return {
    'circle-radius': radius,
    'circle-color': colour,
    'circle-stroke-width': rimWidth,
    'circle-stroke-color': rimColour,
  };
}

function createHaloPaint(radius, colour) {
  return { 'circle-radius': radius, 'circle-color': colour, 'circle-opacity': 0.2 };
}

function createCircleLayer(source, name, paint, options) {
  return { id: `${source}-${name}`, type: 'circle', source, paint, ...options };
}

function createIconLayer(source, name, layout, options) {
  const iconLayout = { 'icon-size': ICON_SCALE, 'icon-allow-overlap': true, ...layout };
  return { id: `${source}-${name}`, type: 'symbol', source, layout: iconLayout, ...options };
}

/**
 * A feature's `name`, `offset` points beneath the centre of its mark. With `isMovable` it moves to another side of the
 * mark if that is free. With `isRequired` it does so too, and is never dropped.
 */
function createNameLayer(
  source,
  name,
  palette,
  { size, offset, isRequired = false, isMovable = isRequired, ...options },
) {
  const placement = isMovable
    ? { 'text-variable-anchor': NAME_ANCHORS, 'text-radial-offset': offset / size, 'text-allow-overlap': isRequired }
    : { 'text-anchor': 'top', 'text-offset': [0, offset / size] };
  return {
    id: `${source}-${name}`,
    type: 'symbol',
    source,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': BOLD_FONT,
      'text-size': size,
      'text-max-width': 9,
      ...placement,
    },
    paint: { 'text-color': palette.label, 'text-halo-color': palette.labelHalo, 'text-halo-width': 2 },
    ...options,
  };
}

/** Circles take no part in label collision, so an invisible icon on each stop keeps the layers beneath off its disc. */
function createStopObstacleLayer(source, name, options) {
  // A highlighted stop's larger icon also displaces the smaller name that it has as a network stop.
  const size = ['case', matchKind('labelled', 'selected'), ICON_SCALE / 2.5, ICON_SCALE / 4];
  const layout = { 'icon-image': 'change', 'icon-size': size };
  return createIconLayer(source, name, layout, { paint: { 'icon-opacity': 0 }, ...options });
}

/** A station's mark, and from BAYS_MIN_ZOOM its bays, which start small because they stand a few metres apart. */
function createStationLayers(palette) {
  const station = { filter: matchKind('station'), minzoom: STATIONS_MIN_ZOOM, maxzoom: BAYS_MIN_ZOOM };
  const bay = { filter: matchKind('bay'), minzoom: BAYS_MIN_ZOOM };
  const stationPaint = createDiscPaint(interpolateByZoom(12, 4, 15, 8), palette.stopFill, 2.5, palette.stopRing);
  const centrePaint = { 'circle-radius': interpolateByZoom(12, 2, 15, 4.5), 'circle-color': palette.stopRing };
  const bayPaint = createDiscPaint(
    interpolateByZoom(17, 3, 18, 5.5),
    palette.stopFill,
    interpolateByZoom(17, 1.5, 18, 2.5),
    palette.stopRing,
  );
  return [
    createCircleLayer('networkStop', 'bay', bayPaint, bay),
    createCircleLayer('networkStop', 'station', stationPaint, station),
    createCircleLayer('networkStop', 'station-centre', centrePaint, station),
    createNameLayer('networkStop', 'bay-name', palette, { ...bay, size: 12, offset: 11, isMovable: true }),
    createNameLayer('networkStop', 'station-name', palette, {
      ...station,
      size: 12,
      offset: 14,
      minzoom: NETWORK_STOPS_MIN_ZOOM,
    }),
    createStopObstacleLayer('networkStop', 'bay-obstacle', bay),
  ];
}

function createStopLayers(palette) {
  const stopPaint = createDiscPaint(
    interpolateByZoom(11, 1.5, 14, 4, 17, 5.5),
    palette.stopFill,
    interpolateByZoom(11, 1, 14, 2, 17, 2.5),
    palette.stopRing,
  );
  const passedStopPaint = createDiscPaint(
    interpolateByZoom(11, 1.2, 14, 3, 17, 5),
    palette.rim,
    interpolateByZoom(11, 1, 14, 2),
    ['get', 'colour'],
  );
  const choicePaint = createDiscPaint(interpolateByZoom(11, 4.5, 15, 7), palette.selectedStop, 2, palette.rim);
  const nameOptions = { size: 12, offset: 9, filter: matchKind('plain'), minzoom: STOP_NAMES_MIN_ZOOM };
  return [
    createCircleLayer('networkStop', 'disc', stopPaint, {
      filter: matchKind('plain'),
      minzoom: NETWORK_STOPS_MIN_ZOOM,
    }),
    createCircleLayer('stop', 'disc', stopPaint, { filter: matchKind('plain', 'labelled') }),
    createCircleLayer('stop', 'passed', passedStopPaint, { filter: matchKind('passed'), minzoom: 10.5 }),
    createCircleLayer('stop', 'choice', choicePaint, { filter: matchKind('choice') }),
    createNameLayer('networkStop', 'name', palette, nameOptions),
    createNameLayer('stop', 'name', palette, nameOptions),
    createNameLayer('stop', 'passed-name', palette, {
      ...nameOptions,
      filter: matchKind('passed', 'choice'),
      minzoom: PASSED_STOP_NAMES_MIN_ZOOM,
    }),
  ];
}

function createRiderLayers(palette) {
  return [
    createCircleLayer('rider', 'halo', createHaloPaint(24, palette.blue)),
    createCircleLayer('rider', 'disc', createDiscPaint(8, palette.blue, 3, palette.rim)),
  ];
}

function createHighlightedStopLayers(palette) {
  const labelled = { filter: matchKind('labelled') };
  const selected = { filter: matchKind('selected') };
  return [
    createCircleLayer('stop', 'labelled', createDiscPaint(4.5, palette.stopFill, 3, palette.label), labelled),
    createNameLayer('stop', 'labelled-name', palette, { size: 14, offset: 15, isRequired: true, ...labelled }),
    createCircleLayer('stop', 'selected', createDiscPaint(9, palette.selectedStop, 2, palette.rim), selected),
    // The white centre tells the selected stop from the rider, who is blue too.
    createCircleLayer('stop', 'selected-centre', { 'circle-radius': 3.5, 'circle-color': palette.rim }, selected),
    createNameLayer('stop', 'selected-name', palette, { size: 14, offset: 17, isRequired: true, ...selected }),
  ];
}

function createWaypointLayers(palette) {
  const ends = { filter: matchKind('origin', 'destination') };
  const createEndLayer = (kind, colour) =>
    createCircleLayer('waypoint', kind, createDiscPaint(9.5, colour, 2.5, palette.rim), { filter: matchKind(kind) });
  return [
    createIconLayer('waypoint', 'change', { 'icon-image': 'change' }, { filter: matchKind('change') }),
    createEndLayer('origin', palette.green),
    createEndLayer('destination', palette.red),
    createCircleLayer('waypoint', 'end-centre', { 'circle-radius': 3.5, 'circle-color': palette.rim }, ends),
    // An end often lies on a town's centre. This invisible icon keeps the town's name from showing half covered.
    createIconLayer('waypoint', 'obstacle', { 'icon-image': 'change' }, { ...ends, paint: { 'icon-opacity': 0 } }),
    createIconLayer('waypoint', 'pin', { 'icon-image': 'pin', 'icon-anchor': 'bottom' }, { filter: matchKind('pin') }),
    createNameLayer('waypoint', 'name', palette, { size: 13, offset: 14 }),
  ];
}

function createAlertLayer() {
  return createIconLayer('alert', 'sign', {
    'icon-image': ['match', ['get', 'severity'], 'severe', 'cautionSevere', 'caution'],
    // `icon-offset` is in the image's pixels.
    'icon-offset': [0, -ALERT_SIGN_OFFSET * MARK_IMAGE_PIXEL_RATIO],
  });
}

/** Vehicles stay out of label collision, which would make street names flicker as they pass. */
function createVehicleLayers(palette) {
  const radius = ['case', IS_SELECTED, SELECTED_VEHICLE_RADIUS - VEHICLE_RIM_WIDTH, VEHICLE_RADIUS - VEHICLE_RIM_WIDTH];
  const uncovered = { filter: ['!', IS_COVERED] };
  const shadowPaint = {
    'circle-radius': VEHICLE_RADIUS + 4,
    'circle-color': palette.shadow,
    'circle-blur': 0.5,
    'circle-translate': [0, 1.5],
  };
  const arrowheadLayout = {
    'icon-image': 'arrowhead',
    'icon-size': ['case', IS_SELECTED, (ICON_SCALE * SELECTED_VEHICLE_RADIUS) / VEHICLE_RADIUS, ICON_SCALE],
    'icon-rotate': ['get', 'bearing'],
    'icon-ignore-placement': true,
  };
  return [
    createCircleLayer('vehicle', 'halo', createHaloPaint(34, ['get', 'colour']), { filter: IS_SELECTED }),
    createCircleLayer('vehicle', 'dot', createDiscPaint(5, ['get', 'colour'], 1.5, palette.rim), {
      filter: IS_COVERED,
    }),
    createCircleLayer('vehicle', 'shadow', shadowPaint, uncovered),
    createIconLayer('vehicle', 'arrowhead', arrowheadLayout, { filter: ['all', uncovered.filter, ['has', 'bearing']] }),
    createCircleLayer(
      'vehicle',
      'disc',
      createDiscPaint(radius, ['get', 'colour'], VEHICLE_RIM_WIDTH, palette.rim),
      uncovered,
    ),
    {
      id: 'vehicle-number',
      type: 'symbol',
      source: 'vehicle',
      ...uncovered,
      layout: {
        'text-field': ['get', 'number'],
        'text-font': BOLD_FONT,
        'text-size': ['get', 'textSize'],
        'text-allow-overlap': true,
        'text-ignore-placement': true,
      },
      paint: { 'text-color': ['get', 'textColour'] },
    },
  ];
}

/** Layers of every point source, bottom first. */
export function createPointLayers(palette) {
  return [
    ...createStopLayers(palette),
    ...createStationLayers(palette),
    ...createRiderLayers(palette),
    ...createHighlightedStopLayers(palette),
    createStopObstacleLayer('networkStop', 'obstacle', { filter: IS_NOT_BAY, minzoom: NETWORK_STOPS_MIN_ZOOM }),
    createStopObstacleLayer('stop', 'obstacle', { filter: IS_NOT_BAY, minzoom: NETWORK_STOPS_MIN_ZOOM - 1 }),
    createAlertLayer(),
    ...createWaypointLayers(palette),
    ...createVehicleLayers(palette),
  ];
}
