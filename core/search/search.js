import { getMaxWordScore, MAX_PROXIMITY_POINTS, scoreJoinedName, scoreProximity, scoreWords } from './scoring.js';
import { getJoinedNameKey } from './searchIndex.js';
import { createShortlist } from './shortlist.js';
import { matchTerm } from './vocabulary.js';
import { isStopWord, splitIntoWords } from './words.js';

const MIN_FUZZY_QUERY_LENGTH = 3;
const MAX_TERM_COUNT = 10;
const MIN_RELAXABLE_TERM_COUNT = 3;

function buildTerms({ vocabulary, documentsByWordId }, words) {
  const isFuzzyQuery = words.join('').length >= MIN_FUZZY_QUERY_LENGTH;
  return words.map((word) => {
    const qualityByWordId = matchTerm(vocabulary, word, { allowsTypo: isFuzzyQuery && word.length > 1 });
    let documentCount = 0;
    for (const wordId of qualityByWordId.keys()) documentCount += documentsByWordId[wordId].length;
    return { word, qualityByWordId, documentCount };
  });
}

/** The significant terms among the first `leadingCount`, or every term when there is none. */
function selectRequiredTerms(terms, leadingCount) {
  const significantTerms = terms.slice(0, leadingCount).filter(({ word }) => !isStopWord(word));
  return significantTerms.length > 0 ? significantTerms : terms;
}

function addMatch({ shortlist, near }, document, textScore) {
  if (textScore > 0) shortlist.addMatch(document, textScore + document.weight + scoreProximity(document.entry, near));
}

function collectWordMatches(search, requiredTerms) {
  const { index, terms, shortlist } = search;
  const query = { requiredTerms, optionalTerms: terms.filter((term) => !requiredTerms.includes(term)) };
  const [rarestTerm] = [...requiredTerms].sort((first, second) => first.documentCount - second.documentCount);
  rarestTerm.qualityByWordId.forEach((quality, wordId) => {
    const maxUnweightedScore = getMaxWordScore(quality, query) + MAX_PROXIMITY_POINTS;
    for (const document of index.documentsByWordId[wordId]) {
      // Documents are in descending weight, so the rest of the list cannot reach the shortlist either.
      if (maxUnweightedScore + document.weight <= shortlist.getMinScore()) break;
      addMatch(search, document, scoreWords(index.vocabulary, document, query));
    }
  });
}

function collectJoinedMatches(search, joinedQuery) {
  for (const document of search.index.documentsByJoinedNameKey.get(getJoinedNameKey(joinedQuery)) ?? []) {
    addMatch(search, document, scoreJoinedName(document, joinedQuery));
  }
}

/**
 * Returns the best `limit` matches of `text` as `[{ entry, matchedName }]`. `near`, an optional point, favours entries
 * close to it. Stop words and words after a comma ("Valletta, Malta") are optional. When a long query has no match,
 * so is any one of its words, such as a house number.
 */
export function findMatches(index, text, { near, limit }) {
  const words = splitIntoWords(text).slice(0, MAX_TERM_COUNT);
  if (words.length === 0) return [];

  const shortlist = createShortlist(limit);
  const search = { index, near, shortlist, terms: buildTerms(index, words) };
  const requiredTerms = selectRequiredTerms(search.terms, splitIntoWords(text.split(',')[0]).length);
  collectWordMatches(search, requiredTerms);
  collectJoinedMatches(search, words.join(''));

  if (shortlist.isEmpty() && requiredTerms.length >= MIN_RELAXABLE_TERM_COUNT) {
    for (const omittedTerm of requiredTerms) {
      const remainingTerms = requiredTerms.filter((term) => term !== omittedTerm);
      collectWordMatches(search, remainingTerms);
    }
  }
  return shortlist.listDocuments().map(({ entry, text: matchedName }) => ({ entry, matchedName }));
}
