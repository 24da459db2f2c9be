import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { BASE_SOURCE_ID, createBaseLayers, FIRST_LABEL_LAYER_ID } from './baseLayers';
import { LIGHT_BASE_PALETTE } from './basePalette';

const OPTIONS = { isDark: false, language: 'en', hasTiles: true, isSurroundedBySea: false };

test.each([false, true])('the layers are valid by the style specification when isDark is %s', (isDark) => {
  const style = {
    version: 8,
    glyphs: 'file:///glyphs/{fontstack}/{range}.pbf',
    sources: { [BASE_SOURCE_ID]: { type: 'vector', url: 'pmtiles://tiles' } },
    layers: createBaseLayers({ ...OPTIONS, isDark }),
  };
  expect(validateStyleMin(style)).toEqual([]);
});

test('a region without tiles has only the background', () => {
  expect(createBaseLayers({ ...OPTIONS, hasTiles: false }).map(({ type }) => type)).toEqual(['background']);
});

test('the background of an island region is the sea', () => {
  const [background] = createBaseLayers({ ...OPTIONS, isSurroundedBySea: true });
  expect(background.paint['background-color']).toBe(LIGHT_BASE_PALETTE.water);
});

test('FIRST_LABEL_LAYER_ID is the lowest symbol layer', () => {
  expect(createBaseLayers(OPTIONS).find(({ type }) => type === 'symbol').id).toBe(FIRST_LABEL_LAYER_ID);
});
