// Field numbers of places.pbf, a Protocol Buffers message. docs/region.md has the schema.

export const PLACES_FORMAT_VERSION = 1;
export const UNITS_PER_DEGREE = 1e6;

export const FILE_FIELDS = { version: 1, locality: 2, place: 3 };
export const LOCALITY_FIELDS = { name: 1, ring: 2 };
export const PLACE_FIELDS = {
  id: 1,
  kind: 2,
  name: 3,
  mtName: 4,
  enName: 5,
  otherName: 6,
  lat: 7,
  lon: 8,
  locality: 9,
};
