/** Place kinds in descending importance. The index of a kind is its code in places.pbf. */
export const PLACE_KINDS = [
  'town',
  'airport',
  'cruise_terminal',
  'ferry_terminal',
  'neighbourhood',
  'hospital',
  'beach',
  'landmark',
  'education',
  'hotel',
  'park',
  'church',
  'shop',
  'street',
];
