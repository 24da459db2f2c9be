import { MARK_IMAGE_PIXEL_RATIO } from './markSizes';

const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' };
const DOT_LAYOUT = {
  'symbol-placement': 'line',
  'symbol-spacing': 9,
  'icon-image': 'walkDot',
  'icon-size': 1 / MARK_IMAGE_PIXEL_RATIO,
  'icon-allow-overlap': true,
  // MapLibre scales the minimum gap between symbols by `text-size`, even where there is no text.
  'text-size': 1,
};
const IS_DIMMED = ['==', ['get', 'isDimmed'], true];

function createLineLayer(id, filter, paint, layout = ROUND_LINE_LAYOUT) {
  return { id, type: 'line', source: 'line', filter, layout, paint };
}

function matchKind(kind) {
  return ['==', ['get', 'kind'], kind];
}

/** The dots are icons, because a dash pattern stretches into ovals between whole zoom levels. */
function createWalkLayer() {
  return {
    id: 'line-walk',
    type: 'symbol',
    source: 'line',
    filter: matchKind('walk'),
    layout: { ...DOT_LAYOUT, 'icon-ignore-placement': true },
    paint: { 'icon-opacity': ['case', IS_DIMMED, 0.4, 1] },
  };
}

/** Layers of the `line` source, bottom first: rides are solid, ferries dashed and walks dotted. */
export function createLineLayers(palette) {
  const isRouteLine = ['!', matchKind('walk')];
  const colourPaint = { 'line-color': ['get', 'colour'], 'line-width': 5 };
  return [
    createLineLayer('line-dimmed', ['all', isRouteLine, IS_DIMMED], { 'line-color': palette.dimmed, 'line-width': 4 }),
    createLineLayer('line-casing', ['all', isRouteLine, ['!', IS_DIMMED]], {
      'line-color': palette.rim,
      'line-width': palette.casingWidth,
    }),
    createLineLayer('line-ride', ['all', matchKind('ride'), ['!', IS_DIMMED]], colourPaint),
    createLineLayer(
      'line-ferry',
      ['all', matchKind('ferry'), ['!', IS_DIMMED]],
      { ...colourPaint, 'line-dasharray': [2, 1] },
      { 'line-join': 'round' },
    ),
    createWalkLayer(),
  ];
}

/** Invisible icons along every line. Placed above the base map's labels, they drop the names that would hide a line. */
export const LINE_OBSTACLE_LAYER = {
  id: 'line-obstacle',
  type: 'symbol',
  source: 'line',
  minzoom: 14,
  layout: DOT_LAYOUT,
  paint: { 'icon-opacity': 0 },
};
