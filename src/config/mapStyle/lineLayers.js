const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' };
const IS_DIMMED = ['==', ['get', 'isDimmed'], true];

function createLineLayer(id, filter, paint, layout = ROUND_LINE_LAYOUT) {
  return { id, type: 'line', source: 'line', filter, layout, paint };
}

function matchKind(kind) {
  return ['==', ['get', 'kind'], kind];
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
    // A dash of almost no length with round caps is a dot.
    createLineLayer('line-walk', matchKind('walk'), {
      'line-color': ['case', IS_DIMMED, palette.dimmed, palette.walk],
      'line-width': 5,
      'line-dasharray': [0.01, 1.8],
    }),
  ];
}
