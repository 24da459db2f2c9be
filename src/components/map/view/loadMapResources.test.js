import { File } from 'expo-file-system';
import { loadMapResources } from './loadMapResources';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: (assetId) => ({ downloadAsync: async () => ({ localUri: `file:///assets/${assetId}` }) }) },
}));
jest.mock('../../../services/assets', () => ({ readAssetBytes: async (assetId) => Uint8Array.of(assetId) }));

const REGION = { tiles: 1, glyphs: { 'Outfit-Regular': { '0-255': 2 } }, emptyGlyphs: 3 };

async function readGlyphRange(range) {
  const { glyphsUrl } = await loadMapResources(REGION);
  const file = new File(glyphsUrl.replace('{fontstack}', 'Outfit-Regular').replace('{range}', range));
  return [...(await file.bytes())];
}

test('addresses the tile archive by its local file', async () => {
  expect((await loadMapResources(REGION)).tilesUrl).toBe('pmtiles://file:///assets/1');
});

test('has no tile address for a region without tiles', async () => {
  expect((await loadMapResources({ ...REGION, tiles: null })).tilesUrl).toBeNull();
});

test('writes a bundled glyph range where the URL template points', async () => {
  expect(await readGlyphRange('0-255')).toEqual([2]);
});

test('writes the empty range for a range that the region lacks', async () => {
  expect(await readGlyphRange('65280-65535')).toEqual([3]);
});
