// A minimal .osm.pbf writer. The field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

const encodeDeltas = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));

function encodeMessage(writeFields) {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeFileBlock(type, content) {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodePrimitiveBlock(osm) {
  const strings = [''];
  const getStringIndex = (text) => (strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1);

  function writeTags(tags, pbf) {
    pbf.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
    pbf.writePackedVarint(3, Object.values(tags).map(getStringIndex));
  }

  function writeNode({ id, tags, lat, lon }, pbf) {
    pbf.writeSVarintField(1, id);
    writeTags(tags, pbf);
    pbf.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
    pbf.writeSVarintField(9, Math.round(lon * UNITS_PER_DEGREE));
  }

  function writeWay({ id, tags, refs }, pbf) {
    pbf.writeVarintField(1, id);
    writeTags(tags, pbf);
    pbf.writePackedSVarint(8, encodeDeltas(refs));
  }

  function writeRelation({ id, tags, members }, pbf) {
    const roleIndexes = members.map(({ role }) => getStringIndex(role));
    const typeCodes = members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    pbf.writeVarintField(1, id);
    writeTags(tags, pbf);
    pbf.writePackedVarint(8, roleIndexes);
    pbf.writePackedSVarint(9, encodeDeltas(members.map(({ ref }) => ref)));
    pbf.writePackedVarint(10, typeCodes);
  }

  const encodeGroup = (field, writeElement, elements) =>
    encodeMessage((pbf) => elements.forEach((element) => pbf.writeMessage(field, writeElement, element)));
  const groups = [
    encodeGroup(1, writeNode, osm.nodes),
    encodeGroup(3, writeWay, osm.ways),
    encodeGroup(4, writeRelation, osm.relations),
  ];
  const stringTable = encodeMessage((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  return encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    for (const group of groups) pbf.writeBytesField(2, group);
  });
}

export function encodeOsmPbf(osm) {
  const headerBlock = encodeMessage((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    encodeFileBlock('OSMHeader', headerBlock),
    encodeFileBlock('OSMData', encodePrimitiveBlock(osm)),
  ]);
}
