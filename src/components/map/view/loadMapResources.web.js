import { addProtocol, prewarm } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';
import { MARK_IMAGES } from '../../../config/mapStyle/markImages';
import { readAssetBytes } from '../../../services/assets';

const ARCHIVE_NAME = 'region';
/** These hold the English and Maltese alphabets. */
const PRELOADED_GLYPH_RANGES = ['0-255', '256-511'];

/** Reads the archive whole, because Metro's server does not answer the range requests that PMTiles makes. */
async function registerTiles(tilesAsset) {
  const { buffer } = await readAssetBytes(tilesAsset);
  const archive = new PMTiles({
    getKey: () => ARCHIVE_NAME,
    getBytes: async (offset, length) => ({ data: buffer.slice(offset, offset + length) }),
  });
  await archive.getHeader();
  const protocol = new Protocol();
  protocol.add(archive);
  addProtocol('pmtiles', protocol.tile);
  return `pmtiles://${ARCHIVE_NAME}`;
}

/** Any other range is read on demand. If that fails offline, MapLibre draws its glyphs in a system font. */
async function registerGlyphs({ glyphs, emptyGlyphs }) {
  const reads = Object.values(glyphs)
    .flatMap((assetsByRange) => PRELOADED_GLYPH_RANGES.map((range) => assetsByRange[range]))
    .map(async (asset) => [asset, await readAssetBytes(asset)]);
  const bytesByAsset = new Map(await Promise.all(reads));
  addProtocol('glyphs', async ({ url }) => {
    const [fontStack, range] = url.split('/').slice(-2);
    const asset = glyphs[fontStack][range] ?? emptyGlyphs;
    const bytes = bytesByAsset.get(asset) ?? (await readAssetBytes(asset));
    return { data: bytes.slice().buffer };
  });
  return 'glyphs://{fontstack}/{range}';
}

async function decodeImages() {
  const decodes = Object.entries(MARK_IMAGES).map(async ([name, asset]) => {
    const blob = new Blob([await readAssetBytes(asset)]);
    return [name, await createImageBitmap(blob)];
  });
  return Object.fromEntries(await Promise.all(decodes));
}

/** Serves the region's bundled files to maplibre-gl from memory. Resolves to `{ tilesUrl, glyphsUrl, images }`. */
export async function loadMapResources(region) {
  const loads = [region.tiles ? registerTiles(region.tiles) : null, registerGlyphs(region), decodeImages()];
  // The worker starts while the files download.
  prewarm();
  const [tilesUrl, glyphsUrl, images] = await Promise.all(loads);
  return { tilesUrl, glyphsUrl, images };
}
