import { createVocabulary, internWord } from './vocabulary.js';
import { splitIntoWords } from './words.js';

/**
 * Builds an inverted index over `entries` (see searchEntries.js). Each name of an entry is one document, so the words
 * of a Maltese name are never combined with those of an English one.
 */
export function buildSearchIndex(entries) {
  const vocabulary = createVocabulary();
  const documentsByWordId = [];
  const wordIdsByText = new Map();
  const documentsByInitial = new Map();

  function getWordIds(text) {
    let wordIds = wordIdsByText.get(text);
    if (!wordIds) {
      wordIds = splitIntoWords(text).map((word) => internWord(vocabulary, word));
      wordIdsByText.set(text, wordIds);
    }
    return wordIds;
  }

  function addDocument(document) {
    for (const wordId of document.wordIds) (documentsByWordId[wordId] ??= []).push(document);
    for (const wordId of document.contextWordIds) (documentsByWordId[wordId] ??= []).push(document);
    const initial = document.joinedName[0];
    if (documentsByInitial.has(initial)) documentsByInitial.get(initial).push(document);
    else documentsByInitial.set(initial, [document]);
  }

  entries.forEach((entry, entryOrder) => {
    const contextWordIds = getWordIds(entry.context);
    for (const { text, weight } of entry.names) {
      const wordIds = getWordIds(text);
      const joinedName = wordIds.map((wordId) => vocabulary.words[wordId]).join('');
      addDocument({ entry, entryOrder, text, weight, wordIds, contextWordIds, joinedName });
    }
  });
  return { vocabulary, documentsByWordId, documentsByInitial };
}
