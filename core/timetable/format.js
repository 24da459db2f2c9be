// The stored timetable, which docs/feeds.md describes. Any change to its layout or tables needs a new FORMAT_VERSION.
import crc32 from 'crc-32';
import Pbf from 'pbf';

export const STOP_COORDINATE_SCALE = 1e7;
export const SHAPE_COORDINATE_SCALE = 1e5;

const FORMAT_VERSION = 1;
// "WSTT" in ASCII, little-endian.
const MAGIC_NUMBER = 0x54545357;
const HEADER_BYTES = 12;

/** Stored bytes that are damaged or have another format version. */
export class TimetableError extends Error {
  name = 'TimetableError';
}

const computeChecksum = (bytes) => crc32.buf(bytes) >>> 0;

// Differences wrap at 32 bits in both directions, so every Int32 value survives the round trip.
function writeColumn(pbf, values) {
  pbf.writeVarint(values.length);
  let previous = 0;
  for (let index = 0; index < values.length; index++) {
    pbf.writeSVarint((values[index] - previous) | 0);
    previous = values[index];
  }
}

function readColumn(pbf) {
  const values = new Int32Array(pbf.readVarint());
  let value = 0;
  for (let index = 0; index < values.length; index++) {
    value = (value + pbf.readSVarint()) | 0;
    values[index] = value;
  }
  return values;
}

function encodePayload({ properties, tables }) {
  const jsonTables = {};
  const integerColumns = [];
  for (const [tableName, table] of Object.entries(tables)) {
    jsonTables[tableName] = {};
    for (const [columnName, values] of Object.entries(table)) {
      if (values instanceof Int32Array) integerColumns.push([tableName, columnName]);
      else jsonTables[tableName][columnName] = values;
    }
  }
  const pbf = new Pbf();
  pbf.writeString(JSON.stringify({ properties, tables: jsonTables, integerColumns }));
  for (const [tableName, columnName] of integerColumns) writeColumn(pbf, tables[tableName][columnName]);
  return pbf.finish();
}

/** `content` is `{ properties, tables }`: JSON values, and tables whose columns are Int32Arrays or JSON arrays. */
export function encodeTimetable(content) {
  const payload = encodePayload(content);
  const bytes = new Uint8Array(HEADER_BYTES + payload.length);
  const header = new DataView(bytes.buffer);
  header.setUint32(0, MAGIC_NUMBER, true);
  header.setUint32(4, FORMAT_VERSION, true);
  header.setUint32(8, computeChecksum(payload), true);
  bytes.set(payload, HEADER_BYTES);
  return bytes;
}

/** The inverse of `encodeTimetable`. It adds `version`, which identifies the content. */
export function decodeTimetable(bytes) {
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length <= HEADER_BYTES || header.getUint32(0, true) !== MAGIC_NUMBER) {
    throw new TimetableError(`The ${bytes.length} bytes are not a stored timetable`);
  }
  const formatVersion = header.getUint32(4, true);
  if (formatVersion !== FORMAT_VERSION) {
    throw new TimetableError(`The stored timetable has format version ${formatVersion}, expected ${FORMAT_VERSION}`);
  }
  const payload = bytes.subarray(HEADER_BYTES);
  const checksum = header.getUint32(8, true);
  if (checksum !== computeChecksum(payload)) {
    throw new TimetableError('The stored timetable is damaged: its checksum does not match');
  }
  const pbf = new Pbf(payload);
  const { properties, tables, integerColumns } = JSON.parse(pbf.readString());
  for (const [tableName, columnName] of integerColumns) tables[tableName][columnName] = readColumn(pbf);
  return { version: `${FORMAT_VERSION}-${checksum.toString(36)}-${bytes.length.toString(36)}`, properties, tables };
}
