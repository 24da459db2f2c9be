// A document is one name of one entry: `{ entry, order, weight, name, context }`. The last two are analysed texts:
// `{ text, wordIds, significantWordIds, joinedWords }`.
import { appendToGroup } from './groups.js';
import { createVocabulary, internWord } from './vocabulary.js';
import { isStopWord, splitIntoWords } from './words.js';

// A query shorter than this matches a joined name only in full.
const JOINED_KEY_LENGTH = 4;

export function getJoinedKey(joinedWords) {
  return joinedWords.slice(0, JOINED_KEY_LENGTH);
}

function createTextAnalyser(vocabulary) {
  const analysisByText = new Map();
  return function analyseText(text) {
    let analysis = analysisByText.get(text);
    if (analysis) return analysis;

    const words = splitIntoWords(text);
    analysis = { text, wordIds: [], significantWordIds: [], joinedWords: words.join('') };
    for (const word of words) {
      const wordId = internWord(vocabulary, word);
      if (analysis.wordIds.includes(wordId)) continue;
      analysis.wordIds.push(wordId);
      if (!isStopWord(word)) analysis.significantWordIds.push(wordId);
    }
    analysisByText.set(text, analysis);
    return analysis;
  };
}

/** The documents in descending weight. There are few distinct weights, so grouping is much quicker than sorting. */
function listDocuments(entries, analyseText) {
  const documentsByWeight = new Map();
  entries.forEach((entry, order) => {
    for (const { text, weight, context } of entry.names) {
      const document = { entry, order, weight, name: analyseText(text), context: analyseText(context) };
      appendToGroup(documentsByWeight, weight, document);
    }
  });
  const weights = [...documentsByWeight.keys()].sort((first, second) => second - first);
  return weights.flatMap((weight) => documentsByWeight.get(weight));
}

/** Builds an inverted index over `entries` (see searchEntries.js). Every list of documents is in descending weight. */
export function buildSearchIndex(entries) {
  const vocabulary = createVocabulary();
  const documents = listDocuments(entries, createTextAnalyser(vocabulary));
  const postings = { name: new Map(), context: new Map() };
  const documentsByJoinedKey = new Map();
  for (const document of documents) {
    for (const wordId of document.name.wordIds) appendToGroup(postings.name, wordId, document);
    for (const wordId of document.context.significantWordIds) appendToGroup(postings.context, wordId, document);
    appendToGroup(documentsByJoinedKey, getJoinedKey(document.name.joinedWords), document);
  }
  const documentCounts = new Int32Array(vocabulary.words.length);
  for (const documentsByWordId of Object.values(postings)) {
    documentsByWordId.forEach((wordDocuments, wordId) => (documentCounts[wordId] += wordDocuments.length));
  }
  return { vocabulary, postings, documentCounts, documentsByJoinedKey };
}
