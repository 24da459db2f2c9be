import { createVocabulary, internWord } from './vocabulary.js';
import { splitIntoWords } from './words.js';

const JOINED_NAME_KEY_LENGTH = 2;

export function getJoinedNameKey(joinedName) {
  return joinedName.slice(0, JOINED_NAME_KEY_LENGTH);
}

/** One document per name of each entry, in descending weight. Grouping is much quicker than sorting on Hermes. */
function listDocuments(entries, analyseText) {
  const documentsByWeight = new Map();
  entries.forEach((entry, order) => {
    for (const { text, weight, context } of entry.names) {
      const { wordIds, joinedName } = analyseText(text);
      const contextWordIds = analyseText(context).wordIds;
      if (!documentsByWeight.has(weight)) documentsByWeight.set(weight, []);
      documentsByWeight.get(weight).push({ entry, order, text, weight, wordIds, contextWordIds, joinedName });
    }
  });
  const weights = [...documentsByWeight.keys()].sort((first, second) => second - first);
  return weights.flatMap((weight) => documentsByWeight.get(weight));
}

/** Builds an inverted index over `entries` (see searchEntries.js). */
export function buildSearchIndex(entries) {
  const vocabulary = createVocabulary();
  const analysisByText = new Map();

  function analyseText(text) {
    let analysis = analysisByText.get(text);
    if (!analysis) {
      const words = splitIntoWords(text);
      analysis = { wordIds: words.map((word) => internWord(vocabulary, word)), joinedName: words.join('') };
      analysisByText.set(text, analysis);
    }
    return analysis;
  }

  const documents = listDocuments(entries, analyseText);
  const documentsByWordId = vocabulary.words.map(() => []);
  const documentsByJoinedNameKey = new Map();
  for (const document of documents) {
    for (const wordId of document.wordIds.concat(document.contextWordIds)) {
      const wordDocuments = documentsByWordId[wordId];
      if (wordDocuments.length === 0 || wordDocuments[wordDocuments.length - 1] !== document)
        wordDocuments.push(document);
    }
    const key = getJoinedNameKey(document.joinedName);
    if (!documentsByJoinedNameKey.has(key)) documentsByJoinedNameKey.set(key, []);
    documentsByJoinedNameKey.get(key).push(document);
  }
  return { vocabulary, documentsByWordId, documentsByJoinedNameKey };
}
