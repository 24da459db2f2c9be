import { createBaseLayers, FIRST_LABEL_LAYER_ID } from './baseLayers';
import { LIGHT_BASE_PALETTE } from './basePalette';

const OPTIONS = { isDark: false, language: 'en', hasTiles: true, isSurroundedBySea: false };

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
