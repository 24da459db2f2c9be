// The stored street graph: one protobuf message of packed integer columns. Field 1 is the format version, field 2 the
// line geometry (see lineIndex.js), and the fields from 3 on are COLUMN_NAMES in order.
import Pbf from 'pbf';

const FORMAT_VERSION = 1;
const VERSION_FIELD = 1;
const GEOMETRY_FIELD = 2;
const FIRST_COLUMN_FIELD = 3;

const COLUMN_NAMES = [
  'edgeStartVertices',
  'edgeEndVertices',
  'edgeCentimetres',
  'edgeFlags',
  'geometryOffsets',
  'cellRows',
  'cellColumns',
  'cellOffsets',
  'cellLineIndexes',
];

/** Edge flag: the edge has no steps. */
export const IS_STEP_FREE = 1;
/** Edge flag: a walk may start or end on the edge. */
export const IS_SNAP_TARGET = 2;
/** Edge flag: a step-free walk may start or end on the edge. */
export const IS_STEP_FREE_SNAP_TARGET = 4;

/** A column is its length followed by the differences between consecutive values. */
function writeColumn(values, pbf) {
  pbf.writeSVarint(values.length);
  values.forEach((value, index) => pbf.writeSVarint(index === 0 ? value : value - values[index - 1]));
}

function readColumn(bytes) {
  const pbf = new Pbf(bytes);
  const length = pbf.readSVarint();
  const values = new Int32Array(length);
  let value = 0;
  for (let index = 0; index < length; index++) {
    value += pbf.readSVarint();
    values[index] = value;
  }
  return values;
}

/** Encodes `{ geometry, ...columns }`. */
export function encodeStreetData(data) {
  const pbf = new Pbf();
  pbf.writeVarintField(VERSION_FIELD, FORMAT_VERSION);
  pbf.writeBytesField(GEOMETRY_FIELD, data.geometry);
  COLUMN_NAMES.forEach((name, index) => pbf.writeMessage(FIRST_COLUMN_FIELD + index, writeColumn, data[name]));
  return pbf.finish();
}

export function decodeStreetData(bytes) {
  const pbf = new Pbf(bytes);
  const version = bytes.length > 1 && pbf.readVarint() >> 3 === VERSION_FIELD ? pbf.readVarint() : null;
  if (version !== FORMAT_VERSION) {
    throw new Error(`The street graph has format version ${version}, expected ${FORMAT_VERSION}. Rebuild the region.`);
  }

  const bytesByField = pbf.readFields((field, fields) => fields.set(field, pbf.readBytes()), new Map());
  if (pbf.pos !== bytes.length || bytesByField.size !== 1 + COLUMN_NAMES.length) {
    throw new Error('The street graph is truncated. Rebuild the region.');
  }
  const columns = COLUMN_NAMES.map((name, index) => [name, readColumn(bytesByField.get(FIRST_COLUMN_FIELD + index))]);
  return { geometry: bytesByField.get(GEOMETRY_FIELD), ...Object.fromEntries(columns) };
}
