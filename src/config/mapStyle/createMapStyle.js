import { BASE_SOURCE_ID, createBaseLayers, FIRST_LABEL_LAYER_ID } from './baseLayers';
import { createLineLayers, LINE_OBSTACLE_LAYER } from './lineLayers';
import { createPointLayers } from './pointLayers';

/** The GeoJSON sources that hold what the app draws over the base map. */
export const MARK_SOURCE_IDS = ['line', 'networkStop', 'stop', 'rider', 'waypoint', 'alert', 'vehicle'];

function createMarkPalette({ isDark, colours, tones }) {
  return {
    rim: colours.white,
    casingWidth: isDark ? 7 : 9,
    shadow: colours.scrim,
    label: colours.ink,
    labelHalo: colours.surface,
    stopFill: colours.surface,
    stopRing: colours.secondary,
    selectedStop: isDark ? tones.blue.bright : tones.blue.text,
    dimmed: tones.neutral.bright,
    blue: tones.blue.bright,
    green: tones.green.bright,
    red: tones.red.bright,
  };
}

/**
 * The MapLibre style of both map views: every layer, and every source but those of MARK_SOURCE_IDS, which a view adds
 * with their current data. `tilesUrl` is null for a region without tiles.
 */
export function createMapStyle({ theme, language, region, tilesUrl, glyphsUrl }) {
  const hasTiles = tilesUrl !== null;
  const baseLayers = createBaseLayers({
    isDark: theme.isDark,
    language,
    hasTiles,
    isSurroundedBySea: region.isSurroundedBySea,
  });
  const labelIndex = hasTiles ? baseLayers.findIndex(({ id }) => id === FIRST_LABEL_LAYER_ID) : baseLayers.length;
  const palette = createMarkPalette(theme);
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: hasTiles ? { [BASE_SOURCE_ID]: { type: 'vector', url: tilesUrl } } : {},
    layers: [
      ...baseLayers.slice(0, labelIndex),
      ...createLineLayers(palette),
      ...baseLayers.slice(labelIndex),
      LINE_OBSTACLE_LAYER,
      ...createPointLayers(palette),
    ],
  };
}
