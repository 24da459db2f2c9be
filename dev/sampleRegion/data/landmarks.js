// Real landmarks at approximate positions. A name is "Maltese" or "Maltese|English".

export const AREAS = [
  { name: 'Għawdex|Gozo', place: 'island', lat: 36.044, lon: 14.241 },
  { name: 'Kemmuna|Comino', place: 'island', lat: 36.011, lon: 14.337 },
  { name: 'Paceville', place: 'suburb', lat: 35.9235, lon: 14.4905 },
  { name: 'Buġibba', place: 'suburb', lat: 35.9525, lon: 14.4185 },
  { name: 'Tigné', place: 'suburb', lat: 35.9085, lon: 14.5105 },
];

export const BAYS = [
  { name: 'Il-Port il-Kbir|Grand Harbour', lat: 35.8937, lon: 14.5168 },
  { name: 'Marsamxett|Marsamxett Harbour', lat: 35.8992, lon: 14.5035 },
  { name: "Il-Bajja ta' San Ġiljan|St Julian's Bay", lat: 35.9195, lon: 14.4975 },
  { name: 'Il-Bajja tal-Mellieħa|Mellieħa Bay', lat: 35.974, lon: 14.363 },
  { name: "Il-Bajja ta' Marsaxlokk|Marsaxlokk Bay", lat: 35.825, lon: 14.547 },
  { name: "Il-Fliegu ta' Kemmuna|Comino Channel", lat: 35.996, lon: 14.34 },
];

export const BEACHES = [
  { name: 'L-Għadira|Għadira Beach', lat: 35.9705, lon: 14.352 },
  { name: 'Ir-Ramla tal-Mixquqa|Golden Bay', lat: 35.9325, lon: 14.344 },
  { name: 'Il-Bajja s-Sabiħa|Pretty Bay', lat: 35.824, lon: 14.531 },
  { name: "Il-Bajja ta' San Ġorġ|St George's Bay", lat: 35.926, lon: 14.489 },
  { name: 'Ir-Ramla l-Ħamra|Ramla Bay', lat: 36.0615, lon: 14.284 },
  { name: "Il-Bajja ta' San Tumas|St Thomas Bay", lat: 35.852, lon: 14.565 },
  { name: 'Il-Bajja tal-Balluta|Balluta Bay', lat: 35.9155, lon: 14.4945 },
];

export const FORTS = [
  { name: "Forti Sant'Iermu|Fort St Elmo", lat: 35.9017, lon: 14.5192, radiusMetres: 98 },
  { name: 'Forti Manoel|Fort Manoel', lat: 35.9028, lon: 14.5055, radiusMetres: 120 },
  { name: 'Forti Rikażli|Fort Ricasoli', lat: 35.8972, lon: 14.526, radiusMetres: 115 },
  { name: "Forti Sant'Anġlu|Fort St Angelo", lat: 35.8917, lon: 14.519, radiusMetres: 90 },
  { name: 'Forti Tigné|Fort Tigné', lat: 35.9062, lon: 14.5145, radiusMetres: 65 },
];

export const BREAKWATERS = [
  [
    [35.9024, 14.5203],
    [35.9024, 14.5228],
    [35.9015, 14.5252],
  ],
  [
    [35.8979, 14.5247],
    [35.8992, 14.5238],
  ],
];

export const MANOEL_ISLAND = {
  laneName: 'Triq il-Forti Manoel|Fort Manoel Road',
  lane: [
    [35.9033, 14.4962],
    [35.9036, 14.4995],
    [35.9034, 14.5008],
    [35.9028, 14.5047],
  ],
  path: [
    [35.9045, 14.5012],
    [35.9044, 14.5048],
    [35.9036, 14.5072],
    [35.9013, 14.5058],
    [35.9019, 14.5028],
  ],
};

const CHURCH = { building: 'church', amenity: 'place_of_worship', tourism: 'attraction' };
const ATTRACTION = { building: 'yes', tourism: 'attraction' };
const HOSPITAL = { building: 'hospital', amenity: 'hospital' };
const MARKET = { building: 'retail', shop: 'mall' };
const UNIVERSITY = { building: 'university', amenity: 'university' };
const GARDEN = { leisure: 'garden' };
const SQUARE = { place: 'square' };

