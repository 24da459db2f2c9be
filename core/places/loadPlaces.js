// A Place is `{ id, kind, name, names: { mt, en }, otherNames, lat, lon, locality }`. `otherNames` holds every name
// but `name` that a search should match. `names.mt`, `names.en` and `locality` may be null.
import Pbf from 'pbf';
import { FILE_FIELDS, LOCALITY_FIELDS, PLACE_FIELDS, PLACES_FORMAT_VERSION, UNITS_PER_DEGREE } from './format.js';
import { PLACE_KINDS } from './kinds.js';
import { createLocalityIndex } from './locality.js';

function decodeRing(deltas) {
  const ring = [];
  let latUnits = 0;
  let lonUnits = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    latUnits += deltas[index];
    lonUnits += deltas[index + 1];
    ring.push({ lat: latUnits / UNITS_PER_DEGREE, lon: lonUnits / UNITS_PER_DEGREE });
  }
  return ring;
}

function readLocalityField(field, boundary, pbf) {
  if (field === LOCALITY_FIELDS.name) boundary.name = pbf.readString();
  else if (field === LOCALITY_FIELDS.ring) boundary.rings.push(decodeRing(pbf.readPackedSVarint()));
}

function readPlaceField(field, place, pbf) {
  if (field === PLACE_FIELDS.id) place.id = pbf.readString();
  else if (field === PLACE_FIELDS.kind) place.kind = PLACE_KINDS[pbf.readVarint()];
  else if (field === PLACE_FIELDS.name) place.name = pbf.readString();
  else if (field === PLACE_FIELDS.mtName) place.names.mt = pbf.readString();
  else if (field === PLACE_FIELDS.enName) place.names.en = pbf.readString();
  else if (field === PLACE_FIELDS.otherName) place.otherNames.push(pbf.readString());
  else if (field === PLACE_FIELDS.lat) place.lat = pbf.readSVarint() / UNITS_PER_DEGREE;
  else if (field === PLACE_FIELDS.lon) place.lon = pbf.readSVarint() / UNITS_PER_DEGREE;
  else if (field === PLACE_FIELDS.locality) place.locality = pbf.readString();
}

function createEmptyPlace() {
  return { id: '', kind: '', name: '', names: { mt: null, en: null }, otherNames: [], lat: 0, lon: 0, locality: null };
}

function readFileField(field, file, pbf) {
  if (field === FILE_FIELDS.version) file.version = pbf.readVarint();
  else if (field === FILE_FIELDS.locality) file.boundaries.push(pbf.readMessage(readLocalityField, { rings: [] }));
  else if (field === FILE_FIELDS.place) file.list.push(pbf.readMessage(readPlaceField, createEmptyPlace()));
}

/** Decodes places.pbf. The result's `list` holds the places in descending importance; `findLocality` takes it whole. */
export function loadPlaces(bytes) {
  const { version, list, boundaries } = new Pbf(bytes).readFields(readFileField, { list: [], boundaries: [] });
  if (version !== PLACES_FORMAT_VERSION) {
    throw new Error(`places.pbf is truncated or not format version ${PLACES_FORMAT_VERSION}. Rebuild the region.`);
  }
  return { list, ...createLocalityIndex(boundaries, list) };
}

/** The places of one kind, in descending importance. */
export function getPlacesOfKind(places, kind) {
  return places.list.filter((place) => place.kind === kind);
}
