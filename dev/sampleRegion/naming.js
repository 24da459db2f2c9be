import { GIVEN_NAMES, NOUNS, SAINTS, SURNAMES } from './data/names.js';

function shuffleItems(items, random) {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Returns `getStreetName(town)`, which gives a name that the town has not had yet, until the lists run out. */
export function createStreetNamer(random) {
  const commonNames = [...SAINTS, ...NOUNS].map((names) => `Triq ${names} Street`);
  const personalNames = GIVEN_NAMES.flatMap((givenName) => SURNAMES.map((surname) => `Triq ${givenName} ${surname}`));
  const unusedNamesByTown = new Map();
  return (town) => {
    if (!unusedNamesByTown.get(town)?.length) {
      unusedNamesByTown.set(town, [...shuffleItems(personalNames, random), ...shuffleItems(commonNames, random)]);
    }
    return unusedNamesByTown.get(town).pop();
  };
}

/** Returns `getStopName(excludedNames)`, which cycles through one-word names, as Malta's stops have. */
export function createStopNamer(random) {
  const removePrefix = (names) => names.split('|')[0].replace(/^(\p{Ll}+-|Santa |San |Sant')/u, '');
  const queue = shuffleItems([...[...SAINTS, ...NOUNS].map(removePrefix), ...SURNAMES, ...GIVEN_NAMES], random);
  return (excludedNames) => {
    const index = queue.findIndex((name) => !excludedNames.has(name));
    if (index === -1) throw new Error('Every stop name is excluded. Add words to data/names.js.');
    const [name] = queue.splice(index, 1);
    queue.push(name);
    return name;
  };
}