/** Each fills the block at `[column, row]` of the capital's grid. `stopName` names the nearest bus stop. */
export const VALLETTA_LANDMARKS = [
  { name: 'Il-Parlament|Parliament House', block: [0, -1], tags: ATTRACTION },
  { name: "Berġa ta' Kastilja|Auberge de Castille", block: [1, -3], tags: ATTRACTION, stopName: 'Kastilja' },
  { name: "Il-Barrakka ta' Fuq|Upper Barrakka Gardens", block: [1, -6], tags: GARDEN, stopName: 'Barrakka' },
  { name: "Il-Barrakka t'Isfel|Lower Barrakka Gardens", block: [8, -7], tags: GARDEN, stopName: 'Mediterran' },
  { name: 'Ġnien Hastings|Hastings Gardens', block: [0, 3], tags: GARDEN, stopName: 'Hastings' },
  { name: "Kon-Katidral ta' San Ġwann|St John's Co-Cathedral", block: [3, -2], tags: CHURCH },
  { name: "Misraħ San Ġorġ|St George's Square", block: [5, 0], tags: SQUARE },
  { name: "Il-Palazz tal-Granmastru|Grandmaster's Palace", block: [5, -1], tags: ATTRACTION, stopName: 'Palazz' },
  { name: 'Is-Suq tal-Belt|Valletta Market', block: [5, -3], tags: MARKET },
  { name: 'Teatru Manoel|Manoel Theatre', block: [5, 3], tags: ATTRACTION, stopName: 'Teatru' },
  { name: "Ġnien Sant'Iermu|St Elmo Gardens", block: [10, -1], tags: GARDEN },
  { name: 'Funtana tat-Tritoni|Triton Fountain', block: [-1, 0], tags: { ...SQUARE, tourism: 'attraction' } },
  { name: 'Il-Mall|The Mall', block: [-3, 1], tags: GARDEN, stopName: 'Mall' },
  { name: 'Il-Fosos|The Granaries', block: [-4, 0], tags: SQUARE },
  { name: 'Ġnien Argotti|Argotti Gardens', block: [-8, 2], tags: GARDEN, stopName: 'Argotti' },
];

/** Each fills the nearest town block. */
export const TOWN_LANDMARKS = [
  { name: 'Sptar Mater Dei|Mater Dei Hospital', lat: 35.902, lon: 14.477, tags: HOSPITAL },
  { name: "L-Università ta' Malta|University of Malta", lat: 35.9028, lon: 14.4835, tags: UNIVERSITY },
  { name: 'Ir-Rotunda tal-Mosta|Mosta Rotunda', lat: 35.9102, lon: 14.4262, tags: CHURCH, stopName: 'Rotunda' },
  { name: 'Il-Katidral tal-Imdina|Mdina Cathedral', lat: 35.8862, lon: 14.404, tags: CHURCH },
  { name: "Ġnien Sant'Anton|San Anton Gardens", lat: 35.8935, lon: 14.4465, tags: GARDEN, stopName: 'Anton' },
  {
    name: "L-Ipoġew ta' Ħal Saflieni|Ħal Saflieni Hypogeum",
    lat: 35.8697,
    lon: 14.507,
    tags: ATTRACTION,
    stopName: 'Ipoġew',
  },
  { name: 'Il-Mużew Marittimu|Maritime Museum', lat: 35.8878, lon: 14.5215, tags: ATTRACTION },
  { name: 'Ġnien Indipendenza|Independence Gardens', lat: 35.917, lon: 14.501, tags: GARDEN, stopName: 'Exiles' },
  { name: 'Iċ-Ċittadella|The Citadel', lat: 36.0465, lon: 14.2395, tags: ATTRACTION, stopName: 'Ċittadella' },
  { name: "L-Isptar t'Għawdex|Gozo General Hospital", lat: 36.0405, lon: 14.244, tags: HOSPITAL, stopName: 'Sptar' },
];

export const RURAL_LANDMARKS = [
  { name: 'Ħaġar Qim', lat: 35.8278, lon: 14.4422 },
  { name: "L-Irdum ta' Ħad-Dingli|Dingli Cliffs", lat: 35.853, lon: 14.381 },
  { name: 'It-Torri l-Aħmar|The Red Tower', lat: 35.9747, lon: 14.343 },
  { name: "Santwarju ta' Pinu|Ta' Pinu Sanctuary", lat: 36.0617, lon: 14.215 },
  { name: 'Il-Ġgantija|Ġgantija Temples', lat: 36.0472, lon: 14.269 },
  { name: "Il-Park Nazzjonali ta' Ta' Qali|Ta' Qali National Park", lat: 35.8945, lon: 14.42 },
];

export const CRUISE_TERMINAL = { name: 'Terminal tal-Kruċieri|Valletta Cruise Terminal', lat: 35.8902, lon: 14.5088 };
