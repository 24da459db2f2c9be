import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { darkTheme, lightTheme } from '../theme';
import { createMapStyle, MARK_SOURCE_IDS } from './createMapStyle';

const EMPTY_SOURCE = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };

test.each(Object.entries({ lightTheme, darkTheme }))('the style of %s is valid by the specification', (_, theme) => {
  const style = createMapStyle({
    theme,
    language: 'en',
    region: { isSurroundedBySea: false },
    tilesUrl: 'pmtiles://tiles',
    glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
  });
  const markSources = Object.fromEntries(MARK_SOURCE_IDS.map((sourceId) => [sourceId, EMPTY_SOURCE]));
  expect(validateStyleMin({ ...style, sources: { ...style.sources, ...markSources } })).toEqual([]);
});
