import {
  getMaxWordScore,
  JOINED_NAME_POINTS,
  MAX_PROXIMITY_POINTS,
  scoreJoinedName,
  scoreProximity,
  scoreWords,
} from './scoring.js';
import { getJoinedKey } from './searchIndex.js';
import { createTopMatches } from './topMatches.js';
import { matchTerm, MIN_FUZZY_TERM_LENGTH } from './vocabulary.js';
import { isStopWord, splitIntoWords } from './words.js';

const MAX_TERM_COUNT = 10;
const LONG_QUERY_TERM_COUNT = 3;

function buildTerm({ vocabulary, documentCounts }, word) {
  const { wordIds, qualities } = matchTerm(vocabulary, word);
  const documentCount = wordIds.reduce((sum, wordId) => sum + documentCounts[wordId], 0);
  return { word, wordIds, qualities, documentCount };
}

/** The significant terms among the first `leadingCount`, or every term when there is none. */
function selectRequiredTerms(terms, leadingCount) {
  const significantTerms = terms.slice(0, leadingCount).filter(({ word }) => !isStopWord(word));
  return significantTerms.length > 0 ? significantTerms : terms;
}

/** Any term of a long query may be a house number or the like. A short term may hide a typo, as in "ra qali". */
function listOmissibleTerms(terms) {
  if (terms.length >= LONG_QUERY_TERM_COUNT) return terms;
  return terms.length > 1 ? terms.filter(({ word }) => word.length < MIN_FUZZY_TERM_LENGTH) : [];
}

/** Adds those of `documents` that `scoreText` matches to the top matches. `scoreText` never exceeds `maxTextScore`. */
function collectMatches({ topMatches, near }, documents, maxTextScore, scoreText) {
  for (const document of documents) {
    const minTextScore = topMatches.getMinScore() - document.weight - MAX_PROXIMITY_POINTS;
    // Documents are in descending weight, so the rest of the list cannot reach the top matches either.
    if (maxTextScore <= minTextScore) return;
    const textScore = scoreText(document);
    if (textScore > Math.max(0, minTextScore)) {
      topMatches.addMatch(document, textScore + document.weight + scoreProximity(document.entry, near));
    }
  }
}

function collectWordMatches(search, requiredTerms) {
  const query = { requiredTerms, optionalTerms: search.terms.filter((term) => !requiredTerms.includes(term)) };
  const scoreText = (document) => scoreWords(document, query);
  const [rarestTerm] = [...requiredTerms].sort((first, second) => first.documentCount - second.documentCount);
  for (const [field, documentsByWordId] of Object.entries(search.index.postings)) {
    for (const wordId of rarestTerm.wordIds) {
      const documents = documentsByWordId.get(wordId);
      if (documents)
        collectMatches(search, documents, getMaxWordScore(rarestTerm.qualities[wordId], field, query), scoreText);
    }
  }
}

function collectJoinedMatches(search, joinedQuery) {
  const documents = search.index.documentsByJoinedKey.get(getJoinedKey(joinedQuery)) ?? [];
  collectMatches(search, documents, JOINED_NAME_POINTS, ({ name }) => scoreJoinedName(name, joinedQuery));
}

/**
 * Returns the best `limit` matches of `text` as `[{ entry, matchedName }]`. `near`, an optional point, favours entries
 * close to it. Stop words and words after a comma ("Valletta, Malta") are optional. A query with no match is tried
 * again with one more word optional.
 */
export function findMatches(index, text, { near, limit }) {
  const words = splitIntoWords(text).slice(0, MAX_TERM_COUNT);
  if (words.length === 0) return [];

  const topMatches = createTopMatches(limit);
  const search = { index, near, topMatches, terms: words.map((word) => buildTerm(index, word)) };
  const requiredTerms = selectRequiredTerms(search.terms, splitIntoWords(text.split(',')[0]).length);
  collectWordMatches(search, requiredTerms);
  collectJoinedMatches(search, words.join(''));

  for (const omittedTerm of topMatches.isEmpty() ? listOmissibleTerms(requiredTerms) : []) {
    const remainingTerms = requiredTerms.filter((term) => term !== omittedTerm);
    collectWordMatches(search, remainingTerms);
  }
  return topMatches.listDocuments().map(({ entry, name }) => ({ entry, matchedName: name.text }));
}
