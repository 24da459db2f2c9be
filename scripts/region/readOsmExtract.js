import { readFile } from 'node:fs/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

const NANODEGREES_PER_DEGREE = 1e9;
const NO_TAGS = Object.freeze({});

async function readExtractBytes(osmPath) {
  try {
    return await readFile(osmPath);
  } catch (cause) {
    throw new Error(`Cannot read the OpenStreetMap extract ${osmPath} (${cause.code}).`, { cause });
  }
}

/** Returns the header block followed by every element of the file. */
async function parseExtract(bytes, osmPath) {
  try {
    // The parser throws synchronously from write(), which a piped file stream would turn into an uncaught exception.
    const parser = new OSMTransform();
    parser.end(bytes);
    return (await parser.toArray()).flat();
  } catch (cause) {
    throw new Error(`${osmPath} is damaged or is not an OpenStreetMap .osm.pbf file.`, { cause });
  }
}

/**
 * Reads an .osm.pbf file into `{ nodes, ways, relations, bounds }`: three Maps by id, and the bounds in the file's
 * header or null. Ways and relations may refer to elements that lie outside the extract.
 */
export async function readOsmExtract(osmPath) {
  const elements = await parseExtract(await readExtractBytes(osmPath), osmPath);
  const osm = { nodes: new Map(), ways: new Map(), relations: new Map(), bounds: null };
  for (const { type, id, lat, lon, refs, members, bbox, tags = NO_TAGS } of elements) {
    if (type === 'node') osm.nodes.set(id, { id, lat, lon, tags });
    else if (type === 'way') osm.ways.set(id, { id, refs, tags });
    else if (type === 'relation') osm.relations.set(id, { id, members, tags });
    else if (bbox)
      osm.bounds = [bbox.left, bbox.bottom, bbox.right, bbox.top].map((edge) => edge / NANODEGREES_PER_DEGREE);
  }
  if (osm.nodes.size === 0) throw new Error(`${osmPath} contains no OpenStreetMap nodes.`);
  return osm;
}
