import Pbf from 'pbf';
import { FILE_FIELDS, LOCALITY_FIELDS, PLACE_FIELDS, PLACES_FORMAT_VERSION, UNITS_PER_DEGREE } from './format.js';
import { PLACE_KINDS } from './kinds.js';

const convertToUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

function encodeRing(ring) {
  const coordinates = ring.flatMap(({ lat, lon }) => [convertToUnits(lat), convertToUnits(lon)]);
  return coordinates.map((value, index) => value - (coordinates[index - 2] ?? 0));
}

function writeLocality({ name, rings }, pbf) {
  pbf.writeStringField(LOCALITY_FIELDS.name, name);
  for (const ring of rings) pbf.writePackedSVarint(LOCALITY_FIELDS.ring, encodeRing(ring));
}

function writePlace(place, pbf) {
  pbf.writeStringField(PLACE_FIELDS.id, place.id);
  pbf.writeVarintField(PLACE_FIELDS.kind, PLACE_KINDS.indexOf(place.kind));
  pbf.writeStringField(PLACE_FIELDS.name, place.name);
  if (place.names.mt) pbf.writeStringField(PLACE_FIELDS.mtName, place.names.mt);
  if (place.names.en) pbf.writeStringField(PLACE_FIELDS.enName, place.names.en);
  for (const otherName of place.otherNames) pbf.writeStringField(PLACE_FIELDS.otherName, otherName);
  pbf.writeSVarintField(PLACE_FIELDS.lat, convertToUnits(place.lat));
  pbf.writeSVarintField(PLACE_FIELDS.lon, convertToUnits(place.lon));
  if (place.locality) pbf.writeStringField(PLACE_FIELDS.locality, place.locality);
}

/** Encodes the Place array `list` and the council `boundaries`, each `{ name, rings }`, as the bytes of places.pbf. */
export function encodePlaces({ list, boundaries }) {
  const pbf = new Pbf();
  for (const boundary of boundaries) pbf.writeMessage(FILE_FIELDS.locality, writeLocality, boundary);
  for (const place of list) pbf.writeMessage(FILE_FIELDS.place, writePlace, place);
  // The version is written last, so that a truncated file fails the version check.
  pbf.writeVarintField(FILE_FIELDS.version, PLACES_FORMAT_VERSION);
  return pbf.finish();
}
