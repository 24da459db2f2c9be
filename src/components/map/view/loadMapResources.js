import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { readAssetBytes } from '../../../services/assets';

const GLYPHS_PER_RANGE = 256;
const ALL_RANGES = Array.from(
  { length: 256 },
  (_, index) => `${index * GLYPHS_PER_RANGE}-${(index + 1) * GLYPHS_PER_RANGE - 1}`,
);

/** The archive must be a real file: `pmtiles://asset://` crashes on Android. */
async function prepareTiles(tilesAsset) {
  const { localUri } = await Asset.fromModule(tilesAsset).downloadAsync();
  return `pmtiles://${localUri}`;
}

/** MapLibre Native draws no label of a tile while one range is missing, so every range gets a file. */
async function writeFontStack(directory, assetsByRange, emptyBytes) {
  directory.create({ intermediates: true, idempotent: true });
  for (const range of ALL_RANGES) {
    const file = new File(directory, `${range}.pbf`);
    if (assetsByRange[range]) file.write(await readAssetBytes(assetsByRange[range]));
    else if (!file.exists) file.write(emptyBytes);
  }
}

async function prepareGlyphs({ glyphs, emptyGlyphs }) {
  const directory = new Directory(Paths.cache, 'glyphs');
  const emptyBytes = await readAssetBytes(emptyGlyphs);
  await Promise.all(
    Object.entries(glyphs).map(([fontStack, assetsByRange]) =>
      writeFontStack(new Directory(directory, fontStack), assetsByRange, emptyBytes),
    ),
  );
  return `${directory.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}

/** Makes the region's bundled files readable by MapLibre Native. Resolves to `{ tilesUrl, glyphsUrl }`. */
export async function loadMapResources(region) {
  const [tilesUrl, glyphsUrl] = await Promise.all([
    region.tiles ? prepareTiles(region.tiles) : null,
    prepareGlyphs(region),
  ]);
  return { tilesUrl, glyphsUrl };
}
