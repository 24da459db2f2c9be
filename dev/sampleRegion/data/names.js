// Word lists for invented names. A name is "Maltese" or "Maltese|English".

const splitList = (text) => text.trim().split(/\s*[,\n]\s*/);

export const SAINTS = splitList(`
  San Ġużepp|St Joseph, Santa Marija|St Mary, San Pietru|St Peter, Santa Katarina|St Catherine, San Ġorġ|St George
  San Mikiel|St Michael, Sant'Andrija|St Andrew, Santa Rita|St Rita, San Franġisk|St Francis, San Luqa|St Luke
  Sant'Agata|St Agatha, San Bastjan|St Sebastian, San Mark|St Mark, Santa Tereża|St Theresa, San Tumas|St Thomas
  Sant'Antnin|St Anthony, San Filep|St Philip, Santa Margerita|St Margaret, San Martin|St Martin, San Rokku|St Roque
`);

/** Nouns with their article, for streets ("Triq il-Mitħna") and, without it, for stops ("Mitħna"). */
export const NOUNS = splitList(`
  il-Mitħna|Windmill, il-Knisja|Church, l-Iskola|School, is-Suq|Market, il-Ġnien|Garden, il-Kappella|Chapel
  il-Barriera|Quarry, l-Għajn|Spring, il-Bir|Well, is-Salib|Cross, l-Istazzjon|Station, il-Kunvent|Convent
  iż-Żebbuġa|Olive, il-Ħarruba|Carob, it-Tin|Fig, il-Larinġ|Orange, il-Lumi|Lemon, id-Dielja|Vine, il-Palma|Palm
  il-Ward|Rose, il-Ġiżimin|Jasmine, il-Lewż|Almond, iż-Żnuber|Pine, is-Sagħtar|Thyme, ir-Rand|Laurel, il-Ballut|Oak
  iċ-Ċipress|Cypress, in-Narċis|Narcissus, il-Ġilju|Lily, il-Qamħ|Wheat, il-Qoton|Cotton, l-Għasel|Honey
  il-Merill|Thrush, il-Gawwija|Seagull, l-Alwetta|Lark, il-Bies|Falcon, il-Ħuttafa|Swallow, il-Gardell|Goldfinch
  is-Sajjieda|Fishermen, il-Bdiewa|Farmers, il-Bennejja|Masons, il-Kavallieri|Knights, il-Baħrin|Sailors
  il-Ħaddieda|Smiths, l-Insiġ|Weavers, il-Furnar|Baker, l-Emigranti|Emigrants, il-Pellegrini|Pilgrims
  il-Paċi|Peace, il-Ħelsien|Freedom, l-Għaqda|Union, it-Tama|Hope, il-Ħbiberija|Friendship, l-Ewropa|Europe
  il-Kastell|Castle, is-Sur|Bastion, il-Pont|Bridge, l-Arkata|Arch, il-Fanal|Lantern, l-Arloġġ|Clock
  il-Qanpiena|Bell, il-Banda|Band, il-Festa|Feast, il-Posta|Post, il-Librerija|Library, il-Kulleġġ|College
  il-Grigal|Gregale, il-Majjistral|Mistral, ix-Xlokk|Sirocco, ix-Xemx|Sun, il-Qamar|Moon, il-Kewkba|Star
  iż-Żerniq|Dawn, l-Għolja|Hill, il-Blata|Rock, l-Għar|Cave, il-Witja|Plain, ir-Razzett|Farmhouse, il-Girna|Hut
  il-Luzzu|Luzzu, l-Ankra|Anchor, il-Qlugħ|Sails, il-Melħ|Salt, il-Qroll|Coral, il-Bizzilla|Lace, il-Fidda|Silver
  ir-Rummien|Pomegranate, il-Kappar|Caper, il-Bużbież|Fennel, in-Nagħniegħ|Mint, il-Klin|Rosemary, il-Ħawħ|Peach
  l-Akwedott|Aqueduct, il-Ġibjun|Reservoir, in-Niċċa|Niche, il-Loġġa|Loggia, il-Kuruna|Crown, il-Gallarija|Balcony
  il-Parroċċa|Parish, l-Oratorju|Oratory, il-Każin|Club, il-Grawnd|Ground, it-Tarzna|Dockyard, il-Maħżen|Warehouse
`);

export const GIVEN_NAMES = splitList(`
  Ġużeppi, Karmenu, Marija, Pawlu, Ġanni, Wiġi, Salvu, Ninu, Roża, Tumas, Indrì, Ċensu, Anni, Mikiel, Lorenzo, Klara
`);

export const SURNAMES = splitList(`
  Abela, Agius, Aquilina, Azzopardi, Bonnici, Borg, Briffa, Bugeja, Busuttil, Buttigieg, Calleja, Camilleri, Caruana
  Cassar, Cauchi, Cutajar, Debono, Ellul, Falzon, Farrugia, Fenech, Formosa, Galea, Gatt, Gauci, Grech, Magro, Mallia
  Micallef, Mifsud, Mizzi, Muscat, Pace, Portelli, Psaila, Saliba, Sammut, Scerri, Schembri, Sciberras, Spiteri, Tabone
  Tanti, Vassallo, Vella, Xerri, Xuereb, Zahra, Zammit, Zerafa
`);

/** Invented hotels, keyed by the town or waypoint that they are near. */
export const HOTELS = {
  Valletta: splitList('Palazzo Merill, The Lantern House, Casa Bizzilla, Auberge Santa Klara, The Sixth Bastion'),
  Floriana: splitList('Granary Court Hotel, The Harbour Gate'),
  Sliema: splitList(`
    The Gregale, Hotel Ankra, Creekside Suites, The Limestone, Balcony Bay Hotel, Hotel Żerniq, The Coral Strand
  `),
  'San Ġiljan': splitList(`
    The Mistral Grand, Blue Luzzu Hotel, Hotel Kewkba, Tamarisk Bay Resort, The Falconer, Villa Ġiżimin, Saltpan Suites
  `),
  Gżira: splitList('The Yardarm Hotel, Hotel Gawwija, Marina Lights Hotel'),
  'San Pawl il-Baħar': splitList(`
    Sea Fennel Resort, Hotel Qroll, The Shipwright, Sundial Bay Hotel, Palm Terrace Hotel, Hotel Majjistral
  `),
  Mellieħa: splitList('Honey Ridge Hotel, The Thyme Resort, Carob Grove Hotel, Dune View Suites'),
  Mdina: splitList('Palazzo Alwetta'),
  Rabat: splitList('The Cloister Inn'),
  Birgu: splitList('The Galley House, Casa Fidda'),
  Marsaskala: splitList('Hotel Xlokk, Inlet View Hotel'),
  Marsaxlokk: splitList('The Net Loft'),
  Gudja: splitList('Skylark Airport Hotel'),
  Victoria: splitList('Three Hills Hotel, Dar il-Qanpiena'),
  Marsalforn: splitList("Hotel Melħ, The Nymph's Rest"),
  Għajnsielem: splitList('Channel Watch Hotel'),
};
