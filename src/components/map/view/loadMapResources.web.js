import { addProtocol, prewarm } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { MARK_IMAGES } from '../../../config/mapStyle/markImages';
import { readAssetBytes } from '../../../services/assets';

const ARCHIVE_NAME = 'region';

/** Reads the archive whole, because Metro's server does not answer the range requests that PMTiles makes. */
async function registerTiles(tilesAsset) {
  const file = new File([await readAssetBytes(tilesAsset)], ARCHIVE_NAME);
  const protocol = new Protocol();
  protocol.add(new PMTiles(new FileSource(file)));
  addProtocol('pmtiles', protocol.tile);
  return `pmtiles://${ARCHIVE_NAME}`;
}

/** Reads every range at once, so that a label first drawn while offline still has its glyphs. */
async function registerGlyphs({ glyphs, emptyGlyphs }) {
  const reads = Object.entries(glyphs).flatMap(([fontStack, ranges]) =>
    Object.entries(ranges).map(async ([range, asset]) => [
      `glyphs://${fontStack}/${range}`,
      await readAssetBytes(asset),
    ]),
  );
  const [emptyBytes, ...entries] = await Promise.all([readAssetBytes(emptyGlyphs), ...reads]);
  const bytesByUrl = new Map(entries);
  addProtocol('glyphs', async ({ url }) => ({ data: (bytesByUrl.get(url) ?? emptyBytes).slice().buffer }));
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
  // The worker starts while the files download.
  prewarm();
  const [tilesUrl, glyphsUrl, images] = await Promise.all([
    region.tiles ? registerTiles(region.tiles) : null,
    registerGlyphs(region),
    decodeImages(),
  ]);
  return { tilesUrl, glyphsUrl, images };
}
