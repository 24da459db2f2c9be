import { S2PMTilesWriter, TileType, zxyToTileID } from 's2-pmtiles';

// Byte offsets in the PMTiles version 3 header.
const BOUNDS_OFFSET = 102;
const CENTRE_ZOOM_OFFSET = 118;
const CENTRE_OFFSET = 119;
const HEADER_UNITS_PER_DEGREE = 1e7;
const CENTRE_ZOOM = 10;

/** s2-pmtiles leaves the bounds at zero, and MapLibre requests no tile outside them. */
function writeHeaderBounds(archive, bounds) {
  const writeDegrees = (values, offset) =>
    values.forEach((degrees, index) =>
      archive.writeInt32LE(
        Math.round(degrees * HEADER_UNITS_PER_DEGREE),
        offset + index * Int32Array.BYTES_PER_ELEMENT,
      ),
    );
  const [west, south, east, north] = bounds;
  writeDegrees(bounds, BOUNDS_OFFSET);
  archive.writeUInt8(CENTRE_ZOOM, CENTRE_ZOOM_OFFSET);
  writeDegrees([(west + east) / 2, (south + north) / 2], CENTRE_OFFSET);
}

/** An s2-pmtiles Writer in memory. The library's BufferWriter awaits once for each byte. */
function createMemoryWriter() {
  let chunks = [];
  const appendChunk = (bytes) => chunks.push(bytes);
  const getBytes = () => {
    chunks = [Buffer.concat(chunks)];
    return chunks[0];
  };
  return {
    append: appendChunk,
    appendSync: appendChunk,
    write: (bytes, offset) => getBytes().set(bytes, offset),
    getBytes,
  };
}

/** Encodes the tiles of `cutTiles` as a gzip-compressed PMTiles archive. */
export async function encodeArchive(tiles, { bounds, credit, layerIds }) {
  const getTileId = ({ zoom, x, y }) => zxyToTileID(zoom, x, y);
  const memoryWriter = createMemoryWriter();
  const archiveWriter = new S2PMTilesWriter(memoryWriter, TileType.Pbf);
  for (const { zoom, x, y, bytes } of tiles.toSorted((first, second) => getTileId(first) - getTileId(second))) {
    await archiveWriter.writeTileXYZ(zoom, x, y, bytes);
  }
  await archiveWriter.commit({ attribution: credit, vector_layers: layerIds.map((id) => ({ id, fields: {} })) });
  const archive = memoryWriter.getBytes();
  writeHeaderBounds(archive, bounds);
  return archive;
}
